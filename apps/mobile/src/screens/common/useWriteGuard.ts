import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { useServices } from '../../state/StoresProvider';
import { classifyWriteError } from '../../storage/writeFailure';

type WriteGuard = <Result>(
  write: Promise<Result>,
  onSaved?: (result: Result) => void,
) => Promise<void>;

/** Returns a function that waits for a write, then calls `onSaved` or tells the user that it failed. */
export function useWriteGuard(): WriteGuard {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const { showToast } = useToast();

  return useCallback(
    (write, onSaved) =>
      write.then(onSaved, (error: unknown) => {
        const failure = classifyWriteError(error, photoStore.getAvailableBytes());
        showToast({ face: 'error', placement: 'top', message: t(`failures.titles.${failure}`) });
      }),
    [photoStore, showToast, t],
  );
}
