import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EyeClosed, SendDiagonal, Server, SmartphoneDevice } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Screen, ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitleBar } from '../../components/TitleBar';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';

const SECTIONS = [
  { name: 'sent', icon: SendDiagonal, tone: 'blue' },
  { name: 'server', icon: Server, tone: 'violet' },
  { name: 'device', icon: SmartphoneDevice, tone: 'success' },
  { name: 'tracking', icon: EyeClosed, tone: 'pink' },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <TitleBar title={t('privacy.title')} onBack={() => navigation.goBack()} />
      <ScreenBody contentContainerStyle={{ paddingBottom: bottomInset }}>
        {SECTIONS.map(({ name, icon, tone }) => (
          <Card key={name} style={styles.card}>
            <View style={styles.titleRow}>
              <IconTile icon={icon} tone={tone} />
              <Text role="heading" variant="heading" style={styles.title}>
                {t(`privacy.${name}.title`)}
              </Text>
            </View>
            <Text variant="small" color="textSecondary">
              {t(`privacy.${name}.text`)}
            </Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
