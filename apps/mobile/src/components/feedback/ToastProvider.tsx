import { type ReactNode, useMemo } from 'react';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useKeyedState } from '../../hooks/useKeyedState';
import { Toast, type ToastContent } from './Toast';

type ToastActions = {
  /** The newest toast replaces the previous one. */
  showToast: (content: ToastContent) => void;
  hideToast: () => void;
};

const [ToastContext, useToast] = createRequiredContext<ToastActions>('ToastProvider');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useKeyedState<ToastContent>();
  const actions = useMemo<ToastActions>(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [setToast],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast.value && <Toast key={toast.key} {...toast.value} onHide={actions.hideToast} />}
    </ToastContext>
  );
}
