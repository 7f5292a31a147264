import { randomUUID } from 'node:crypto';
import type { EntryType } from '@domain/entries';

type ImportKeyGenerator = (type: EntryType, wallClockMs: number, value: number) => string;

const ID_COUNTER_DIGIT_COUNT = 6;

/**
 * Returns a function that identifies a value by its time, type, amount and occurrence index among equal values,
 * so that an overlapping file yields the same keys. The time is the one written in the file, which keeps the
 * keys independent of the time zone.
 */
export function createImportKeyGenerator(): ImportKeyGenerator {
  const occurrenceCounts = new Map<string, number>();
  return (type, wallClockMs, value) => {
    const key = [wallClockMs, type, value].join(':');
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return `${key}:${occurrenceIndex}`;
  };
}

/**
 * Returns a function that yields UUIDs with one random prefix and a counter, so that inserts append to the index.
 * An ID must not depend on the entry's content, because a tombstone keeps it.
 */
export function createEntryIdGenerator(): () => string {
  const prefix = randomUUID().slice(0, -ID_COUNTER_DIGIT_COUNT);
  let idCount = 0;
  return () => prefix + (idCount += 1).toString(16).padStart(ID_COUNTER_DIGIT_COUNT, '0');
}
