import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToast } from '../../components/feedback/ToastProvider';

/** Hides the toast when the user leaves the calling screen, so that it covers nothing on the next. */
export function useToastCleanup(): void {
  const { hideToast } = useToast();
  useFocusEffect(useCallback(() => hideToast, [hideToast]));
}
