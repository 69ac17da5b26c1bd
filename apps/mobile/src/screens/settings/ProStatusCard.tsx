import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Mascot } from '../../components/mascot/Mascot';
import { Text } from '../../components/Text';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useStores } from '../../state/StoresProvider';
import { useQuota } from '../../state/useQuota';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

export function ProStatusCard({ onOpenPaywall }: { onOpenPaywall: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const quota = useQuota();
  const { accessStore } = useStores();
  const { isRunning, runExclusively } = useExclusiveAction();

  async function openPaywallUnlessPro(): Promise<void> {
    await accessStore.getState().refreshEntitlement();
    if (!accessStore.getState().isPro) onOpenPaywall();
  }

  return (
    <View style={styles.card}>
      <Mascot face="hype" size={56} />
      <View accessible style={styles.texts}>
        <Text variant="heading">{quota ? t('settings.freeStatus') : t('settings.proStatus')}</Text>
        <Text variant="small" color="textSecondary">
          {quota ? t('quota.remaining', quota) : t('settings.unlimited')}
        </Text>
      </View>
      {quota && (
        <Button
          size="small"
          label={t('settings.getPro')}
          isBusy={isRunning}
          onPress={() => runExclusively(openPaywallUnlessPro)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
  // The button moves to its own line when less than `flexBasis` is left for the text.
  texts: { flexGrow: 100, flexBasis: 120 },
  button: { flexGrow: 1 },
}));
