import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { MySqlDialect, type MySqlColumn, type MySqlTable } from 'drizzle-orm/mysql-core';
import { COLUMN_CASING, type QueryExecutor } from './client';

/** Writes `rows` with one statement. An omitted value is NULL, so the table must have no column defaults. */
export type BulkWrite<Row> = (executor: QueryExecutor, rows: Row[]) => Promise<void>;

const dialect = new MySqlDialect({ casing: COLUMN_CASING });

/** Converts a fragment without parameters to text, so that Drizzle does not render it for every statement. */
function renderFragment(fragment: SQL): SQL {
  return sql.raw(dialect.sqlToQuery(fragment).sql);
}

function convertToDriverValue(column: MySqlColumn, value: unknown): unknown {
  return value === undefined || value === null ? null : column.mapToDriverValue(value);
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
  const suffix = renderFragment(conflictClause);

  return async (executor, rows: Record<string, unknown>[]) => {
    if (rows.length === 0) return;
    // Parsing the NULLs of the columns that no row uses would take a seventh of MySQL's time.
    const usedColumns = Object.entries(columnsByKey).filter(([key]) =>
      rows.some((row) => (row[key] ?? null) !== null),
    );
    const columns = usedColumns.map(([, column]) => column);
    const values = rows.map((row) =>
      usedColumns.map(([key, column]) => convertToDriverValue(column, row[key])),
    );
    await executor.execute(sql`insert into ${table} ${columns} values ${sql.param(values)} ${suffix}`);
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
