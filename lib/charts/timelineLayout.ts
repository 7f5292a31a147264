import {
  getLocalDate,
  HOUR_MS,
  listLocalDates,
  MINUTE_MS,
  resolveLocalTime,
  type TimeWindow,
} from '@/domain/calendar';
import type { TargetRange } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { createLinearScale } from './linearScale';

export interface TimelinePoint {
  entry: Entry;
  x: number;
}

export interface TimelineLayout {
  minMgdl: number;
  maxMgdl: number;
  getY: (valueMgdl: number) => number;
  /** Oldest first. */
  readings: TimelinePoint[];
  /** Carbs and insulin. */
  treatments: TimelinePoint[];
  /** Indexes of the readings that are not joined to the next one. */
  gapIndexes: number[];
  hourTicks: { hour: number; x: number }[];
}

interface TimelineOptions {
  window: TimeWindow;
  timeZone: string;
  targetRange: TargetRange;
  width: number;
  height: number;
}

const TICK_HOURS = [0, 6, 12, 18];
const HORIZONTAL_INSET = 8;
const VERTICAL_MARGIN_MGDL = 20;
const MAX_SENSOR_GAP_MS = 30 * MINUTE_MS;
const MAX_METER_GAP_MS = 3 * HOUR_MS;

function isGap(entry: Entry, nextEntry: Entry): boolean {
  const maxGapMs =
    entry.source === 'import' && nextEntry.source === 'import' ? MAX_SENSOR_GAP_MS : MAX_METER_GAP_MS;
  return Date.parse(nextEntry.occurredAt) - Date.parse(entry.occurredAt) > maxGapMs;
}

/** Positions a day of entries on a linear time axis. */
export function calculateTimelineLayout(
  entries: Entry[],
  { window, timeZone, targetRange, width, height }: TimelineOptions,
): TimelineLayout {
  const getX = createLinearScale(
    [window.startMs, window.endMs],
    [HORIZONTAL_INSET, width - HORIZONTAL_INSET],
  );
  const isVisible = ({ timeMs }: { timeMs: number }): boolean =>
    timeMs >= window.startMs && timeMs < window.endMs;

  const points = entries
    .map((entry) => ({ entry, timeMs: Date.parse(entry.occurredAt) }))
    .filter(isVisible)
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({ entry, timeMs }) => ({ entry, x: getX(timeMs) }));
  const readings = points.filter(({ entry }) => entry.type === 'glucose');
  const valuesMgdl = readings.map(({ entry }) => entry.value);
  const minMgdl = Math.min(targetRange.rangeLow, ...valuesMgdl) - VERTICAL_MARGIN_MGDL;
  const maxMgdl = Math.max(targetRange.rangeHigh, ...valuesMgdl) + VERTICAL_MARGIN_MGDL;

  return {
    minMgdl,
    maxMgdl,
    getY: createLinearScale([minMgdl, maxMgdl], [height, 0]),
    readings,
    treatments: points.filter(({ entry }) => entry.type === 'carbs' || entry.type === 'insulin'),
    gapIndexes: readings.flatMap(({ entry }, index) => {
      const nextReading = readings[index + 1];
      return nextReading && isGap(entry, nextReading.entry) ? [index] : [];
    }),
    hourTicks: listLocalDates(getLocalDate(window.endMs, timeZone), 2)
      .flatMap((date) =>
        TICK_HOURS.map((hour) => ({ hour, timeMs: resolveLocalTime(date, hour * 60, timeZone) })),
      )
      .filter(isVisible)
      .map(({ hour, timeMs }) => ({ hour, x: getX(timeMs) })),
  };
}

export function findNearestPoint<Point extends { x: number }>(points: Point[], x: number): Point | undefined {
  return points.reduce<Point | undefined>(
    (nearest, point) => (nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point),
    undefined,
  );
}
