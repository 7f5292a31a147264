import type { NetworkMonitor } from '@/lib/device/networkMonitor';
import { fakeApi } from './api';

const listeners = new Set<(isOnline: boolean) => void>();

export const fakeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listeners.add(listener);
    listener(fakeApi.isReachable);
    return () => void listeners.delete(listener);
  },
};

export function setNetworkState(isOnline: boolean): void {
  fakeApi.isReachable = isOnline;
  for (const listener of listeners) listener(isOnline);
}
