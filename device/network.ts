import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../core/sources/deviceSources';

/** An unknown state counts as online: the next request settles it. */
function isStateOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const network: NetworkMonitor = {
  isOnline: () => getNetworkStateAsync().then(isStateOnline, () => true),
  addChangeListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
