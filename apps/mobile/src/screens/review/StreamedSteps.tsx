import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Entering } from '../../components/Entering';
import { ListGroup } from '../../components/ListGroup';
import { Spinner } from '../../components/Spinner';
import { StepBadge } from '../../components/StepBadge';
import { Text } from '../../components/Text';
import type { StepContent } from '../../domain/plan';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/layout';

const ROW_HEIGHT = 46;

/** The newest steps and a status line. The full height is reserved, so the photo does not move. */
export function StreamedSteps({
  steps,
  isSaving,
}: {
  steps: StepContent[];
  isSaving: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const visibleCount = useIsCompactLayout() ? 2 : 3;
  const visibleSteps = steps
    .map((step, index) => ({ step, stepNumber: index + 1 }))
    .slice(-visibleCount);
  const writingStatus =
    steps.length === 0
      ? t('review.analyzing')
      : t('review.writingStep', { stepNumber: steps.length + 1 });

  return (
    <View style={{ minHeight: (visibleCount + 1) * (ROW_HEIGHT + 1) + 1 }}>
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
          <Spinner style={styles.spinner} />
          <Text color="textMuted" style={styles.text}>
            {isSaving ? t('review.saving') : writingStatus}
          </Text>
        </View>
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: ROW_HEIGHT },
  spinner: { width: 46 },
  text: { flex: 1 },
});
