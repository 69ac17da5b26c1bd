import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { Crown, Refresh } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAccessStore } from '../../state/StoresProvider';
import { useSystemActions } from '../common/useSystemActions';

export function SubscriptionGroup(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { openSubscriptions } = useSystemActions();
  const restorePurchases = useAccessStore((state) => state.restorePurchases);
  const { isRunning, runExclusively } = useExclusiveAction();

  async function restoreSubscription(): Promise<void> {
    const outcome = await restorePurchases();
    showToast({
      face: outcome === 'activated' ? 'hype' : 'error',
      message: t(`billing.outcomes.${outcome}`),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon={Crown}
        tone="warning"
        label={t('settings.manageSubscription')}
        accessory="chevron"
        onPress={openSubscriptions}
      />
      <ListRow
        icon={Refresh}
        tone="orange"
        label={t('billing.restore')}
        accessory={isRunning ? 'spinner' : 'chevron'}
        onPress={() => runExclusively(restoreSubscription)}
      />
    </ListGroup>
  );
}
