import { MINUTES_PER_HOUR } from '../../calendar';
import type { TargetRange } from '../../glucose';
import { filterByTimeOfDay, type LocalDay, type LocalReading } from '../localDays';
import {
  HIGH_RECURRENCE,
  isRecurring,
  LOW_RECURRENCE,
  type Evidence,
  type RecurrenceThreshold,
} from './evidence';

/** Six hours each, from midnight. */
export const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const DAY_PART_MINUTES = 6 * MINUTES_PER_HOUR;

export interface DayPartFinding extends Evidence {
  kind: 'recurring_lows' | 'recurring_highs';
  dayPart: DayPart;
  /** The whole hours that enclose the out-of-range readings. `endHour` is exclusive, up to 24. */
  startHour: number;
  endHour: number;
}

interface DayPartRule {
  kind: DayPartFinding['kind'];
  threshold: RecurrenceThreshold;
  /** Returns the readings of one day part that count as evidence. */
  selectReadings: (readings: LocalReading[], targetRange: TargetRange) => LocalReading[];
}

function selectLows(readings: LocalReading[], { rangeLow }: TargetRange): LocalReading[] {
  return readings.filter((reading) => reading.valueMgdl < rangeLow);
}

/** Highs count only when they are at least half of `readings`, so that a brief peak does not. */
function selectSustainedHighs(readings: LocalReading[], { rangeHigh }: TargetRange): LocalReading[] {
  const highs = readings.filter((reading) => reading.valueMgdl > rangeHigh);
  return highs.length >= readings.length / 2 ? highs : [];
}

const RULES: DayPartRule[] = [
  { kind: 'recurring_lows', threshold: LOW_RECURRENCE, selectReadings: selectLows },
  { kind: 'recurring_highs', threshold: HIGH_RECURRENCE, selectReadings: selectSustainedHighs },
];

export function getDayPart(minuteOfDay: number): DayPart | undefined {
  return DAY_PARTS[Math.floor(minuteOfDay / DAY_PART_MINUTES)];
}

function getEnclosingHours(readings: LocalReading[]): Pick<DayPartFinding, 'startHour' | 'endHour'> {
  const hours = new Set(readings.map((reading) => Math.floor(reading.minuteOfDay / MINUTES_PER_HOUR)));
  return { startHour: Math.min(...hours), endHour: Math.max(...hours) + 1 };
}

export function findDayPartPatterns(days: LocalDay[], targetRange: TargetRange): DayPartFinding[] {
  return DAY_PARTS.flatMap((dayPart, index) => {
    const observedDays = days
      .map(({ date, readings }) => ({
        date,
        readings: filterByTimeOfDay(readings, index * DAY_PART_MINUTES, (index + 1) * DAY_PART_MINUTES),
      }))
      .filter((day) => day.readings.length > 0);

    return RULES.flatMap(({ kind, threshold, selectReadings }) => {
      const matchingDays = observedDays
        .map(({ date, readings }) => ({ date, readings: selectReadings(readings, targetRange) }))
        .filter((day) => day.readings.length > 0);
      const evidence = { dates: matchingDays.map((day) => day.date), observedDayCount: observedDays.length };
      if (!isRecurring(evidence, threshold)) return [];
      return {
        kind,
        dayPart,
        ...getEnclosingHours(matchingDays.flatMap((day) => day.readings)),
        ...evidence,
      };
    });
  });
}
