import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement } from '@/lib/device/sqlite';

function selectRows(database: Database, { sql, params }: SqlStatement): unknown[] {
  const statement = database.prepare(sql, params);
  const rows: unknown[] = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const { sql, params } of statements) database.run(sql, params);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** Adapts SQLite compiled to WebAssembly, which the preview and the tests use in place of expo-sqlite. */
export function adaptSqlJsDatabase(database: Database, onCommit?: () => void): SqlDatabase {
  return {
    selectRows: <Row>(statement: SqlStatement) =>
      Promise.resolve().then(() => selectRows(database, statement) as Row[]),
    runTransaction: (statements) =>
      Promise.resolve()
        .then(() => runTransaction(database, statements))
        .then(onCommit),
    close: () => Promise.resolve(),
  };
}
