import type { TimeWindow } from '@/domain/calendar';
import type { CollectionName } from '@/domain/sync';
import type { RecordStore } from './recordStore';
import type { RecordTypes } from './syncQueue';

/** The first key element of every query that reads the record store. */
export const RECORDS_QUERY_KEY = 'records';

export interface RecordFilter extends Partial<TimeWindow> {
  id?: string;
  type?: string;
  limit?: number;
}

const NO_LIMIT = -1;

/** Returns the matching records, pending ones included, newest first. */
export async function listRecords<Name extends CollectionName>(
  recordStore: RecordStore,
  collection: Name,
  filter: RecordFilter = {},
): Promise<RecordTypes[Name][]> {
  const conditions = Object.entries({
    'collection = ?': collection,
    'id = ?': filter.id,
    // Without this hint, a query with both time bounds uses the time index and visits every sensor reading.
    'unlikely(type = ?)': filter.type,
    'occurred_at >= ?': filter.startMs,
    'occurred_at < ?': filter.endMs,
  }).flatMap(([clause, value]) => (value === undefined ? [] : [{ clause, value }]));

  // SQLite orders a UNION ALL view by its index only when the ordering column is selected.
  const rows = await recordStore.selectRows<{ json: string }>({
    sql: `SELECT json, occurred_at FROM records WHERE ${conditions.map(({ clause }) => clause).join(' AND ')}
          ORDER BY occurred_at DESC LIMIT ?`,
    params: [...conditions.map(({ value }) => value), filter.limit ?? NO_LIMIT],
  });
  return rows.map(({ json }) => JSON.parse(json) as RecordTypes[Name]);
}

export async function findLatestRecord<Name extends CollectionName>(
  recordStore: RecordStore,
  collection: Name,
  filter: RecordFilter,
): Promise<RecordTypes[Name] | null> {
  const [record] = await listRecords(recordStore, collection, { ...filter, limit: 1 });
  return record ?? null;
}
