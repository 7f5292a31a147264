import type { ReactNode } from 'react';
import { useDeviceTokenRegistration } from '@/lib/notifications/useDeviceTokenRegistration';
import { useNotificationChannels } from '@/lib/notifications/useNotificationChannels';
import { useNotificationNavigation } from '@/lib/notifications/useNotificationNavigation';
import { usePushNotifications } from '@/lib/notifications/usePushNotifications';
import { useReminderScheduling } from '@/lib/reminders/useReminderScheduling';

/** Separate from the other session effects, because it renders again on every navigation. */
export function NotificationEffects(): ReactNode {
  useNotificationChannels();
  useReminderScheduling();
  useDeviceTokenRegistration();
  usePushNotifications();
  useNotificationNavigation();
  return null;
}
