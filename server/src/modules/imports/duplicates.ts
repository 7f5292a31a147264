import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/client';
import { matchAnyValue } from '../../database/expressions';
import { entries } from '../../database/schema/records';
import type { ParsedEntry } from './parseFile';

type DuplicateFilter = (batch: ParsedEntry[]) => Promise<ParsedEntry[]>;

// For useIndex. With forceIndex, MySQL would ignore eq_range_index_dive_limit and scan the whole index.
const INDEX_NAMES = { id: 'PRIMARY', importKey: 'entries_import_key' };

/**
 * Returns a function that takes the batches of one file in order, and returns the new entries of each.
 * An entry is a duplicate when its import key or ID is stored, or when an earlier row has its ID.
 */
export function createDuplicateFilter(executor: QueryExecutor, patientId: string): DuplicateFilter {
  const earlierIds = new Set<string>();

  async function selectStoredValues(
    field: 'id' | 'importKey',
    batch: ParsedEntry[],
  ): Promise<Set<string | null>> {
    const values = batch.flatMap((entry) => entry[field] ?? []);
    if (values.length === 0) return new Set();
    const rows = await executor
      .select({ value: entries[field] })
      .from(entries, { useIndex: INDEX_NAMES[field] })
      .where(and(eq(entries.patientId, patientId), matchAnyValue(entries[field], values)));
    return new Set(rows.map((row) => row.value));
  }

  return async (batch) => {
    const storedKeys = await selectStoredValues('importKey', batch);
    const storedIds = await selectStoredValues('id', batch);
    const newEntries: ParsedEntry[] = [];
    for (const entry of batch) {
      const hasKnownId = entry.id !== undefined && (storedIds.has(entry.id) || earlierIds.has(entry.id));
      if (!hasKnownId && !storedKeys.has(entry.importKey)) newEntries.push(entry);
      if (entry.id !== undefined) earlierIds.add(entry.id);
    }
    return newEntries;
  };
}
