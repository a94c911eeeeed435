import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../core/services/system';

/** An unknown state counts as online, so that the app never wrongly claims to be offline. */
function isOnlineState({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  onChange: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
