import { useCallback, useState } from 'react';

/** State whose `key` changes with every update, so that a view of the new value mounts afresh. */
export function useKeyedState<Value>(): [
  { key: number; value: Value | null },
  (value: Value | null) => void,
] {
  const [state, setState] = useState<{ key: number; value: Value | null }>({ key: 0, value: null });
  const setValue = useCallback(
    (value: Value | null) => setState(({ key }) => ({ key: key + 1, value })),
    [],
  );
  return [state, setValue];
}
