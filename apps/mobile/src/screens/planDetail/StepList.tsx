import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import type { Step } from '../../domain/plan';
import { getStartedGroup } from '../../domain/stepGroups';
import type { Topic } from '../../domain/topic';
import { spacing } from '../../theme/layout';
import { formatGroupHeading } from '../common/formatGroupHeading';
import { StepRow } from './StepRow';

type StepListProps = {
  topic: Topic;
  recipeName: string | null;
  steps: Step[];
  selectedStepId: string | null;
  selectedRowRef: Ref<View>;
  onSelect: (stepId: string) => void;
  onToggle: (step: Step) => void;
};

export function StepList({
  topic,
  recipeName,
  steps,
  selectedStepId,
  selectedRowRef,
  onSelect,
  onToggle,
}: StepListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      {recipeName !== null && <SectionLabel>{t('cook.method', { name: recipeName })}</SectionLabel>}
      {topic === 'place' && <SectionLabel>{t('place.seeThis')}</SectionLabel>}
      {steps.map((step, index) => {
        const isSelected = step.id === selectedStepId;
        const startedGroup = recipeName === null ? getStartedGroup(steps, index) : null;
        return (
          <View
            key={step.id}
            ref={isSelected ? selectedRowRef : undefined}
            collapsable={false}
            style={styles.column}
          >
            {startedGroup !== null && (
              <SectionLabel>{formatGroupHeading(topic, startedGroup, t)}</SectionLabel>
            )}
            <StepRow
              step={step}
              stepNumber={index + 1}
              isSelected={isSelected}
              isDetailSolution={topic === 'homework'}
              onSelect={onSelect}
              onToggle={onToggle}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
