import { hash } from 'node:crypto';
import type { EntryType } from '@domain/entries';

type EntryIdGenerator = (type: EntryType, wallClockMs: number, value: number) => string;

/**
 * Returns a function that derives a version 8 UUID from a value's type, time, amount and occurrence index
 * among equal values, so that an overlapping file yields the same IDs. The time is the one written in the
 * file, which keeps IDs independent of the time zone. It also leads the ID, so inserts append to the index.
 */
export function createEntryIdGenerator(): EntryIdGenerator {
  const occurrenceCounts = new Map<string, number>();

  return (type, wallClockMs, value) => {
    const key = [type, wallClockMs, value].join(':');
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);

    const time = wallClockMs.toString(16).padStart(12, '0');
    const digest = hash('sha256', `${key}:${occurrenceIndex}`);
    return [
      time.slice(0, 8),
      time.slice(8),
      `8${digest.slice(0, 3)}`,
      `8${digest.slice(3, 6)}`,
      digest.slice(6, 18),
    ].join('-');
  };
}
