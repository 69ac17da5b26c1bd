import { createStore, type StoreApi } from 'zustand';

import { getRemainingQuota } from '../domain/quota';
import type { Services } from '../services/services';
import { type AccessState, createAccessStore } from './accessStore';
import { createRecordsStore, type RecordsState } from './recordsStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export type Stores = {
  accessStore: StoreApi<AccessState>;
  networkStore: StoreApi<{ isOffline: boolean }>;
  recordsStore: StoreApi<RecordsState>;
  settingsStore: StoreApi<SettingsState>;
};

export function createStores(services: Services): Stores {
  const settingsStore = createSettingsStore();
  const { incrementPlansCreated } = settingsStore.getState();
  return {
    accessStore: createAccessStore(services),
    networkStore: createStore<{ isOffline: boolean }>(() => ({ isOffline: false })),
    recordsStore: createRecordsStore({ photoStore: services.photoStore, incrementPlansCreated }),
    settingsStore,
  };
}

export function canCreatePlan({ accessStore, settingsStore }: Stores): boolean {
  const { isPro, freePlans } = accessStore.getState();
  return isPro || getRemainingQuota(freePlans, settingsStore.getState().settings.plansCreated) > 0;
}
