import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { usePermissionPrompt } from '@/lib/notifications/useNotificationPermission';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import type { ReminderSchedule } from './reminderScheduler';
import { useReminders } from './useReminders';

type ScheduleUpdate = (getChanges: (schedule: ReminderSchedule) => Partial<ReminderSchedule>) => void;

export function useScheduleUpdate(): ScheduleUpdate {
  const { reminderScheduler } = useRuntime();
  const userId = useUser().id;
  return useCallback(
    (getChanges) => void reminderScheduler.updateSchedule(userId, getChanges).catch(showErrorToast),
    [reminderScheduler, userId],
  );
}

function hasReminders(schedule: ReminderSchedule | null): boolean {
  if (!schedule) return false;
  return schedule.appointments.length > 0 || schedule.reminders.some(({ enabled }) => enabled);
}

/** Reconciles on every foreground and change of locale, and asks for permission once there is a reminder. */
export function useReminderScheduling(): void {
  const { reminderScheduler } = useRuntime();
  const updateSchedule = useScheduleUpdate();
  const phoneFormatOptions = useFormatOptions();
  const needsPermission = useStore(reminderScheduler.state, hasReminders);
  const showPermissionPrompt = useEffectEvent(usePermissionPrompt());

  useEffect(() => {
    const { t, ...formatOptions } = phoneFormatOptions;
    updateSchedule(() => ({ formatOptions }));
  }, [updateSchedule, phoneFormatOptions]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) reminderScheduler.reconcile().catch(showErrorToast);
      }),
    [reminderScheduler],
  );

  useEffect(() => {
    if (needsPermission) showPermissionPrompt().catch(showErrorToast);
  }, [needsPermission]);
}

/** Copies the patient's reminders from the record store to the schedule. */
export function usePatientReminderScheduling(): void {
  const updateSchedule = useScheduleUpdate();
  const { data: snapshot } = useReminders();

  useEffect(() => {
    if (!snapshot) return;
    const { reminders, queuedIds, isComplete } = snapshot;
    // iOS can purge the SQLite cache. Until a sync has refilled it, a missing reminder has not been deleted.
    const knownIds = new Set([...queuedIds, ...reminders.map(({ id }) => id)]);
    updateSchedule((schedule) => ({
      reminders: isComplete
        ? reminders
        : [...reminders, ...schedule.reminders.filter(({ id }) => !knownIds.has(id))],
    }));
  }, [updateSchedule, snapshot]);
}
