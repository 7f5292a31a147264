import { HOUR_MS, resolveWallClockTime } from '@domain/calendar';
import type { RowContent } from './formats/types';
import type { FileTimestamp } from './timestamps';

type TimeResolver = (timestamp: FileTimestamp, sensor: RowContent['sensor']) => number;

/**
 * Returns a function that converts a file's timestamps, in row order, to epoch milliseconds.
 * In a repeated daylight-saving hour, a sensor reading takes the instant that agrees with the transmitter's
 * clock or, without one, the first instant after the previous reading. Other rows take the first instant.
 */
export function createTimeResolver(timeZone: string): TimeResolver {
  let previousReadingMs = -Infinity;
  let transmitterStartMs = -Infinity;

  return ({ wallClockMs, utcOffsetMs }, sensor) => {
    if (utcOffsetMs !== null) return wallClockMs - utcOffsetMs;
    const firstInstantMs = resolveWallClockTime(wallClockMs, timeZone);
    if (!sensor) return firstInstantMs;

    const isLaterInstant =
      sensor.uptimeMs === null
        ? previousReadingMs >= firstInstantMs
        : transmitterStartMs + sensor.uptimeMs > firstInstantMs + HOUR_MS / 2;
    const timeMs = isLaterInstant ? resolveWallClockTime(wallClockMs, timeZone, 'last') : firstInstantMs;
    // Rows sorted by local time alternate between the two instants, so an equal time restarts the sequence.
    if (previousReadingMs !== firstInstantMs) previousReadingMs = timeMs;
    if (sensor.uptimeMs !== null) transmitterStartMs = timeMs - sensor.uptimeMs;
    return timeMs;
  };
}
