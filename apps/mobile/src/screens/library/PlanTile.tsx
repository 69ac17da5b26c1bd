import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../components/photo/Thumbnail';
import { Text } from '../../components/Text';
import type { Plan } from '../../domain/plan';
import { getProgress } from '../../domain/progress';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { spacing } from '../../theme/layout';
import { ProgressPill } from './ProgressPill';
import { RecordButton } from './RecordButton';
import { useDayLabel } from './useDayLabel';

export const PlanTile = memo(function PlanTile({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const photo = useRecordPhoto(plan);
  const day = useDayLabel(plan.createdAt);
  const progress = getProgress(plan);
  const status =
    plan.status === 'completed' ? t('plan.completed') : t('plan.progressCount', progress);
  return (
    <RecordButton record={plan} label={`${plan.title}, ${status}, ${day}`}>
      <View style={styles.picture}>
        <Thumbnail uri={photo.uri} style={styles.thumbnail} />
        <ProgressPill progress={progress} />
      </View>
      <Text variant="smallStrong" numberOfLines={2}>
        {plan.title}
      </Text>
      <Text variant="caption" color="textMuted">
        {day}
      </Text>
    </RecordButton>
  );
});

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.sm },
  thumbnail: { width: '100%', aspectRatio: 9 / 8 },
});
