import type { SqlDatabase } from '@/lib/device/sqlite';

// `json` holds the whole record. The other columns copy the fields that queries filter or aggregate by.
const VERSION_1_RECORD_COLUMNS = `
  collection TEXT NOT NULL, id TEXT NOT NULL, type TEXT, occurred_at INTEGER, value REAL,
  source TEXT, glucose_context TEXT, insulin_action_class TEXT, json TEXT,
  PRIMARY KEY (collection, id)`;

/** Entry n upgrades `user_version` n to n + 1. Append new migrations; never edit a released one. */
const CACHE_MIGRATIONS: string[][] = [
  [
    `CREATE TABLE synced_records (${VERSION_1_RECORD_COLUMNS})`,
    'CREATE INDEX synced_records_time ON synced_records (collection, occurred_at)',
    'CREATE INDEX synced_records_type ON synced_records (collection, type, occurred_at)',
    // A copy of the AsyncStorage queue, in which a queued deletion has no json.
    `CREATE TABLE queued_records (${VERSION_1_RECORD_COLUMNS})`,
    `CREATE VIEW records AS
       SELECT * FROM synced_records WHERE id NOT IN (SELECT id FROM queued_records)
       UNION ALL
       SELECT * FROM queued_records WHERE json IS NOT NULL`,
    'CREATE TABLE sync_state (cursor INTEGER, has_completed_sync INTEGER NOT NULL)',
    'INSERT INTO sync_state VALUES (NULL, 0)',
  ],
];

export async function migrateCache(database: SqlDatabase): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const statements = CACHE_MIGRATIONS.slice(row?.user_version).flat();
  if (statements.length === 0) return;
  await database.runTransaction(
    [...statements, `PRAGMA user_version = ${CACHE_MIGRATIONS.length}`].map((sql) => ({ sql })),
  );
}
