import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { MySqlDialect, type MySqlColumn, type MySqlTable } from 'drizzle-orm/mysql-core';
import { COLUMN_CASING, type QueryExecutor } from './client';

/** Writes `rows` with one statement. An omitted column is NULL, because column defaults do not apply. */
export type BulkWrite<Row> = (executor: QueryExecutor, rows: Row[]) => Promise<void>;

const dialect = new MySqlDialect({ casing: COLUMN_CASING });

/** Converts a fragment without parameters to text, so that Drizzle does not render it for every statement. */
function renderFragment(fragment: SQL): SQL {
  return sql.raw(dialect.sqlToQuery(fragment).sql);
}

/**
 * Drizzle's `values()` builds an SQL node for each value, which costs more than MySQL's work on a large batch.
 * Here the rows are one parameter, a nested array that mysql2 escapes and expands to `(…), (…)`.
 */
export function defineBulkInsert<Table extends MySqlTable>(
  table: Table,
  conflictClause = sql.empty(),
): BulkWrite<Table['$inferInsert']> {
  const columnsByKey: Record<string, MySqlColumn> = getTableColumns(table);
  const columnEntries = Object.entries(columnsByKey);
  const prefix = renderFragment(sql`insert into ${table} ${Object.values(columnsByKey)} values`);
  const suffix = renderFragment(conflictClause);

  function convertToDriverRow(row: Record<string, unknown>): unknown[] {
    return columnEntries.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
  }

  return async (executor, rows) => {
    if (rows.length === 0) return;
    await executor.execute(sql`${prefix} ${sql.param(rows.map(convertToDriverRow))} ${suffix}`);
  };
}

/** Like `defineBulkInsert`, but overwrites a row whose key exists, except for `preservedColumns`. */
export function defineBulkUpsert<Table extends MySqlTable>(
  table: Table,
  preservedColumns: MySqlColumn[] = [],
): BulkWrite<Table['$inferInsert']> {
  // VALUES() is the one syntax that MySQL and MariaDB share.
  const assignments = Object.values(getTableColumns(table))
    .filter((column) => !preservedColumns.includes(column))
    .map((column) => sql`${column} = values(${column})`);
  return defineBulkInsert(table, sql`on duplicate key update ${sql.join(assignments, sql`, `)}`);
}
