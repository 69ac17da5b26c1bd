import { useEffect, useState } from 'react';

/** Returns false for `delayMs` after a defined `value` first appears or changes, and true otherwise. */
export function useIsSettled(value: string | undefined, delayMs: number): boolean {
  const [settledValue, setSettledValue] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);

  return settledValue === value;
}
