import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createQueryClient } from '@/lib/api/queryClient';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { startNotificationRuntime, type NotificationRuntime } from '@/lib/notifications/notificationRuntime';
import { createSessionManager, type SessionManager } from '@/lib/session/sessionManager';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/settingsStore';

/** The state that lives as long as the app process. */
export interface AppRuntime extends NotificationRuntime {
  device: DeviceServices;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  settingsStore: SettingsStore;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function createAppRuntime(device: DeviceServices): AppRuntime {
  const queryClient = createQueryClient(device.networkMonitor);
  const sessionManager = createSessionManager(device, queryClient);
  return {
    ...startNotificationRuntime(device, sessionManager),
    device,
    queryClient,
    sessionManager,
    settingsStore: createSettingsStore(device.keyValueStorage),
  };
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires RuntimeContext');
  return runtime;
}

export function useDeviceServices(): DeviceServices {
  return useRuntime().device;
}
