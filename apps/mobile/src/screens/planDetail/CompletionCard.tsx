import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Entering } from '../../components/Entering';
import { Camera, ShareIos } from '../../components/icons';
import { Mascot } from '../../components/mascot/Mascot';
import { Text } from '../../components/Text';
import type { Plan } from '../../domain/plan';
import { getProgress } from '../../domain/progress';
import { formatDayAndTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useSettingsStore } from '../../state/StoresProvider';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { usePlanSharing } from './usePlanSharing';

/** Shows only for a completed plan. */
export function CompletionCard({
  plan,
  onNewPhoto,
}: {
  plan: Plan;
  onNewPhoto: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const voice = useSettingsStore((state) => state.settings.voice);
  const sharePlan = usePlanSharing(plan);
  if (plan.completedAt === null) return null;

  const date = formatDayAndTime(plan.completedAt, new Date(), language);
  return (
    <Entering style={styles.card}>
      <View style={styles.summary}>
        <Mascot face={voice} size={76} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {t('plan.allDone')}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('plan.finished', { count: getProgress(plan).totalCount, date })}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="surface"
          icon={ShareIos}
          label={t('common.share')}
          onPress={sharePlan}
          style={styles.action}
        />
        <Button
          size="small"
          icon={Camera}
          label={t('plan.newPhoto')}
          onPress={onNewPhoto}
          style={styles.action}
        />
      </View>
    </Entering>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.successSoft,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
