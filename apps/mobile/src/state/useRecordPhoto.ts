import { useMemo } from 'react';

import type { Photo, PlanRecord } from '../domain/plan';
import type { PhotoStore } from '../services/photoStore';
import { useServices } from './StoresProvider';

type PhotoFields = Pick<PlanRecord, 'photoUri' | 'photoWidth' | 'photoHeight'>;

export function getRecordPhoto(record: PhotoFields, photoStore: PhotoStore): Photo {
  return {
    uri: photoStore.resolveUri(record.photoUri),
    width: record.photoWidth,
    height: record.photoHeight,
  };
}

export function useRecordPhoto({ photoUri, photoWidth, photoHeight }: PlanRecord): Photo {
  const { photoStore } = useServices();
  return useMemo(
    () => getRecordPhoto({ photoUri, photoWidth, photoHeight }, photoStore),
    [photoStore, photoUri, photoWidth, photoHeight],
  );
}
