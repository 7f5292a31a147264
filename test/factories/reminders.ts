import { randomUUID } from 'node:crypto';
import type { Reminder } from '@/lib/api/generated';
import type { LocalNotification } from '@/lib/notifications/notificationService';
import { getTimestamp } from './records';

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    updatedAt: getTimestamp(),
    type: 'glucose_check',
    label: '',
    time: '09:00',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    ...overrides,
  };
}

export function buildReminders(count: number, overrides: Partial<Reminder> = {}): Reminder[] {
  return Array.from({ length: count }, () => buildReminder(overrides));
}

export function buildNotification(overrides: Partial<LocalNotification> = {}): LocalNotification {
  return {
    id: randomUUID(),
    userId: 'user-1',
    channelId: 'reminders',
    title: 'Insulin',
    body: "Log it once you've taken it.",
    path: '/entries/new?type=insulin',
    actions: [
      { id: 'log', title: 'Log now' },
      { id: 'snooze', title: 'Snooze' },
    ],
    ...overrides,
  };
}
