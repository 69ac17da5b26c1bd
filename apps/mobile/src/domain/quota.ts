export const DEFAULT_FREE_PLANS = 3;

export function getRemainingQuota(freePlans: number, plansCreated: number): number {
  return Math.max(0, freePlans - plansCreated);
}
