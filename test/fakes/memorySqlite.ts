import type { Database, SqlJsStatic } from 'sql.js';
import { adaptSqlJsDatabase } from '@/dev/fakes/sqlJsDatabase';
import type { SqliteService } from '@/lib/device/sqlite';

/** A database keeps its content when it is closed and opened again, as a file would. */
export function createMemorySqlite(sqlJs: SqlJsStatic): SqliteService & { databases: Map<string, Database> } {
  const databases = new Map<string, Database>();
  return {
    databases,
    openDatabase(name) {
      const database = databases.get(name) ?? new sqlJs.Database();
      databases.set(name, database);
      return Promise.resolve(adaptSqlJsDatabase(database));
    },
    deleteDatabase: (name) => Promise.resolve(void databases.delete(name)),
  };
}
