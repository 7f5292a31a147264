import type { NetworkMonitor } from '@/lib/device/networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
