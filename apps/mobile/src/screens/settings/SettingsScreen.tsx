import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, ScreenBody, ScreenHeader } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useTabBarInset } from '../../hooks/useBottomInset';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { DataGroup } from './DataGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { ProStatusCard } from './ProStatusCard';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();

  function openPaywall(): void {
    // The user may have left Settings during the entitlement check.
    if (navigation.isFocused()) navigation.navigate('Paywall');
  }

  return (
    <Screen>
      <ScreenHeader>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {t('tabs.Settings')}
        </Text>
      </ScreenHeader>
      <ScreenBody contentContainerStyle={[styles.body, { paddingBottom: tabBarInset }]}>
        <ProStatusCard onOpenPaywall={openPaywall} />
        <SectionLabel>{t('settings.plansSection')}</SectionLabel>
        <PreferencesGroup />
        <SectionLabel>{t('settings.subscriptionSection')}</SectionLabel>
        <SubscriptionGroup />
        <SectionLabel>{t('settings.dataSection')}</SectionLabel>
        <DataGroup onOpenPrivacy={() => navigation.navigate('Privacy')} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.sm } });
