import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { SECOND_MS } from '@/domain/calendar';

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Android can report a frozen or restricted background app as offline, and emits no event when that ends. */
export const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND_MS;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let pendingRead: Promise<NetworkState> | null = null;

    function cancelPolling(): void {
      clearTimeout(pollTimer);
      pendingRead = null;
    }

    // Uses isConnected rather than isInternetReachable, because the server can be on a clinic's local network.
    function reportState({ isConnected = true }: NetworkState): void {
      cancelPolling();
      if (!isConnected) pollTimer = setTimeout(() => void readState(), OFFLINE_POLL_INTERVAL_MS);
      listener(isConnected);
    }

    async function readState(): Promise<void> {
      const read = getNetworkStateAsync();
      pendingRead = read;
      const state = await read;
      if (pendingRead === read) reportState(state);
    }

    const subscription = addNetworkStateListener(reportState);
    void readState();
    return () => {
      cancelPolling();
      subscription.remove();
    };
  },
};
