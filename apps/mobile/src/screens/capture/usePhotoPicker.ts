import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { getPendingPhotoUri, pickPhotoUri } from '../../services/photoPicker';
import { useServices } from '../../state/StoresProvider';

/** Returns a function that opens the picker. On mount it resumes a pick that Android interrupted. */
export function usePhotoPicker(onPhoto: (uri: string) => void): () => void {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const { showToast } = useToast();
  const { runExclusively } = useExclusiveAction();

  const handlePendingPhoto = useEffectEvent((uri: string | null) => {
    // The pending photo is a temporary file too, so the cache is cleared only when there is none.
    if (uri === null) photoStore.clearTemporaryFiles();
    else onPhoto(uri);
  });

  useEffect(() => {
    void getPendingPhotoUri().then((uri) => handlePendingPhoto(uri));
  }, []);

  async function choosePhoto(): Promise<void> {
    try {
      const uri = await pickPhotoUri();
      if (uri !== null) onPhoto(uri);
    } catch {
      showToast({ face: 'error', placement: 'top', message: t('failures.titles.unreadablePhoto') });
    }
  }

  return () => runExclusively(choosePhoto);
}
