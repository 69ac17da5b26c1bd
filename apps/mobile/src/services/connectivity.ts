import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. The app contacts its own server and nothing else.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns the unsubscribe function. An unknown connection state counts as online. */
export function subscribeToConnectivity(onChange: (isOffline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected === false));
}

/** iOS delivers no connection changes to an app in the background. */
export function refreshConnectivity(): void {
  void NetInfo.refresh();
}
