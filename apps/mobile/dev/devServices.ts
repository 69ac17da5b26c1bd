import { Platform } from 'react-native';

import { createApiClient } from '../src/api/apiClient';
import { devicePhotoStore } from '../src/services/photoStore';
import type { Services } from '../src/services/services';
import { deviceSystemActions } from '../src/services/systemActions';
import { openBrowserPhotoStore } from './browser/browserPhotoStore';
import { browserSystemActions } from './browser/browserSystemActions';
import { devCamera } from './devCamera';
import { DEV_API_URL } from './devServer';
import { createFakeBilling, type FakeBilling } from './fakeBilling';

export type DevServices = Services & { billing: FakeBilling };

export async function createDevServices(): Promise<DevServices> {
  const isBrowser = Platform.OS === 'web';
  return {
    api: createApiClient(DEV_API_URL),
    billing: createFakeBilling(),
    camera: devCamera,
    photoStore: isBrowser ? await openBrowserPhotoStore() : devicePhotoStore,
    systemActions: isBrowser ? browserSystemActions : deviceSystemActions,
  };
}
