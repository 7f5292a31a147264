import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '@/lib/format/useFormatter';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { findNextOccurrence } from './occurrences';
import type { OneOffReminder } from './planTriggers';
import { getReminderTitle } from './reminderText';
import { useReminders } from './useReminders';

/** The pending snoozes and rechecks. */
export function useOneOffReminders(nowMs: number): OneOffReminder[] {
  const schedule = useStore(useRuntime().reminderScheduler.state);
  return schedule?.oneOffReminders.filter(({ timestampMs }) => timestampMs > nowMs) ?? [];
}

export interface NextReminder {
  title: string;
  timestampMs: number;
}

export function useNextReminder(nowMs: number): NextReminder | undefined {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const reminders = useReminders().data?.reminders ?? [];
  const candidates = [
    ...useOneOffReminders(nowMs).map(({ notification, timestampMs }) => ({
      title: notification.title,
      timestampMs,
    })),
    ...reminders.flatMap((reminder) => {
      const timestampMs = findNextOccurrence(reminder, nowMs, timeZone);
      return timestampMs ? [{ title: getReminderTitle(reminder, t), timestampMs }] : [];
    }),
  ];
  return candidates.sort((first, second) => first.timestampMs - second.timestampMs)[0];
}
