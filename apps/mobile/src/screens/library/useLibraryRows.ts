import { useMemo } from 'react';

import {
  filterByStatus,
  groupByTopic,
  sortNewestFirst,
  type StatusFilter,
  type TopicSection,
} from '../../domain/library';
import type { Draft, Plan } from '../../domain/plan';
import { searchPlans } from '../../domain/search';
import type { Topic } from '../../domain/topic';
import { useRecordsStore } from '../../state/StoresProvider';

export type LibraryRow = { key: string } & (
  | { kind: 'drafts'; drafts: Draft[] }
  | { kind: 'heading'; topic: Topic; planCount: number }
  | { kind: 'plans'; left: Plan; right: Plan | undefined }
);

/** Flattens the drafts and the topic sections into the rows of one virtualized list. */
export function useLibraryRows(filter: StatusFilter, query: string): LibraryRow[] {
  const records = useRecordsStore((state) => state.records);
  const sortedRecords = useMemo(() => sortNewestFirst(records.values()), [records]);

  return useMemo(() => {
    const plans = sortedRecords.filter((record) => record.kind === 'plan');
    const drafts = sortedRecords.filter((record) => record.kind === 'draft');
    const planRows = groupByTopic(searchPlans(filterByStatus(plans, filter), query)).flatMap(
      getSectionRows,
    );
    const hasDraftRow = drafts.length > 0 && filter === 'all' && query === '';
    return hasDraftRow ? [{ kind: 'drafts', key: 'drafts', drafts }, ...planRows] : planRows;
  }, [filter, query, sortedRecords]);
}

function getSectionRows({ topic, plans }: TopicSection): LibraryRow[] {
  const planRows = plans.flatMap((plan, index): LibraryRow[] =>
    index % 2 === 0 ? [{ kind: 'plans', key: plan.id, left: plan, right: plans[index + 1] }] : [],
  );
  return [{ kind: 'heading', key: topic, topic, planCount: plans.length }, ...planRows];
}
