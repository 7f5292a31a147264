import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@domain/calendar';
import type { EntryType } from '@domain/entries';
import { getGlucoseAlertLevel } from '@domain/glucose';
import { RESEMBLANCE_WINDOW_MINUTES } from '@domain/imports';
import type { QueryExecutor } from '../../database/client';
import type { ParsedEntry } from './parseFile';
import { selectAmounts, splitIntoBatches } from './repository';
import type { EntryCounts, ImportResult, Resemblance } from './schemas';

/** The types that people log both in a vendor's app and in Evenday, and whose totals a copy would inflate. */
const RESEMBLANCE_TYPES: EntryType[] = ['insulin', 'carbs'];

const RESEMBLANCE_WINDOW_MS = RESEMBLANCE_WINDOW_MINUTES * MINUTE_MS;
const RESEMBLANCE_OFFSETS_MS = Array.from(
  { length: 2 * RESEMBLANCE_WINDOW_MINUTES + 1 },
  (_, index) => index * MINUTE_MS - RESEMBLANCE_WINDOW_MS,
);

export function countEntries(entries: ParsedEntry[]): Pick<ImportResult, 'entryCounts' | 'alertCounts'> {
  const entryCounts: EntryCounts = { glucose: 0, carbs: 0, insulin: 0, activity: 0, medication: 0, a1c: 0 };
  const alertCounts = { low: 0, high: 0 };
  for (const { type, value } of entries) {
    entryCounts[type] += 1;
    const alertLevel = type === 'glucose' ? getGlucoseAlertLevel(value) : null;
    if (alertLevel) alertCounts[alertLevel] += 1;
  }
  return { entryCounts, alertCounts };
}

export function getTimeSpan(entries: ParsedEntry[]): { firstOccurredAt: Date; lastOccurredAt: Date } | null {
  if (entries.length === 0) return null;
  let firstMs = Infinity;
  let lastMs = -Infinity;
  for (const { occurredAtMs } of entries) {
    firstMs = Math.min(firstMs, occurredAtMs);
    lastMs = Math.max(lastMs, occurredAtMs);
  }
  return { firstOccurredAt: new Date(firstMs), lastOccurredAt: new Date(lastMs) };
}

function getMinuteKey(value: number, timeMs: number): string {
  return `${value}@${Math.floor(timeMs / MINUTE_MS)}`;
}

/** Finds the new doses and carbs that are close to a stored one of equal value that is not in the file. */
export async function findResemblances(
  executor: QueryExecutor,
  patientId: string,
  fileEntries: ParsedEntry[],
  newEntries: ParsedEntry[],
): Promise<Resemblance[]> {
  const resemblances: Resemblance[] = [];
  for (const type of RESEMBLANCE_TYPES) {
    const candidates = newEntries.filter((entry) => entry.type === type);
    const timeSpan = getTimeSpan(candidates);
    if (!timeSpan) continue;
    const storedRows = await selectAmounts(executor, patientId, type, [
      new Date(timeSpan.firstOccurredAt.getTime() - RESEMBLANCE_WINDOW_MS),
      new Date(timeSpan.lastOccurredAt.getTime() + RESEMBLANCE_WINDOW_MS),
    ]);
    const fileIds = new Set(fileEntries.filter((entry) => entry.type === type).map((entry) => entry.id));
    const storedKeys = new Set(
      storedRows
        .filter((row) => !fileIds.has(row.id))
        .map((row) => getMinuteKey(row.value, row.occurredAt.getTime())),
    );
    const hasStoredMatch = ({ value, occurredAtMs }: ParsedEntry): boolean =>
      RESEMBLANCE_OFFSETS_MS.some((offsetMs) => storedKeys.has(getMinuteKey(value, occurredAtMs + offsetMs)));

    const matches: ParsedEntry[] = [];
    for (const batch of splitIntoBatches(candidates)) {
      matches.push(...batch.filter(hasStoredMatch));
      await setImmediate();
    }
    const [firstMatch] = matches;
    if (!firstMatch) continue;
    const example = { value: firstMatch.value, occurredAt: new Date(firstMatch.occurredAtMs) };
    resemblances.push({ type, entryCount: matches.length, example });
  }
  return resemblances;
}
