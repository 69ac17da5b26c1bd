import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Check, Play } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TOPIC_APPEARANCE } from '../../components/topicAppearance';
import type { Plan } from '../../domain/plan';
import { getProgress } from '../../domain/progress';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { sizes, spacing } from '../../theme/layout';

const MAX_LARGE_TITLE_LENGTH = 28;

export function PlanHeader({ plan, onFocus }: { plan: Plan; onFocus: () => void }): ReactNode {
  const { t } = useTranslation();
  const isTitleLarge = !useIsCompactLayout() && plan.title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.titleRow]}>
        <Text role="heading" variant={isTitleLarge ? 'title' : 'heading'} style={styles.title}>
          {plan.title}
        </Text>
        {plan.status === 'completed' ? (
          <Badge tone="success" icon={Check} label={t('plan.completed')} />
        ) : (
          <Button size="small" icon={Play} label={t('plan.focus')} onPress={onFocus} />
        )}
      </View>
      <View style={styles.row}>
        <Badge {...TOPIC_APPEARANCE[plan.topic]} label={t(`topics.${plan.topic}`)} />
        <ProgressBar progress={getProgress(plan)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: sizes.touchTarget },
  // With large text the button moves to its own line instead of narrowing the title further.
  title: { flexGrow: 1, flexBasis: '57%' },
});
