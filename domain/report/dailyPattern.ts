import { MINUTES_PER_DAY, type LocalDate } from '../calendar';
import { roundToDecimals } from '../numbers';
import type { LocalDay } from './localDays';
import { calculatePercentile } from './statistics';

const PATTERN_INTERVAL_MINUTES = 30;

const MIN_INTERVAL_READING_COUNT = 10;
const MIN_INTERVAL_DAY_COUNT = 3;
/** Meter readings cluster at a few times of day. Such short runs stay points, however many readings they hold. */
const MIN_SEGMENT_MINUTES = 240;

export interface PatternPercentiles {
  /** The middle of the interval. */
  minuteOfDay: number;
  p5Mgdl: number;
  p25Mgdl: number;
  medianMgdl: number;
  p75Mgdl: number;
  p95Mgdl: number;
}

export interface PatternPoint {
  date: LocalDate;
  minuteOfDay: number;
  valueMgdl: number;
}

export interface DailyPattern {
  /** Each segment is one continuous band. No band is drawn between two segments. */
  segments: PatternPercentiles[][];
  /** The readings that no segment covers, oldest first. */
  points: PatternPoint[];
}

interface Interval {
  index: number;
  valuesMgdl: number[];
  dates: Set<LocalDate>;
}

function getIntervalIndex(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / PATTERN_INTERVAL_MINUTES);
}

function groupByInterval(days: LocalDay[]): Interval[] {
  const intervals = Array.from(
    { length: MINUTES_PER_DAY / PATTERN_INTERVAL_MINUTES },
    (_, index): Interval => ({ index, valuesMgdl: [], dates: new Set() }),
  );
  for (const { date, readings } of days) {
    for (const { minuteOfDay, valueMgdl } of readings) {
      const interval = intervals[getIntervalIndex(minuteOfDay)];
      interval?.valuesMgdl.push(valueMgdl);
      interval?.dates.add(date);
    }
  }
  return intervals;
}

function findDenseRuns(intervals: Interval[]): Interval[][] {
  const runs: Interval[][] = [[]];
  for (const interval of intervals) {
    const isDense =
      interval.valuesMgdl.length >= MIN_INTERVAL_READING_COUNT &&
      interval.dates.size >= MIN_INTERVAL_DAY_COUNT;
    if (isDense) runs.at(-1)?.push(interval);
    else runs.push([]);
  }
  return runs.filter((run) => run.length * PATTERN_INTERVAL_MINUTES >= MIN_SEGMENT_MINUTES);
}

function summarizeInterval({ index, valuesMgdl }: Interval): PatternPercentiles {
  // A typed array sorts numerically in native code, without a JavaScript comparator.
  const sortedValues = new Uint16Array(valuesMgdl).sort();
  const getPercentile = (percent: number): number =>
    roundToDecimals(calculatePercentile(sortedValues, percent), 1);
  return {
    minuteOfDay: (index + 0.5) * PATTERN_INTERVAL_MINUTES,
    p5Mgdl: getPercentile(5),
    p25Mgdl: getPercentile(25),
    medianMgdl: getPercentile(50),
    p75Mgdl: getPercentile(75),
    p95Mgdl: getPercentile(95),
  };
}

export function buildDailyPattern(days: LocalDay[]): DailyPattern {
  const denseRuns = findDenseRuns(groupByInterval(days));
  const coveredIndexes = new Set(denseRuns.flat().map((interval) => interval.index));
  return {
    segments: denseRuns.map((run) => run.map(summarizeInterval)),
    points: days.flatMap(({ date, readings }) =>
      readings
        .filter((reading) => !coveredIndexes.has(getIntervalIndex(reading.minuteOfDay)))
        .sort((left, right) => left.minuteOfDay - right.minuteOfDay || left.valueMgdl - right.valueMgdl)
        .map(({ minuteOfDay, valueMgdl }) => ({ date, minuteOfDay, valueMgdl })),
    ),
  };
}
