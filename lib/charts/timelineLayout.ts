import {
  getLocalDate,
  HOUR_MS,
  listLocalDates,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  resolveLocalTime,
  type TimeWindow,
} from '@/domain/calendar';
import type { TargetRange } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { TICK_HOURS, type PlotSize } from './plot';
import { createLinearScale } from './linearScale';

interface TimelinePoint {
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

interface TimelineOptions extends PlotSize {
  window: TimeWindow;
  timeZone: string;
  targetRange: TargetRange;
}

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
        TICK_HOURS.map((hour) => ({
          hour,
          timeMs: resolveLocalTime(date, hour * MINUTES_PER_HOUR, timeZone),
        })),
      )
      .filter(isVisible)
      .map(({ hour, timeMs }) => ({ hour, x: getX(timeMs) })),
  };
}
