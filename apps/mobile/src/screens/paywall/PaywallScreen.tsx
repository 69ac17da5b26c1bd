import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { IconButton } from '../../components/IconButton';
import { Refresh, Xmark } from '../../components/icons';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccessStore } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { BillingBanner } from './BillingBanner';
import { PackagePicker } from './PackagePicker';
import { PaywallOffer } from './PaywallOffer';
import { PurchaseButton } from './PurchaseButton';
import { useBillingPackages } from './useBillingPackages';
import { useCheckout } from './useCheckout';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isPro = useAccessStore((state) => state.isPro);
  const { catalog, selectPackage, reloadPackages } = useBillingPackages();
  const { checkout, purchasePackage, restorePurchases, clearOutcome } = useCheckout();

  function retryLoading(): void {
    clearOutcome();
    reloadPackages();
  }

  // A purchase, a restore and a late entitlement check all end here.
  useEffect(() => {
    if (!isPro) return;
    showToast({ face: 'hype', message: t('billing.outcomes.activated') });
    navigation.goBack();
  }, [isPro, navigation, showToast, t]);

  const hasTrial =
    catalog.status === 'loading' ||
    (catalog.status === 'loaded' && catalog.packages.some(({ trialDays }) => trialDays > 0));
  const catalogFailure = catalog.status === 'failed' ? catalog.failure : undefined;
  const outcome = checkout.status === 'finished' ? checkout.outcome : catalogFailure;

  return (
    <Screen>
      <ScreenHeader>
        <IconButton icon={Xmark} label={t('common.close')} onPress={() => navigation.goBack()} />
        <Button
          variant="plain"
          size="small"
          label={t('billing.restore')}
          isBusy={checkout.status === 'restoring'}
          onPress={restorePurchases}
          style={styles.restore}
        />
      </ScreenHeader>
      <ScreenBody>
        <PaywallOffer hasTrial={hasTrial}>
          {catalog.status === 'loading' && <Spinner size="large" style={styles.spinner} />}
          {catalog.status === 'loaded' && (
            <PackagePicker
              packages={catalog.packages}
              value={catalog.selectedPackage}
              onChange={selectPackage}
            />
          )}
        </PaywallOffer>
      </ScreenBody>
      <ScreenFooter>
        {outcome && <BillingBanner outcome={outcome} />}
        {catalog.status === 'loaded' && (
          <PurchaseButton
            billingPackage={catalog.selectedPackage}
            isBusy={checkout.status === 'purchasing'}
            onPurchase={purchasePackage}
          />
        )}
        {catalogFailure === 'unavailable' && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {catalogFailure && catalogFailure !== 'unavailable' && (
          <Button icon={Refresh} label={t('common.retry')} onPress={retryLoading} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: { flexShrink: 1, marginRight: -spacing.md },
  spinner: { flexGrow: 3, minHeight: 168 },
});
