import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import {
  addLocalDays,
  DAY_MS,
  getLocalDate,
  getMinuteOfDay,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  type LocalDate,
} from '@/domain/calendar';
import { roundToDecimals } from '@/domain/numbers';
import type { Language } from '@/domain/profile';
import type { DisplayPercent } from '@/domain/timeInRange';

export interface FormatOptions {
  t: TFunction;
  language: Language;
  regionCode: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
  timeZone: string;
}

const DATE_PATTERNS = {
  short: { monthFirst: 'MMM d', dayFirst: 'd MMM', spanish: 'd MMM' },
  withYear: { monthFirst: 'MMM d, y', dayFirst: 'd MMM y', spanish: 'd MMM y' },
  withWeekday: { monthFirst: 'EEE, MMM d', dayFirst: 'EEE d MMM', spanish: 'EEE d MMM' },
  long: { monthFirst: 'EEEE, MMMM d', dayFirst: 'EEEE d MMMM', spanish: "EEEE, d 'de' MMMM" },
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  month: 'LLLL',
  dayOfMonth: 'd',
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

/** An age has minutes only below this, which covers the action time of mealtime insulin. */
const WHOLE_HOUR_THRESHOLD_HOURS = 6;

type DateStyle = keyof typeof DATE_PATTERNS;

/** Epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = number | string;

export interface Formatter {
  timeZone: string;
  /** At most two decimals, without trailing zeros or digit grouping. */
  formatNumber: (value: number) => string;
  formatFixed: (value: number, decimalCount: number) => string;
  /** An integer with digit grouping. */
  formatCount: (count: number) => string;
  formatPercent: (percent: DisplayPercent) => string;
  getDate: (instant: Instant) => LocalDate;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatRelativeDate: (date: LocalDate, nowMs: number) => string;
  formatHour: (hour: number) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  formatTime: (instant: Instant) => string;
  /** "Today, 1:24 PM". */
  formatDateTime: (instant: Instant, nowMs: number) => string;
  /** "12 min ago". */
  formatAge: (instant: Instant, nowMs: number) => string;
}

function getTimeMs(instant: Instant): number {
  return new Date(instant).getTime();
}

function formatElapsedTime(elapsedMs: number, t: TFunction): string {
  const totalMinutes = Math.floor(elapsedMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (totalMinutes < 1) return t('common.justNow');
  if (hours === 0) return t('common.minutesAgo', { minutes });
  if (elapsedMs >= DAY_MS) return t('common.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  return minutes === 0 || hours >= WHOLE_HOUR_THRESHOLD_HOURS
    ? t('common.hoursAgo', { hours })
    : t('common.hoursMinutesAgo', { hours, minutes });
}

export function createFormatter({
  t,
  language,
  regionCode,
  decimalSeparator,
  uses24HourClock,
  timeZone,
}: FormatOptions): Formatter {
  const locale = { en: enUS, es }[language];
  const englishDateOrder = MONTH_FIRST_REGIONS.includes(regionCode ?? 'US') ? 'monthFirst' : 'dayFirst';
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';

  const getDate = (instant: Instant): LocalDate => getLocalDate(getTimeMs(instant), timeZone);

  function formatDate(date: LocalDate, style: DateStyle): string {
    const patterns = DATE_PATTERNS[style];
    const pattern =
      typeof patterns === 'string' ? patterns : patterns[language === 'es' ? 'spanish' : englishDateOrder];
    return format(parseISO(date), pattern, { locale });
  }

  function formatRelativeDate(date: LocalDate, nowMs: number): string {
    const today = getDate(nowMs);
    if (date === today) return t('common.today');
    if (date === addLocalDays(today, -1)) return t('common.yesterday');
    if (date === addLocalDays(today, 1)) return t('common.tomorrow');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'withYear');
  }

  // The reference date is arbitrary; only its time of day is printed.
  const formatClock = (minuteOfDay: number, twelveHourPattern: string): string =>
    format(new Date(2001, 0, 1, 0, minuteOfDay), uses24HourClock ? 'HH:mm' : twelveHourPattern, { locale });
  const formatMinuteOfDay = (minuteOfDay: number): string => formatClock(minuteOfDay, 'h:mm a');
  const formatTime = (instant: Instant): string =>
    formatMinuteOfDay(getMinuteOfDay(getTimeMs(instant), timeZone));

  return {
    timeZone,
    formatNumber: (value) => String(roundToDecimals(value, 2)).replace('.', decimalSeparator),
    formatFixed: (value, decimalCount) => value.toFixed(decimalCount).replace('.', decimalSeparator),
    formatCount: (count) => String(count).replace(/\B(?=(\d{3})+$)/g, groupSeparator),
    formatPercent: ({ value, isBelowOne }) => (isBelowOne ? '<1%' : `${value}%`),
    getDate,
    formatDate,
    formatRelativeDate,
    formatHour: (hour) => formatClock(hour * MINUTES_PER_HOUR, 'h a'),
    formatMinuteOfDay,
    formatTime,
    formatDateTime: (instant, nowMs) =>
      `${formatRelativeDate(getDate(instant), nowMs)}, ${formatTime(instant)}`,
    formatAge: (instant, nowMs) => formatElapsedTime(nowMs - getTimeMs(instant), t),
  };
}
