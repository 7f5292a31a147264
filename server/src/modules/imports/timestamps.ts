import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/calendar';
import type { DateOrder } from '@domain/imports';

export interface FileTimestamp {
  /** The date and time as written, in epoch milliseconds as if they were UTC. */
  wallClockMs: number;
  /** Null when the text states no offset. */
  utcOffsetMs: number | null;
}

const MAX_TIMESTAMP_LENGTH = 64;
const TIME_PATTERN =
  /[T\s](\d{1,2})[:.]([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))?(?:\s*([ap])\.?\s?m\.?)?\s*(Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d))?$/i;
const YEAR_FIRST_DATE_PATTERN = /^(\d{4})[-./] ?(\d{1,2})[-./] ?(\d{1,2})[.,]?$/;
const YEAR_LAST_DATE_PATTERN = /^(\d{1,2})[-./] ?(\d{1,2})[-./] ?(\d{4}|\d{2})[.,]?$/;
const NAMED_MONTH_DATE_PATTERN = /^\D*(\d{1,2})\D+(\d{4}|\d{2}),?$/;
const MONTH_NAME_LOCALES = ['en', 'en-GB', 'da', 'de', 'es', 'fr', 'it', 'nb', 'nl', 'pl', 'pt', 'sv'];

const MONTHS_BY_NAME = new Map(
  MONTH_NAME_LOCALES.flatMap((locale) =>
    (['short', 'long'] as const).flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, monthIndex): [string, number] => [
        formatter.format(Date.UTC(2000, monthIndex)).toLowerCase().replace('.', ''),
        monthIndex + 1,
      ]);
    }),
  ),
);

function findNamedMonth(text: string): number | undefined {
  const words = text.toLowerCase().split(/\P{L}+/u);
  return words.map((word) => MONTHS_BY_NAME.get(word)).findLast(Boolean);
}

function getDateMs(year: number, month: number, day: number): number | null {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

function parseDate(text: string, dateOrder: DateOrder): number | null {
  const yearFirstMatch = YEAR_FIRST_DATE_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return getDateMs(Number(year), Number(month), Number(day));
  }
  const yearLastMatch = YEAR_LAST_DATE_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, firstPart, secondPart, year] = yearLastMatch;
    const [day, month] = dateOrder === 'day_first' ? [firstPart, secondPart] : [secondPart, firstPart];
    return getDateMs(Number(year), Number(month), Number(day));
  }
  const [, day, year] = NAMED_MONTH_DATE_PATTERN.exec(text) ?? [];
  const month = findNamedMonth(text);
  return day && month ? getDateMs(Number(year), month, Number(day)) : null;
}

function getHourOfDay(hour: number, meridiem: string | undefined): number {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Parses a date, a 12- or 24-hour time and an optional UTC offset. Returns null for any other text. */
export function parseTimestamp(text: string, dateOrder: DateOrder): FileTimestamp | null {
  const timeMatch = text.length <= MAX_TIMESTAMP_LENGTH ? TIME_PATTERN.exec(text) : null;
  if (!timeMatch) return null;
  const [, hour, minute, second, meridiem, utcName, offsetSign, offsetHours, offsetMinutes] = timeMatch;
  const dateMs = parseDate(text.slice(0, timeMatch.index).trim(), dateOrder);
  const timeOfDayMs =
    getHourOfDay(Number(hour), meridiem) * HOUR_MS +
    Number(minute) * MINUTE_MS +
    Math.round(Number(second ?? 0) * SECOND_MS);
  if (dateMs === null || timeOfDayMs >= DAY_MS) return null;

  const wallClockMs = dateMs + timeOfDayMs;
  if (!offsetSign) return { wallClockMs, utcOffsetMs: utcName ? 0 : null };
  const offsetMs = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
  return { wallClockMs, utcOffsetMs: offsetSign === '-' ? -offsetMs : offsetMs };
}
