import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Services } from '../services/services';
import type { AccessState } from './accessStore';
import type { RecordsState } from './recordsStore';
import type { SettingsState } from './settingsStore';
import { createStores, type Stores } from './stores';

const [ServicesContext, useServices] = createRequiredContext<Services>('StoresProvider');
const [StoresContext, useStores] = createRequiredContext<Stores>('StoresProvider');

export { useServices, useStores };

export function StoresProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}

export function useAccessStore<Slice>(selector: (state: AccessState) => Slice): Slice {
  return useStore(useStores().accessStore, selector);
}

export function useRecordsStore<Slice>(selector: (state: RecordsState) => Slice): Slice {
  return useStore(useStores().recordsStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settingsStore, selector);
}

export function useIsOffline(): boolean {
  return useStore(useStores().networkStore, (state) => state.isOffline);
}
