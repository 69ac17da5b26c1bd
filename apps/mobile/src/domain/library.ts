import type { Plan, PlanRecord } from './plan';
import { type Topic, TOPICS } from './topic';

export const STATUS_FILTERS = ['all', 'in_progress', 'completed'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export type TopicSection = { topic: Topic; plans: Plan[] };

export function sortNewestFirst(records: Iterable<PlanRecord>): PlanRecord[] {
  // UTC timestamps in ISO format sort as text.
  return [...records].sort((first, second) => {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt > second.createdAt ? -1 : 1;
  });
}

export function filterByStatus(plans: Plan[], filter: StatusFilter): Plan[] {
  return filter === 'all' ? plans : plans.filter((plan) => plan.status === filter);
}

export function groupByTopic(plans: Plan[]): TopicSection[] {
  const sections = TOPICS.map((topic) => ({
    topic,
    plans: plans.filter((plan) => plan.topic === topic),
  }));
  return sections.filter((section) => section.plans.length > 0);
}
