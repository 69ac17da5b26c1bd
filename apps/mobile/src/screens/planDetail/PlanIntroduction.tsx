import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { InfoCircle } from '../../components/icons';
import { Text } from '../../components/Text';
import type { Plan } from '../../domain/plan';
import { formatSubjectName } from './metaText';
import { PlantCard } from './PlantCard';

/** What a plan says before its steps: the plant's card, the place's story or the summary, then any notes. */
export function PlanIntroduction({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const meta = plan.meta ?? {};
  const placeName = plan.topic === 'place' ? formatSubjectName(meta, t) : undefined;
  const hasPlantCard =
    plan.topic === 'plant' && Boolean(meta.species ?? meta.condition ?? meta.care);
  // A Cook summary lists the food in view and follows the method.
  const hasSummary = plan.topic !== 'cook' && !meta.condition && !meta.story;

  return (
    <>
      {placeName !== undefined && placeName !== plan.title && (
        <Text variant="heading">{placeName}</Text>
      )}
      {Boolean(meta.story) && <Text color="textSecondary">{meta.story}</Text>}
      {hasSummary && <PlanSummary plan={plan} />}
      {hasPlantCard && <PlantCard meta={meta} />}
      {meta.isAboveLevel === true && (
        <Banner tone="blue" icon={InfoCircle} message={t('homework.aboveLevel')} />
      )}
      {Boolean(meta.warning) && <Banner tone="warning" message={meta.warning} />}
    </>
  );
}

export function PlanSummary({ plan }: { plan: Plan }): ReactNode {
  if (plan.summary === '') return null;
  return (
    <Text variant="small" color="textSecondary">
      {plan.summary}
    </Text>
  );
}
