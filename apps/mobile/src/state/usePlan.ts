import { useState } from 'react';

import type { Plan } from '../domain/plan';
import { useRecordsStore } from './StoresProvider';

/** After the plan is deleted this keeps returning its last value, for the screen that is closing. */
export function usePlan(planId: string): Plan {
  const record = useRecordsStore((state) => state.records.get(planId));
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  const plan = record ?? lastRecord;
  if (plan?.kind !== 'plan') throw new Error(`no plan has id ${planId}`);
  return plan;
}
