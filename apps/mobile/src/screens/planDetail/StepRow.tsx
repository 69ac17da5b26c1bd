import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { Icon } from '../../components/Icon';
import { Eye } from '../../components/icons';
import { SelectionOutline } from '../../components/SelectionOutline';
import { StepBadge } from '../../components/StepBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Step } from '../../domain/plan';
import { radii, spacing } from '../../theme/layout';

const COLLAPSED_DETAIL_LINES = 2;
const ROW_PADDING = 13;

type StepRowProps = {
  step: Step;
  stepNumber: number;
  isSelected: boolean;
  /** A solution stays hidden until the step is selected. */
  isDetailSolution: boolean;
  onSelect: (stepId: string) => void;
  onToggle: (step: Step) => void;
};

/** The checkbox and the text are sibling controls: a screen reader cannot reach a nested one. */
export const StepRow = memo(function StepRow({
  step,
  stepNumber,
  isSelected,
  isDetailSolution,
  onSelect,
  onToggle,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const isSolutionHidden = isDetailSolution && !isSelected && step.detail !== null;
  const detailLabel = isSolutionHidden ? t('homework.showSolution') : step.detail;

  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={step.text}
        aria-checked={step.done}
        onPress={() => onToggle(step)}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={step.done} fill="success" />
      </Touchable>
      <Touchable
        role="button"
        aria-label={[t('plan.stepLabel', { stepNumber, text: step.text }), detailLabel]
          .filter(Boolean)
          .join('\n')}
        aria-expanded={isSelected}
        onPress={() => onSelect(step.id)}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <Text
            variant={step.done ? 'body' : 'bodyStrong'}
            color={step.done ? 'textMuted' : 'text'}
            style={[styles.text, step.done && styles.doneText]}
          >
            {step.text}
          </Text>
          <StepBadge
            stepNumber={stepNumber}
            hasRegion={step.region !== null}
            isHighlighted={isSelected}
          />
        </View>
        {isSolutionHidden && (
          <View style={styles.solutionPrompt}>
            <Icon icon={Eye} color="accent" size={18} />
            <Text variant="smallStrong" color="accent" style={styles.text}>
              {detailLabel}
            </Text>
          </View>
        )}
        {!isSolutionHidden && step.detail !== null && (
          <Text
            variant="small"
            color="textSecondary"
            numberOfLines={isSelected ? undefined : COLLAPSED_DETAIL_LINES}
          >
            {step.detail}
          </Text>
        )}
      </Touchable>
      {isSelected && <SelectionOutline color="accent" radius={radii.row} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.row },
  checkbox: { padding: ROW_PADDING },
  content: { flex: 1, gap: 2, paddingVertical: ROW_PADDING + 1, paddingRight: ROW_PADDING },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
  solutionPrompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
