import { COLLECTION_NAMES, type CollectionName } from '@/domain/sync';
import type { SyncResult } from '@/lib/api/generated';
import type { SqlDatabase, SqliteService, SqlStatement } from '@/lib/device/sqlite';
import type { SyncQueue } from '@/lib/sync/syncQueue';
import { migrateCache } from './cacheMigrations';

interface RecordCache {
  readSyncState: () => Promise<{ cursor: number | null; hasCompletedSync: boolean }>;
  /** Stores a page of changes and its cursor in one transaction. */
  applySyncResult: (result: SyncResult) => Promise<void>;
  /** Runs a query in which the `records` view is the synced history overlaid with `queue`. */
  selectRows: <Row>(statement: SqlStatement, queue: SyncQueue) => Promise<Row[]>;
  close: SqlDatabase['close'];
}

function getDatabaseName(userId: string): string {
  return `records-${userId}.db`;
}

/** Passes all records as one JSON parameter, so that a page costs one native call. */
function buildUpsert(
  table: 'synced_records' | 'queued_records',
  collection: CollectionName,
  records: object[],
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${table}
          SELECT ?, value ->> 'id', value ->> 'type', round(unixepoch(value ->> 'occurredAt', 'subsec') * 1000),
                 value ->> 'value', value ->> 'source', value ->> 'glucoseContext', value ->> 'insulinActionClass',
                 iif(value ->> 'deletedAt' IS NULL, value, NULL)
          FROM json_each(?)`,
    params: [collection, JSON.stringify(records)],
  };
}

function buildCollectionUpdate(collection: CollectionName, changes: { id: string }[]): SqlStatement[] {
  if (changes.length === 0) return [];
  const deletedIds = changes.filter((change) => 'deletedAt' in change).map((change) => change.id);
  return [
    buildUpsert('synced_records', collection, changes),
    {
      sql: 'DELETE FROM synced_records WHERE collection = ? AND id IN (SELECT value FROM json_each(?))',
      params: [collection, JSON.stringify(deletedIds)],
    },
  ];
}

function buildQueueCopy(queue: SyncQueue): SqlStatement[] {
  const upserts = COLLECTION_NAMES.map((collection) => {
    const records = Object.values(queue)
      .filter((change) => change.collection === collection)
      .map((change) => change.record);
    return buildUpsert('queued_records', collection, records);
  });
  return [{ sql: 'DELETE FROM queued_records' }, ...upserts];
}

export async function openRecordCache(sqlite: SqliteService, userId: string): Promise<RecordCache> {
  const database = await sqlite.openDatabase(getDatabaseName(userId));
  await migrateCache(database);
  let copiedQueue: SyncQueue | null = null;

  return {
    async readSyncState() {
      const [row] = await database.selectRows<{ cursor: number | null; has_completed_sync: number }>({
        sql: 'SELECT * FROM sync_state',
      });
      return { cursor: row?.cursor ?? null, hasCompletedSync: row?.has_completed_sync === 1 };
    },
    applySyncResult: (result) =>
      database.runTransaction([
        ...COLLECTION_NAMES.flatMap((collection) => buildCollectionUpdate(collection, result[collection])),
        {
          sql: 'UPDATE sync_state SET cursor = ?, has_completed_sync = has_completed_sync OR ?',
          params: [result.cursor, Number(!result.hasMore)],
        },
      ]),
    async selectRows(statement, queue) {
      if (queue !== copiedQueue) {
        await database.runTransaction(buildQueueCopy(queue));
        copiedQueue = queue;
      }
      return database.selectRows(statement);
    },
    close: database.close,
  };
}

export function deleteRecordCache(sqlite: SqliteService, userId: string): Promise<void> {
  return sqlite.deleteDatabase(getDatabaseName(userId));
}
