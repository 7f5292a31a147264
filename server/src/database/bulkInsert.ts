import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { QueryExecutor } from './client';

type Row = Record<string, unknown>;

/**
 * Drizzle's `values()` builds an SQL node for each value, which costs more than MySQL's work on a large batch.
 * Here the rows are one parameter, a nested array that mysql2 escapes and expands to `(…), (…)`.
 */
function buildInsertStatement(table: MySqlTable, rows: Row[]): SQL {
  const columnsByKey: Record<string, MySqlColumn> = getTableColumns(table);
  const columnEntries = Object.entries(columnsByKey);
  const driverRows = rows.map((row) =>
    columnEntries.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  return sql`insert into ${table} ${Object.values(columnsByKey)} values ${sql.param(driverRows)}`;
}

/** Inserts `rows` with one statement. Column defaults do not apply, so each row has every column. */
export async function bulkInsertRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length > 0) await executor.execute(buildInsertStatement(table, rows));
}

/** Like `bulkInsertRows`, but overwrites a row whose key exists, except for `preservedColumns`. */
export async function bulkUpsertRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  rows: Table['$inferSelect'][],
  preservedColumns: MySqlColumn[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  // VALUES() is the one syntax that MySQL and MariaDB share.
  const assignments = Object.values(getTableColumns(table))
    .filter((column) => !preservedColumns.includes(column))
    .map((column) => sql`${column} = values(${column})`);
  await executor.execute(
    sql`${buildInsertStatement(table, rows)} on duplicate key update ${sql.join(assignments, sql`, `)}`,
  );
}
