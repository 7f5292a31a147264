import type { TFunction } from 'i18next';
import { DAY_MS, getMinuteOfDay, MINUTE_MS } from '@/domain/calendar';
import type { Reminder } from '@/lib/api/generated';
import type {
  LocalNotification,
  NotificationTrigger,
  RepeatMode,
} from '@/lib/notifications/notificationService';
import { isDaily, listOccurrences, parseReminderTime } from './occurrences';
import { buildReminderContent } from './reminderNotifications';

/** Android's limit. iOS allows 64. */
const MAX_TRIGGER_COUNT = 50;
/** The remainder of MAX_TRIGGER_COUNT is reserved for visits, snoozes and rechecks. */
const MAX_REPEATING_TRIGGER_COUNT = 40;
const ONE_OFF_WINDOW_MS = 14 * DAY_MS;

const APPOINTMENT_LEAD_TIMES = [
  { name: 'dayBefore', durationMs: DAY_MS },
  { name: 'soon', durationMs: 15 * MINUTE_MS },
] as const;

/** A snooze or a recheck. */
export interface OneOffReminder {
  notification: LocalNotification;
  timestampMs: number;
}

export interface ReminderSources {
  userId: string;
  reminders: Reminder[];
  appointments: { id: string; startMs: number }[];
  oneOffReminders: OneOffReminder[];
}

export interface PlanOptions extends Pick<NotificationTrigger, 'timeZone' | 'isExact'> {
  nowMs: number;
  repeatMode: RepeatMode;
  t: TFunction;
  formatTime: (timestampMs: number) => string;
}

/** The occurrences that one repeating trigger can cover: every day, or one weekday. */
interface Series {
  reminder: Reminder;
  occurrences: number[];
}

interface ReminderTrigger extends Pick<NotificationTrigger, 'timestampMs' | 'repeatFrequency'> {
  reminder: Reminder;
}

function selectEarliest<Item extends { timestampMs: number }>(items: Item[], count: number): Item[] {
  return [...items].sort((first, second) => first.timestampMs - second.timestampMs).slice(0, count);
}

function listWeekdayGroups({ enabled, weekdays }: Reminder): number[][] {
  if (!enabled) return [];
  return isDaily(weekdays) ? [weekdays] : [...new Set(weekdays)].map((weekday) => [weekday]);
}

export function canScheduleReminders(reminders: Reminder[]): boolean {
  return reminders.flatMap(listWeekdayGroups).length <= MAX_REPEATING_TRIGGER_COUNT;
}

/** Reminders from several phones can exceed the limit together. The series that are due first are then kept. */
function listSeries(reminders: Reminder[], { nowMs, timeZone }: PlanOptions): Series[] {
  const seriesList = reminders.flatMap((reminder) =>
    listWeekdayGroups(reminder).map((weekdays) => {
      const occurrences = listOccurrences({ time: reminder.time, weekdays }, nowMs, timeZone);
      return { reminder, occurrences, timestampMs: Math.min(...occurrences) };
    }),
  );
  return selectEarliest(seriesList, MAX_REPEATING_TRIGGER_COUNT);
}

function planRepeatingTrigger(reminder: Reminder, occurrences: number[]): ReminderTrigger {
  const repeatFrequency = isDaily(reminder.weekdays) ? 'daily' : 'weekly';
  return { reminder, timestampMs: Math.min(...occurrences), repeatFrequency };
}

/** An occurrence that a clock change has moved cannot be the start, because its time of day would repeat. */
function planWallClockTriggers(seriesList: Series[], timeZone: string): ReminderTrigger[] {
  return seriesList.map(({ reminder, occurrences }) =>
    planRepeatingTrigger(
      reminder,
      occurrences.filter((timeMs) => getMinuteOfDay(timeMs, timeZone) === parseReminderTime(reminder.time)),
    ),
  );
}

/** Gives the earliest occurrences one-off triggers, which cannot drift, and each series a repeating one after them. */
function planFixedIntervalTriggers(
  seriesList: Series[],
  oneOffCount: number,
  nowMs: number,
): ReminderTrigger[] {
  const candidates = seriesList.flatMap(({ reminder, occurrences }) =>
    occurrences
      .filter((timestampMs) => timestampMs < nowMs + ONE_OFF_WINDOW_MS)
      .map((timestampMs): ReminderTrigger => ({ reminder, timestampMs, repeatFrequency: 'none' })),
  );
  const oneOffTriggers = selectEarliest(candidates, oneOffCount);
  const repeatingTriggers = seriesList.map(({ reminder, occurrences }) =>
    planRepeatingTrigger(
      reminder,
      occurrences.filter(
        (timeMs) =>
          !oneOffTriggers.some((trigger) => trigger.reminder === reminder && trigger.timestampMs === timeMs),
      ),
    ),
  );
  return [...oneOffTriggers, ...repeatingTriggers];
}

function listAppointmentReminders(
  { userId, appointments }: ReminderSources,
  { t, formatTime }: PlanOptions,
): OneOffReminder[] {
  return appointments.flatMap(({ id, startMs }) =>
    APPOINTMENT_LEAD_TIMES.map(({ name, durationMs }) => ({
      timestampMs: startMs - durationMs,
      notification: {
        id: `appointment/${id}/${name}`,
        userId,
        channelId: 'visits',
        title: t(`notifications.visit.${name}.title`),
        body: t(`notifications.visit.${name}.body`, { time: formatTime(startMs) }),
        path: `/appointments/${id}`,
        actions: [],
      },
    })),
  );
}

/** Returns every trigger that should be pending at `nowMs`, at most MAX_TRIGGER_COUNT. */
export function planTriggers(sources: ReminderSources, options: PlanOptions): NotificationTrigger[] {
  const { nowMs, timeZone, isExact, repeatMode, t } = options;
  const seriesList = listSeries(sources.reminders, options);
  const oneOffReminders = selectEarliest(
    [...sources.oneOffReminders, ...listAppointmentReminders(sources, options)].filter(
      ({ timestampMs }) => timestampMs > nowMs,
    ),
    MAX_TRIGGER_COUNT - seriesList.length,
  );
  const unusedCount = MAX_TRIGGER_COUNT - seriesList.length - oneOffReminders.length;
  const reminderTriggers =
    repeatMode === 'wallClock'
      ? planWallClockTriggers(seriesList, timeZone)
      : planFixedIntervalTriggers(seriesList, unusedCount, nowMs);

  return [
    ...oneOffReminders.map((oneOffReminder) => ({ ...oneOffReminder, repeatFrequency: 'none' as const })),
    ...reminderTriggers.map(({ reminder, timestampMs, repeatFrequency }) => ({
      timestampMs,
      repeatFrequency,
      notification: {
        ...buildReminderContent(reminder, t),
        id: `reminder/${reminder.id}/${timestampMs}/${repeatFrequency}`,
        userId: sources.userId,
      },
    })),
  ].map((trigger) => ({ ...trigger, timeZone, isExact }));
}
