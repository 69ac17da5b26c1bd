import type { Step } from './plan';

/** Returns the group that begins at `steps[index]`, or null when that step begins none. */
export function getStartedGroup(steps: Step[], index: number): string | null {
  const group = steps[index]?.group ?? null;
  return group === steps[index - 1]?.group ? null : group;
}
