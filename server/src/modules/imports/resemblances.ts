import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@domain/calendar';
import type { EntryType } from '@domain/entries';
import { RESEMBLANCE_WINDOW_MINUTES } from '@domain/imports';
import type { QueryExecutor } from '../../database/client';
import { addToStatistics, createEntryStatistics } from './entryStatistics';
import type { ParsedEntry } from './parseFile';
import { selectAmounts } from './repository';
import type { Resemblance } from './schemas';

/** The types that people log both in a vendor's app and in Evenday, and whose totals a copy would inflate. */
const RESEMBLANCE_TYPES: EntryType[] = ['insulin', 'carbs'];

/** Entries compared between two turns of the event loop. */
const BATCH_SIZE = 1000;
const RESEMBLANCE_WINDOW_MS = RESEMBLANCE_WINDOW_MINUTES * MINUTE_MS;
const RESEMBLANCE_OFFSETS_MS = Array.from(
  { length: 2 * RESEMBLANCE_WINDOW_MINUTES + 1 },
  (_, index) => index * MINUTE_MS - RESEMBLANCE_WINDOW_MS,
);

export function hasResemblanceType(entry: ParsedEntry): boolean {
  return RESEMBLANCE_TYPES.includes(entry.type);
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
  const fileIds = new Set(fileEntries.map((entry) => entry.id));
  const fileImportKeys = new Set<string | null>(fileEntries.map((entry) => entry.importKey));
  const resemblances: Resemblance[] = [];
  for (const type of RESEMBLANCE_TYPES) {
    const candidates = newEntries.filter((entry) => entry.type === type);
    if (candidates.length === 0) continue;
    const statistics = createEntryStatistics();
    addToStatistics(statistics, candidates);
    const storedRows = await selectAmounts(executor, patientId, type, [
      new Date(statistics.firstTimeMs - RESEMBLANCE_WINDOW_MS),
      new Date(statistics.lastTimeMs + RESEMBLANCE_WINDOW_MS),
    ]);
    const storedKeys = new Set(
      storedRows
        .filter((row) => !fileIds.has(row.id) && !fileImportKeys.has(row.importKey))
        .map((row) => getMinuteKey(row.value, Date.parse(row.occurredAt))),
    );
    const hasStoredMatch = ({ value, occurredAtMs }: ParsedEntry): boolean =>
      RESEMBLANCE_OFFSETS_MS.some((offsetMs) => storedKeys.has(getMinuteKey(value, occurredAtMs + offsetMs)));

    const matches: ParsedEntry[] = [];
    for (let index = 0; index < candidates.length; index += BATCH_SIZE) {
      matches.push(...candidates.slice(index, index + BATCH_SIZE).filter(hasStoredMatch));
      await setImmediate();
    }
    const [firstMatch] = matches;
    if (!firstMatch) continue;
    const example = { value: firstMatch.value, occurredAt: new Date(firstMatch.occurredAtMs) };
    resemblances.push({ type, entryCount: matches.length, example });
  }
  return resemblances;
}
