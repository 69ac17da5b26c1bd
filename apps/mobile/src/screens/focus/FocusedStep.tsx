import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Entering } from '../../components/Entering';
import { Eye } from '../../components/icons';
import { Text } from '../../components/Text';
import type { Step } from '../../domain/plan';
import type { Topic } from '../../domain/topic';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/layout';
import { formatGroupHeading } from '../common/formatGroupHeading';

export function FocusedStep({
  topic,
  step,
  stepNumber,
}: {
  topic: Topic;
  step: Step;
  stepNumber: number;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isDetailVisible, setIsDetailVisible] = useState(topic !== 'homework');
  useAnnouncement(t('plan.stepLabel', { stepNumber, text: step.text }));

  return (
    <Entering style={styles.step}>
      <Text variant="overline" color="accent">
        {t('plan.step', { stepNumber })}
        {step.group !== null && ` · ${formatGroupHeading(topic, step.group, t)}`}
      </Text>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
        {step.text}
      </Text>
      {step.detail !== null && isDetailVisible && <Text color="textSecondary">{step.detail}</Text>}
      {step.detail !== null && !isDetailVisible && (
        <Button
          variant="secondary"
          size="small"
          icon={Eye}
          label={t('homework.showSolution')}
          onPress={() => setIsDetailVisible(true)}
          style={styles.solutionButton}
        />
      )}
    </Entering>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm },
  solutionButton: { alignSelf: 'flex-start' },
});
