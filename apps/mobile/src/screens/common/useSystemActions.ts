import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import type { SystemActions } from '../../services/systemActions';
import { useServices } from '../../state/StoresProvider';

type GuardedSystemActions = {
  [Name in keyof SystemActions]: (...parameters: Parameters<SystemActions[Name]>) => void;
};

/** Returns the system actions, each of which tells the user when the system refuses it. */
export function useSystemActions(): GuardedSystemActions {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const { showToast } = useToast();

  function reportFailure(): void {
    showToast({ face: 'error', message: t('common.openFailed') });
  }

  return {
    openSettings: () => void systemActions.openSettings().catch(reportFailure),
    openSubscriptions: () => void systemActions.openSubscriptions().catch(reportFailure),
    shareText: (content) => void systemActions.shareText(content).catch(reportFailure),
  };
}
