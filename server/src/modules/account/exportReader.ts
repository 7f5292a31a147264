import { and, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { Database } from '../../database/client';

export const EXPORT_BATCH_SIZE = 1000;

type Expression = MySqlColumn | SQL;

/** The query for one array in the export document. */
export interface ExportSection {
  table: MySqlTable;
  condition: SQL;
  /** Unique among the rows that match `condition`. */
  sortKey: Expression[];
  omittedColumns: MySqlColumn[];
  extraFields?: Record<string, SQL>;
}

function getExportedFields({
  table,
  omittedColumns,
  extraFields,
}: ExportSection): Record<string, Expression> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !omittedColumns.includes(column),
  );
  return { ...Object.fromEntries(columns), ...extraFields };
}

/** Expands `(a, b) > (x, y)`, because MySQL uses no index range for a row comparison. */
function matchKeysAfter(
  [expression, ...otherExpressions]: Expression[],
  [value, ...otherValues]: unknown[],
): SQL | undefined {
  if (!expression) return undefined;
  const tieBreaker = matchKeysAfter(otherExpressions, otherValues);
  return or(gt(sql`${expression}`, value), tieBreaker && and(eq(sql`${expression}`, value), tieBreaker));
}

/** Runs one query per batch instead of a streaming query, so that a slow download holds no connection. */
export async function* readSectionBatches(
  database: Database,
  section: ExportSection,
): AsyncGenerator<object[]> {
  const { table, condition, sortKey } = section;
  let cursorCondition: SQL | undefined;
  do {
    const rows = await database
      .select({ item: getExportedFields(section), key: Object.fromEntries(sortKey.entries()) })
      .from(table)
      .where(and(condition, cursorCondition))
      .orderBy(...sortKey)
      .limit(EXPORT_BATCH_SIZE);
    if (rows.length > 0) yield rows.map(({ item }) => item);
    const lastKey = rows[EXPORT_BATCH_SIZE - 1]?.key;
    cursorCondition = lastKey && matchKeysAfter(sortKey, Object.values(lastKey));
  } while (cursorCondition);
}
