import { useEffect, useState } from 'react';

import { subscribeToForeground } from '../services/appLifecycle';
import { refreshConnectivity, subscribeToConnectivity } from '../services/connectivity';
import type { Stores } from './stores';
import { useStores } from './StoresProvider';

type LaunchStatus = 'loading' | 'ready' | 'failed';

/** Reads the few values that the first screen needs. Plans and remote values follow in the background. */
export function useLaunch(): { status: LaunchStatus; retryLaunch: () => void } {
  const stores = useStores();
  const [status, setStatus] = useState<LaunchStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    Promise.all([
      stores.settingsStore.getState().loadSettings(),
      stores.accessStore.getState().loadAccess(),
    ]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, stores]);

  useEffect(() => {
    if (status !== 'ready') return undefined;
    void stores.recordsStore.getState().loadRecords();
    refreshAccess(stores);
    return subscribeToForeground(() => {
      refreshConnectivity();
      refreshAccess(stores);
    });
  }, [status, stores]);

  useEffect(
    () => subscribeToConnectivity((isOffline) => stores.networkStore.setState({ isOffline })),
    [stores],
  );

  return { status, retryLaunch: () => setStatus('loading') };
}

function refreshAccess({ accessStore }: Stores): void {
  void accessStore.getState().refreshEntitlement();
  void accessStore.getState().refreshFreePlans();
}
