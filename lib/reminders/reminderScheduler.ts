import { Mutex } from 'async-mutex';
import { getCalendars } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { createFormatter, type FormatOptions } from '@/lib/format/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { createStoredValue } from '@/lib/storage/storedValue';
import { planTriggers, type ReminderSources } from './planTriggers';
import { reconcileTriggers } from './reconcileTriggers';

/** Everything that planning needs, so that it also runs in the background, without a session or a screen. */
export interface ReminderSchedule extends ReminderSources {
  /** Null until the user's first screen has rendered. */
  formatOptions: Omit<FormatOptions, 't'> | null;
}

/** Owns the triggers of this phone, which belong to one account at a time. */
export interface ReminderScheduler {
  state: StoreApi<ReminderSchedule | null>;
  /** Removes the schedule, triggers and displayed notifications of any other account. */
  setUser: (userId: string | null) => Promise<void>;
  /** Stores the changes and reconciles. It does nothing unless the schedule belongs to `userId`. */
  updateSchedule: (
    userId: string,
    getChanges: (schedule: ReminderSchedule) => Partial<ReminderSchedule>,
  ) => Promise<void>;
  reconcile: () => Promise<void>;
}

export function createReminderScheduler({
  keyValueStorage,
  notifications,
}: Pick<DeviceServices, 'keyValueStorage' | 'notifications'>): ReminderScheduler {
  const storedSchedule = createStoredValue<ReminderSchedule>(keyValueStorage, 'reminderSchedule');
  const state = createStore<ReminderSchedule | null>(() => null);
  const mutex = new Mutex();
  let hasReconciled = false;

  async function applySchedule(schedule: ReminderSchedule | null): Promise<void> {
    state.setState(schedule, true);
    if (!schedule?.formatOptions) return;
    const isExact = !(await notifications.listRestrictions()).includes('exactAlarms');
    const t = i18n.getFixedT(schedule.formatOptions.language);
    const timeZone = getCalendars()[0].timeZone ?? schedule.formatOptions.timeZone;
    const { formatTime } = createFormatter({ ...schedule.formatOptions, t, timeZone });
    const nowMs = Date.now();
    const { repeatMode } = notifications;
    const triggers = planTriggers(schedule, { nowMs, timeZone, isExact, repeatMode, t, formatTime });
    // A force stop on Android deletes the alarms while notifee still lists their triggers.
    await reconcileTriggers(notifications, triggers, { nowMs, shouldRecreateAll: !hasReconciled });
    hasReconciled = true;
  }

  return {
    state,
    setUser: (userId) =>
      mutex.runExclusive(async () => {
        if ((await storedSchedule.read())?.userId === userId) return;
        state.setState(null, true);
        await notifications.cancelAll();
        if (userId === null) return storedSchedule.remove();
        await storedSchedule.write({
          userId,
          reminders: [],
          appointments: [],
          oneOffReminders: [],
          formatOptions: null,
        });
      }),
    updateSchedule: (userId, getChanges) =>
      mutex.runExclusive(async () => {
        const previousSchedule = await storedSchedule.read();
        if (previousSchedule?.userId !== userId) return;
        const schedule = { ...previousSchedule, ...getChanges(previousSchedule) };
        await storedSchedule.write(schedule);
        await applySchedule(schedule);
      }),
    reconcile: () => mutex.runExclusive(async () => applySchedule(await storedSchedule.read())),
  };
}
