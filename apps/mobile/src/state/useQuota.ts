import { getRemainingQuota } from '../domain/quota';
import { useAccessStore, useSettingsStore } from './StoresProvider';

type Quota = { remainingCount: number; freePlans: number };

/** Returns null for a Pro user, who has no limit. */
export function useQuota(): Quota | null {
  const isPro = useAccessStore((state) => state.isPro);
  const freePlans = useAccessStore((state) => state.freePlans);
  const plansCreated = useSettingsStore((state) => state.settings.plansCreated);
  return isPro ? null : { remainingCount: getRemainingQuota(freePlans, plansCreated), freePlans };
}
