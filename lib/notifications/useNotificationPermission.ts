import { useQuery } from '@tanstack/react-query';
import { useDeviceServices, useRuntime } from '@/lib/runtime/appRuntime';
import { createStoredValue } from '@/lib/storage/storedValue';
import type { NotificationRestriction } from './notificationService';

const RESTRICTIONS_QUERY_KEY = ['notificationRestrictions'];

/** Undefined while loading. It is read again when the app returns from the system settings. */
export function useNotificationRestrictions(): NotificationRestriction[] | undefined {
  const { notifications } = useDeviceServices();
  return useQuery({
    queryKey: RESTRICTIONS_QUERY_KEY,
    queryFn: notifications.listRestrictions,
    networkMode: 'always',
  }).data;
}

/** Returns a function that shows the system prompt once per installation, and resolves with whether it did. */
export function usePermissionPrompt(): () => Promise<boolean> {
  const { device, queryClient, reminderScheduler } = useRuntime();
  return async () => {
    // Android reports a permission that was never requested as denied, so the app records the request.
    const wasRequested = createStoredValue<boolean>(device.keyValueStorage, 'notifications.wasRequested');
    const restrictions = await device.notifications.listRestrictions();
    if (!restrictions.includes('permission') || (await wasRequested.read())) return false;
    await device.notifications.requestPermission();
    await Promise.all([
      wasRequested.write(true),
      reminderScheduler.reconcile(),
      queryClient.invalidateQueries({ queryKey: RESTRICTIONS_QUERY_KEY }),
    ]);
    return true;
  };
}
