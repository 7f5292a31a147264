import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { Reminder } from '@/lib/api/generated';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { useFormatter } from '@/lib/format/useFormatter';
import { listRecords } from '@/lib/sync/recordQueries';
import { useRecordQuery, useRecordStore, useSyncState } from '@/lib/sync/useRecords';
import { ALL_WEEKDAYS, findNextOccurrence } from './occurrences';
import { canScheduleReminders } from './planTriggers';

interface ReminderSnapshot {
  /** Ordered by time of day. */
  reminders: Reminder[];
  /** The records with an unsynced change, deleted ones included. */
  queuedIds: string[];
  /** False while the server may have reminders that have not reached the cache. */
  isComplete: boolean;
}

export function createDailyReminder(fields: Pick<Reminder, 'type' | 'label' | 'time'>): Reminder {
  return {
    ...fields,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    weekdays: ALL_WEEKDAYS,
    enabled: true,
  };
}

export function useReminders(): UseQueryResult<ReminderSnapshot> {
  const isComplete = useSyncState((state) => state.hasCompletedSync);
  return useRecordQuery(['reminders', isComplete], async (recordStore) => {
    const queuedIds = Object.keys(recordStore.state.getState().queue);
    const reminders = await listRecords(recordStore, 'reminders');
    reminders.sort((first, second) => (first.time + first.id < second.time + second.id ? -1 : 1));
    return { reminders, queuedIds, isComplete };
  });
}

/** Returns a function that tells whether the phone can schedule `reminder` together with the others. */
export function useCapacityCheck(): (reminder: Reminder) => boolean {
  const reminders = useReminders().data?.reminders ?? [];
  return (reminder) =>
    !reminder.enabled ||
    canScheduleReminders([reminder, ...reminders.filter(({ id }) => id !== reminder.id)]);
}

/** Saves a reminder and confirms its next occurrence, or that it is off. */
export function useSaveReminder(meta?: {
  showsErrorInline: boolean;
}): UseMutationResult<void, Error, Reminder> {
  const { t } = useTranslation();
  const { formatDateTime, timeZone } = useFormatter();
  const recordStore = useRecordStore();
  return useExclusiveMutation({
    mutationFn: (reminder) => recordStore.saveRecords('reminders', [reminder]),
    onSuccess(_result, reminder) {
      const nowMs = Date.now();
      const nextMs = findNextOccurrence(reminder, nowMs, timeZone);
      showSuccessToast(
        nextMs ? t('reminders.saved', { time: formatDateTime(nextMs, nowMs) }) : t('reminders.turnedOff'),
      );
    },
    meta,
  });
}
