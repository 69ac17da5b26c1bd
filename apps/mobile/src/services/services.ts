import type { ApiClient } from '../api/apiClient';
import type { Billing } from './billing';
import type { CameraService } from './camera';
import type { PhotoStore } from './photoStore';
import type { SystemActions } from './systemActions';

/** What an entry point hands to the app. */
export type Services = {
  api: ApiClient;
  billing: Billing;
  camera: CameraService;
  photoStore: PhotoStore;
  systemActions: SystemActions;
};
