import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Entering } from '../../components/Entering';
import { ListGroup } from '../../components/ListGroup';
import { Spinner } from '../../components/Spinner';
import { StepBadge } from '../../components/StepBadge';
import { Text } from '../../components/Text';
import type { StepContent } from '../../domain/plan';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

/** The newest steps and a status line. Skeleton rows keep the height, so the photo does not move. */
export function StreamedSteps({
  steps,
  isSaving,
}: {
  steps: StepContent[];
  isSaving: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleCount = useIsCompactLayout() ? 2 : 3;
  const visibleSteps = steps
    .map((step, index) => ({ step, stepNumber: index + 1 }))
    .slice(-visibleCount);
  const writingStatus =
    steps.length === 0
      ? t('review.analyzing')
      : t('review.writingStep', { stepNumber: steps.length + 1 });

  return (
    <ListGroup>
      {visibleSteps.map(({ step, stepNumber }) => (
        <Entering key={stepNumber} style={styles.row}>
          <StepBadge
            stepNumber={stepNumber}
            hasRegion={step.region !== null}
            isHighlighted={stepNumber === steps.length}
          />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {step.text}
          </Text>
        </Entering>
      ))}
      <View style={styles.row}>
        <Spinner style={styles.badgeSlot} />
        <Text color="textMuted" style={styles.text}>
          {isSaving ? t('review.saving') : writingStatus}
        </Text>
      </View>
      {Array.from({ length: visibleCount - visibleSteps.length }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.skeleton, styles.badgeSlot]} />
          <View style={[styles.skeleton, styles.text]} />
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 46 },
  badgeSlot: { width: 46 },
  text: { flex: 1 },
  skeleton: { height: 14, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
