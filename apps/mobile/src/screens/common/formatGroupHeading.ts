import type { TFunction } from 'i18next';

import type { Topic } from '../../domain/topic';

export function formatGroupHeading(topic: Topic, group: string, t: TFunction): string {
  // A Homework group that starts with a word, such as "Exercise 2", already reads as a heading.
  const isExerciseNumber = topic === 'homework' && /^(\d|[a-z]\b)/i.test(group);
  return isExerciseNumber ? t('homework.exercise', { group }) : group;
}
