import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationRestriction,
  NotificationService,
  NotificationTrigger,
} from '@/lib/notifications/notificationService';

export function createFakeNotifications() {
  const triggersById = new Map<string, NotificationTrigger>();
  const displayedById = new Map<string, LocalNotification>();
  const restrictions = new Set<NotificationRestriction>();
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;
  let launchEvent: NotificationEvent | undefined;

  const service = {
    repeatMode: Platform.OS === 'ios' ? 'wallClock' : 'fixedInterval',
    configure: () => Promise.resolve(),
    listRestrictions: () => Promise.resolve([...restrictions]),
    requestPermission: jest.fn(() => Promise.resolve()),
    openSettings: jest.fn((_restriction: NotificationRestriction) => Promise.resolve()),
    listTriggers: () => Promise.resolve([...triggersById.values()]),
    createTriggers: jest.fn((triggers: NotificationTrigger[]) => {
      for (const trigger of triggers) triggersById.set(trigger.notification.id, trigger);
      return Promise.resolve();
    }),
    cancelTrigger: (id) => Promise.resolve(void triggersById.delete(id)),
    displayNotification: (notification) =>
      Promise.resolve(void displayedById.set(notification.id, notification)),
    dismissNotification: (id) => Promise.resolve(void displayedById.delete(id)),
    cancelAll() {
      triggersById.clear();
      displayedById.clear();
      return Promise.resolve();
    },
    setEventHandler(handleEvent) {
      eventHandler = handleEvent;
      if (launchEvent) void handleEvent(launchEvent);
      launchEvent = undefined;
    },
  } satisfies NotificationService;

  return {
    ...service,
    restrictions,
    /** Earliest first. */
    getTriggers: () =>
      [...triggersById.values()].sort((first, second) => first.timestampMs - second.timestampMs),
    getDisplayedNotifications: () => [...displayedById.values()],
    emitEvent: (event: NotificationEvent) => eventHandler?.(event),
    /** The next launch receives `event` before any screen is mounted. */
    setLaunchEvent(event: NotificationEvent) {
      launchEvent = event;
    },
  };
}
