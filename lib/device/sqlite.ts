import { Mutex } from 'async-mutex';
import { Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

export interface SqlStatement {
  sql: string;
  params?: (string | number | null)[];
}

export interface SqlDatabase {
  selectRows: <Row>(statement: SqlStatement) => Promise<Row[]>;
  runTransaction: (statements: SqlStatement[]) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqliteService {
  openDatabase: (name: string) => Promise<SqlDatabase>;
  /** The database must exist and be closed. */
  deleteDatabase: (name: string) => Promise<void>;
}

/** iCloud backs up expo-sqlite's default directory but not the cache directory. Android backups are disabled. */
function getDatabaseDirectory(): string | undefined {
  return Platform.OS === 'ios' ? Paths.cache.uri : undefined;
}

export const sqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name, undefined, getDatabaseDirectory());
    // withTransactionAsync does not isolate concurrent calls on one connection.
    const mutex = new Mutex();
    return {
      selectRows: ({ sql, params = [] }) => mutex.runExclusive(() => database.getAllAsync(sql, params)),
      runTransaction: (statements) =>
        mutex.runExclusive(() =>
          database.withTransactionAsync(async () => {
            for (const { sql, params = [] } of statements) await database.runAsync(sql, params);
          }),
        ),
      close: () => mutex.runExclusive(() => database.closeAsync()),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name, getDatabaseDirectory()),
};
