import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { showErrorToast } from '@/lib/feedback/toasts';
import { addOneOffReminder, createSnooze } from '@/lib/reminders/oneOffReminders';
import { createReminderScheduler, type ReminderScheduler } from '@/lib/reminders/reminderScheduler';
import type { SessionManager } from '@/lib/session/sessionManager';
import type { LocalNotification, NotificationEvent } from './notificationService';

export interface NotificationRuntime {
  reminderScheduler: ReminderScheduler;
  /** The notification that the user pressed, until the navigator is ready to open its screen. */
  openedNotification: StoreApi<LocalNotification | null>;
}

/** Handles notification events and account changes for the life of the process, with or without a screen. */
export function startNotificationRuntime(
  device: DeviceServices,
  sessionManager: SessionManager,
): NotificationRuntime {
  const reminderScheduler = createReminderScheduler(device);
  const openedNotification = createStore<LocalNotification | null>(() => null);

  async function handleEvent({ type, notification }: NotificationEvent): Promise<void> {
    switch (type) {
      case 'opened':
        openedNotification.setState(notification, true);
        return;
      case 'snoozed':
        return addOneOffReminder(reminderScheduler, createSnooze(notification, Date.now()));
      case 'delivered':
        // This extends Android's one-off triggers and follows a change of zone while the app stays closed.
        return reminderScheduler.reconcile();
    }
  }

  device.notifications.setEventHandler((event) => handleEvent(event).catch(showErrorToast));

  sessionManager.state.subscribe(({ session, endReason }) => {
    // An expired session keeps its reminders until another account signs in.
    if (endReason === 'session_expired') return;
    reminderScheduler.setUser(session?.user.id ?? null).catch(showErrorToast);
  });

  return { reminderScheduler, openedNotification };
}
