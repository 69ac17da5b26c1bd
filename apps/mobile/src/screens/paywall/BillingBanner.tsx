import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertBanner } from '../../components/Banner';
import { Check, Clock, InfoCircle, WarningTriangle, WifiOff } from '../../components/icons';
import type { TonedIcon } from '../../components/IconTile';
import type { BillingOutcome } from '../../state/accessStore';

const OUTCOME_ICONS: Record<BillingOutcome, TonedIcon> = {
  activated: { icon: Check, tone: 'success' },
  cancelled: { icon: InfoCircle, tone: 'neutral' },
  pending: { icon: Clock, tone: 'neutral' },
  nothingToRestore: { icon: InfoCircle, tone: 'neutral' },
  unavailable: { icon: InfoCircle, tone: 'neutral' },
  unreachable: { icon: WifiOff, tone: 'warning' },
  refused: { icon: WarningTriangle, tone: 'danger' },
};

export function BillingBanner({ outcome }: { outcome: BillingOutcome }): ReactNode {
  const { t } = useTranslation();
  return <AlertBanner {...OUTCOME_ICONS[outcome]} message={t(`billing.outcomes.${outcome}`)} />;
}
