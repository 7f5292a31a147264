import {
  addLocalDays,
  getLocalDate,
  getMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  resolveLocalTime,
} from '../../calendar';
import { FORM_FUTURE_TOLERANCE_MS } from '../../entries';
import { isWithinRange } from '../../numbers';
import type { SpokenTime } from '../tokens';
import type { ParseOptions } from '../types';
import { DAY_MINUTES, HOUR_MINUTES, NOON_MINUTE } from '../vocabulary/definitions';

const WEEK_DAY_COUNT = 7;

export interface ResolvedTime {
  timeMs: number;
  isApproximate: boolean;
  /** True when the words name a later time today. `timeMs` is then that time's latest past occurrence. */
  isLaterToday: boolean;
}

/** Lists the minutes of the day that `clockMinute` can mean. Minutes past 1440 are on the next date. */
function listCandidateMinutes(clockMinute: number, { meridiem, dayPart }: SpokenTime): number[] {
  const morningMinute = clockMinute % NOON_MINUTE;
  const minuteByMeridiem = { am: morningMinute, pm: morningMinute + NOON_MINUTE };
  const is24HourTime = clockMinute < HOUR_MINUTES || clockMinute >= NOON_MINUTE + HOUR_MINUTES;
  const twelveHourMinutes = meridiem ? [minuteByMeridiem[meridiem]] : Object.values(minuteByMeridiem);
  const minutes = is24HourTime ? [clockMinute] : twelveHourMinutes;
  const dayPartMinutes = minutes
    .flatMap((minute) => [minute, minute + DAY_MINUTES])
    .filter((minute) => dayPart && isWithinRange(minute, dayPart));
  return dayPartMinutes.length > 0 ? dayPartMinutes : minutes;
}

function resolveCalendarTime(time: SpokenTime, { nowMs, timeZone }: ParseOptions): ResolvedTime {
  const { clockMinute, dayPart, weekday } = time;
  const today = getLocalDate(nowMs, timeZone);
  const daysAgo =
    time.daysAgo ??
    (weekday === undefined ? 0 : (getWeekday(today) - weekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT);
  const resolveMinute = (minute: number, extraDayCount = 0): number =>
    resolveLocalTime(addLocalDays(today, -daysAgo - extraDayCount), minute, timeZone);
  const isApproximate = clockMinute === undefined && (dayPart !== undefined || daysAgo > 0);

  const hasDayPartStarted = dayPart !== undefined && resolveMinute(dayPart.min) <= nowMs;
  if (clockMinute === undefined && hasDayPartStarted) {
    return {
      timeMs: Math.min(resolveMinute(dayPart.defaultMinute), nowMs),
      isApproximate,
      isLaterToday: false,
    };
  }

  const minutes =
    clockMinute === undefined
      ? [dayPart?.defaultMinute ?? getMinuteOfDay(nowMs, timeZone)]
      : listCandidateMinutes(clockMinute, time);
  const listPastTimes = (extraDayCount: number): number[] =>
    minutes
      .map((minute) => resolveMinute(minute, extraDayCount))
      .filter((timeMs) => timeMs <= nowMs + FORM_FUTURE_TOLERANCE_MS);
  return {
    timeMs: Math.max(...[0, 1, 2].flatMap(listPastTimes)),
    isApproximate,
    isLaterToday: time.daysAgo === 0 && listPastTimes(0).length === 0,
  };
}

/** Returns the latest past instant that fits `time`. `previousTimeMs` is the origin of "20 minutes later". */
export function resolveSpokenTime(
  time: SpokenTime | null,
  previousTimeMs: number,
  options: ParseOptions,
): ResolvedTime {
  const { nowMs } = options;
  if (time && time.minutesAgo === undefined && time.minutesAfterPrevious === undefined) {
    return resolveCalendarTime(time, options);
  }
  const timeMs =
    time?.minutesAfterPrevious === undefined
      ? Math.max(nowMs - (time?.minutesAgo ?? 0) * MINUTE_MS, 0)
      : Math.min(previousTimeMs + time.minutesAfterPrevious * MINUTE_MS, nowMs);
  return { timeMs, isApproximate: false, isLaterToday: false };
}
