import type { TFunction } from 'i18next';
import { addLocalDays } from '@/domain/calendar';
import type { Reminder } from '@/lib/api/generated';
import type { Formatter } from '@/lib/format/formatter';
import { ALL_WEEKDAYS, isDaily, parseReminderTime } from './occurrences';

const REFERENCE_SUNDAY = '2023-01-01';

export function getReminderTitle({ type, label }: Pick<Reminder, 'type' | 'label'>, t: TFunction): string {
  return label || t(`reminders.defaultTitles.${type}`);
}

export function formatReminderTime(time: string, formatter: Formatter): string {
  return formatter.formatMinuteOfDay(parseReminderTime(time));
}

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayLong',
  formatter: Formatter,
): string {
  return formatter.formatDate(addLocalDays(REFERENCE_SUNDAY, weekday), style);
}

export function formatWeekdays(weekdays: number[], formatter: Formatter, t: TFunction): string {
  if (isDaily(weekdays)) return t('reminders.everyDay');
  const sortedWeekdays = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.join() === '1,2,3,4,5') return t('reminders.mondayToFriday');
  if (sortedWeekdays.join() === '6,0') return t('reminders.weekends');
  return sortedWeekdays.map((weekday) => formatWeekday(weekday, 'weekday', formatter)).join(', ');
}
