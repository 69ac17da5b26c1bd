import { useCallback, useRef, useState } from 'react';

type ExclusiveAction = {
  isRunning: boolean;
  runExclusively: (action: () => Promise<unknown>) => void;
};

/** Runs one action at a time and ignores the rest, so that a double tap acts once. */
export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot be state.
  const isRunningRef = useRef(false);

  const runExclusively = useCallback((action: () => Promise<unknown>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }, []);

  return { isRunning, runExclusively };
}
