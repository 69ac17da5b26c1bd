import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { BillingPackage } from '../../services/billing';

type PurchaseButtonProps = {
  billingPackage: BillingPackage;
  isBusy: boolean;
  onPurchase: (packageId: string) => void;
};

/** The button that buys a package, with the package's terms under it. */
export function PurchaseButton({
  billingPackage: { id, period, priceText, trialDays },
  isBusy,
  onPurchase,
}: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasTrial = trialDays > 0;
  return (
    <>
      <Button
        label={hasTrial ? t('paywall.startTrial', { count: trialDays }) : t('paywall.subscribe')}
        isBusy={isBusy}
        onPress={() => onPurchase(id)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(`paywall.${period}.${hasTrial ? 'trialTerms' : 'terms'}`, { price: priceText })}
      </Text>
    </>
  );
}
