import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

// Uses isConnected rather than isInternetReachable, because the server can be on a clinic's local network.
export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasReceivedEvent = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      hasReceivedEvent = true;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!hasReceivedEvent) listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
};
