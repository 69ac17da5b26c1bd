import { createFakeBilling } from '../../dev/fakeBilling';
import { createApiClient } from '../../src/api/apiClient';
import type { Billing } from '../../src/services/billing';
import { deviceCamera } from '../../src/services/camera';
import { devicePhotoStore } from '../../src/services/photoStore';
import type { Services } from '../../src/services/services';
import { deviceSystemActions } from '../../src/services/systemActions';
import { createStores } from '../../src/state/stores';
import { writeTemporaryImage } from './fakes/files';
import { API_URL } from './fakes/server';

/** The production services, apart from billing. */
export function createTestServices(billing: Billing = createFakeBilling()): Services {
  return {
    api: createApiClient(API_URL),
    billing,
    camera: deviceCamera,
    photoStore: devicePhotoStore,
    systemActions: deviceSystemActions,
  };
}

/** Loads new stores from the stored data, as a launch does, without any screen. */
export async function loadStores(billing?: Billing) {
  const stores = createStores(createTestServices(billing));
  await stores.settingsStore.getState().loadSettings();
  await stores.accessStore.getState().loadAccess();
  await stores.recordsStore.getState().loadRecords();
  return stores;
}

export function createEncodedPhoto() {
  const size = { width: 1200, height: 1600 };
  return { ...size, uri: writeTemporaryImage('ImageManipulator', size) };
}
