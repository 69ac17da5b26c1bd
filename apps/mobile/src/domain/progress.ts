import type { Plan, Step } from './plan';
import { getRecipeSteps } from './recipes';

export type Progress = { doneCount: number; totalCount: number };

/** Returns the steps that progress, completion and Focus count. */
export function getCountedSteps(plan: Plan): Step[] {
  return getRecipeSteps(plan, plan.selectedGroup);
}

export function getProgress(plan: Plan): Progress {
  const steps = getCountedSteps(plan);
  return { doneCount: steps.filter((step) => step.done).length, totalCount: steps.length };
}

/** Returns the unticked counted steps, beginning at `startStepId` and wrapping around. */
export function getRemainingSteps(plan: Plan, startStepId: string | null): Step[] {
  const steps = getCountedSteps(plan);
  const startIndex = Math.max(
    0,
    steps.findIndex((step) => step.id === startStepId),
  );
  return [...steps.slice(startIndex), ...steps.slice(0, startIndex)].filter((step) => !step.done);
}

export function setStepDone(plan: Plan, stepId: string, done: boolean, now: Date): Plan {
  const doneAt = done ? now.toISOString() : null;
  const steps = plan.steps.map((step) => (step.id === stepId ? { ...step, done, doneAt } : step));
  return recomputeStatus({ ...plan, steps }, now);
}

export function resetProgress(plan: Plan, now: Date): Plan {
  const steps = plan.steps.map((step) => ({ ...step, done: false, doneAt: null }));
  return recomputeStatus({ ...plan, steps }, now);
}

export function selectRecipe(plan: Plan, recipeName: string | null, now: Date): Plan {
  return recomputeStatus({ ...plan, selectedGroup: recipeName }, now);
}

/** Derives `status`, `completedAt` and `updatedAt` after a change to the steps or the recipe. */
export function recomputeStatus(plan: Plan, now: Date): Plan {
  const isCompleted = getCountedSteps(plan).every((step) => step.done);
  return {
    ...plan,
    status: isCompleted ? 'completed' : 'in_progress',
    completedAt: isCompleted ? (plan.completedAt ?? now.toISOString()) : null,
    updatedAt: now.toISOString(),
  };
}
