import type { TFunction } from 'i18next';
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import type { TargetRange } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import type { LocalNotification } from '@/lib/notifications/notificationService';
import type { OneOffReminder } from './planTriggers';
import { buildReminderContent } from './reminderNotifications';
import type { ReminderScheduler } from './reminderScheduler';

const SNOOZE_DELAY_MS = 10 * MINUTE_MS;
const RECHECK_DELAYS_MS = { low: 15 * MINUTE_MS, carbs: 2 * HOUR_MS };
/** An older entry is being added to the history, so a recheck counted from now would be meaningless. */
const MAX_RECHECK_ENTRY_AGE_MS = 30 * MINUTE_MS;

export type RecheckReason = keyof typeof RECHECK_DELAYS_MS;

/** A low reading takes precedence over the carbs that treat it. */
export function findRecheckReason(
  entries: Entry[],
  { rangeLow }: TargetRange,
  nowMs: number,
): RecheckReason | null {
  const recentEntries = entries.filter(
    ({ occurredAt }) => nowMs - Date.parse(occurredAt) <= MAX_RECHECK_ENTRY_AGE_MS,
  );
  if (recentEntries.some(({ type, value }) => type === 'glucose' && value < rangeLow)) return 'low';
  return recentEntries.some(({ type, value }) => type === 'carbs' && value > 0) ? 'carbs' : null;
}

export function createRecheck(
  reason: RecheckReason,
  userId: string,
  nowMs: number,
  t: TFunction,
): OneOffReminder {
  const content = buildReminderContent(
    { type: 'glucose_check', label: t(`reminders.recheck.${reason}.title`) },
    t,
  );
  return {
    notification: { ...content, id: `recheck/${reason}`, userId },
    timestampMs: nowMs + RECHECK_DELAYS_MS[reason],
  };
}

/** The ID derives from that of `notification`, so a press that is reported twice gives one snooze. */
export function createSnooze(notification: LocalNotification, nowMs: number): OneOffReminder {
  return {
    notification: { ...notification, id: `${notification.id}/snooze` },
    timestampMs: nowMs + SNOOZE_DELAY_MS,
  };
}

/** Replaces a one-off reminder with the same ID, and drops those that are in the past. */
export function addOneOffReminder(
  scheduler: ReminderScheduler,
  addedReminder: OneOffReminder,
): Promise<void> {
  const { id, userId } = addedReminder.notification;
  return scheduler.updateSchedule(userId, ({ oneOffReminders }) => ({
    oneOffReminders: [
      ...oneOffReminders.filter(
        ({ notification, timestampMs }) => notification.id !== id && timestampMs > Date.now(),
      ),
      addedReminder,
    ],
  }));
}

export function removeOneOffReminder(
  scheduler: ReminderScheduler,
  { id, userId }: LocalNotification,
): Promise<void> {
  return scheduler.updateSchedule(userId, ({ oneOffReminders }) => ({
    oneOffReminders: oneOffReminders.filter(({ notification }) => notification.id !== id),
  }));
}
