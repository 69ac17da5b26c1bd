import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createApiClient } from './src/api/apiClient';
import { App } from './src/App';
import { unavailableBilling } from './src/services/billing';
import { deviceCamera } from './src/services/camera';
import { devicePhotoStore } from './src/services/photoStore';
import type { Services } from './src/services/services';
import { deviceSystemActions } from './src/services/systemActions';

const services: Services = {
  // app.config.ts fails the build unless this variable is an HTTPS URL.
  api: createApiClient(String(process.env.EXPO_PUBLIC_API_URL)),
  billing: unavailableBilling,
  camera: deviceCamera,
  photoStore: devicePhotoStore,
  systemActions: deviceSystemActions,
};

registerRootComponent(() => createElement(App, { services }));
