import type { Plan, Step } from './plan';
import { recomputeStatus } from './progress';

// Android cannot read back a stored value over about 2 MB; these limits keep a plan far below it.
export const MAX_STEP_TEXT_LENGTH = 500;
export const MAX_STEP_DETAIL_LENGTH = 4000;

export type StepTextFields = Pick<Step, 'text' | 'detail'>;

export function editStep(plan: Plan, stepId: string, textFields: StepTextFields, now: Date): Plan {
  const steps = plan.steps.map((step) => (step.id === stepId ? { ...step, ...textFields } : step));
  return replaceSteps(plan, steps, now);
}

/** Inserts `step` at the index `step.order`, so inserting a removed step undoes the removal. */
export function insertStep(plan: Plan, step: Step, now: Date): Plan {
  const steps = plan.steps.filter(({ id }) => id !== step.id);
  steps.splice(step.order, 0, step);
  return replaceSteps(plan, steps, now);
}

/** Leaves the plan unchanged when `stepId` is its only step. */
export function removeStep(plan: Plan, stepId: string, now: Date): Plan {
  const steps = plan.steps.filter((step) => step.id !== stepId);
  return steps.length > 0 ? replaceSteps(plan, steps, now) : plan;
}

export function moveStep(plan: Plan, stepId: string, targetOrder: number, now: Date): Plan {
  const step = plan.steps.find(({ id }) => id === stepId);
  return step ? insertStep(plan, { ...step, order: targetOrder }, now) : plan;
}

function replaceSteps(plan: Plan, steps: Step[], now: Date): Plan {
  return recomputeStatus({ ...plan, steps: steps.map((step, order) => ({ ...step, order })) }, now);
}
