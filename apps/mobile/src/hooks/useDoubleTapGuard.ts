import { useEffect, useState } from 'react';

import { durationsMs } from '../theme/motion';

/** Returns true for the length of a double tap after a defined `actionKey` appears or changes. */
export function useDoubleTapGuard(actionKey: string | undefined): boolean {
  const [enabledActionKey, setEnabledActionKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setEnabledActionKey(actionKey), durationsMs.doubleTap);
    return () => clearTimeout(timer);
  }, [actionKey]);

  return enabledActionKey !== actionKey;
}
