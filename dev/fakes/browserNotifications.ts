import { DAY_MS, SECOND_MS } from '@/domain/calendar';
import type {
  LocalNotification,
  NotificationEvent,
  NotificationRestriction,
  NotificationService,
  NotificationTrigger,
} from '@/lib/notifications/notificationService';
import { NOTIFICATION_RESTRICTIONS_STORAGE_KEY } from '../previewControls';
import { removeAllCards, removeCard, showCard } from './notificationCards';

const TRIGGERS_STORAGE_KEY = 'preview/notificationTriggers';
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };
const PUSH_VISIBILITY_MS = 6 * SECOND_MS;

let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;

function readTriggers(): NotificationTrigger[] {
  return JSON.parse(localStorage.getItem(TRIGGERS_STORAGE_KEY) ?? '[]') as NotificationTrigger[];
}

function replaceTrigger(id: string, replacements: NotificationTrigger[]): void {
  const otherTriggers = readTriggers().filter(({ notification }) => notification.id !== id);
  localStorage.setItem(TRIGGERS_STORAGE_KEY, JSON.stringify([...otherTriggers, ...replacements]));
}

function showNotification(notification: LocalNotification): void {
  showCard(notification, (type) => void eventHandler?.({ type, notification }));
}

function listRepetitions(trigger: NotificationTrigger): NotificationTrigger[] {
  if (trigger.repeatFrequency === 'none') return [];
  return [{ ...trigger, timestampMs: trigger.timestampMs + REPEAT_INTERVALS_MS[trigger.repeatFrequency] }];
}

function deliverDueTriggers(): void {
  for (const trigger of readTriggers().filter(({ timestampMs }) => timestampMs <= Date.now())) {
    const { notification } = trigger;
    replaceTrigger(notification.id, listRepetitions(trigger));
    showNotification(notification);
    void eventHandler?.({ type: 'delivered', notification });
  }
}

function runAsync(operation: () => void): Promise<void> {
  return Promise.resolve().then(operation);
}

/** Schedules like Android and draws each notification over the page. It needs no browser permission. */
export const browserNotifications: NotificationService = {
  repeatMode: 'fixedInterval',
  configure: () => Promise.resolve(),
  listRestrictions: () =>
    Promise.resolve(
      JSON.parse(
        localStorage.getItem(NOTIFICATION_RESTRICTIONS_STORAGE_KEY) ?? '[]',
      ) as NotificationRestriction[],
    ),
  requestPermission: () => Promise.resolve(),
  openSettings: (restriction) =>
    runAsync(() => alert(`A phone opens its system settings here (${restriction}).`)),
  listTriggers: () => Promise.resolve(readTriggers()),
  createTriggers: (triggers) =>
    runAsync(() => triggers.forEach((trigger) => replaceTrigger(trigger.notification.id, [trigger]))),
  cancelTrigger: (id) => runAsync(() => replaceTrigger(id, [])),
  displayNotification: (notification) =>
    runAsync(() => {
      showNotification(notification);
      setTimeout(() => removeCard(notification.id), PUSH_VISIBILITY_MS);
    }),
  dismissNotification: (id) => runAsync(() => removeCard(id)),
  cancelAll: () =>
    runAsync(() => {
      localStorage.removeItem(TRIGGERS_STORAGE_KEY);
      removeAllCards();
    }),
  setEventHandler(handleEvent) {
    eventHandler = handleEvent;
    setInterval(deliverDueTriggers, SECOND_MS);
  },
};
