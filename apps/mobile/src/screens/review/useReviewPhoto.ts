import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ReviewSource } from '../../navigation/routes';
import { useServices, useStores } from '../../state/StoresProvider';
import { createReviewPhotoStore, type ReviewPhoto } from './reviewPhotoStore';

/** Re-encodes the photo while the user looks at it, and deletes its temporary file when Review closes. */
export function useReviewPhoto(source: ReviewSource): ReviewPhoto {
  const { photoStore } = useServices();
  const { recordsStore } = useStores();
  const [store] = useState(() =>
    createReviewPhotoStore(source, photoStore, recordsStore.getState()),
  );

  useEffect(() => {
    void store.getState().encodeOriginal();
    return () => void store.getState().deleteTemporaryFile();
  }, [store]);

  return useStore(store);
}
