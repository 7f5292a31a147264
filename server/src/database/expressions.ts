import { and, gte, lt, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyMySqlColumn, MySqlColumn } from 'drizzle-orm/mysql-core';
import type { TimeWindow } from '@domain/calendar';

/** Like `inArray` for a non-empty list. mysql2 expands the array, which is faster than an SQL node per value. */
export function matchAnyValue(column: MySqlColumn, values: string[] | Placeholder): SQL {
  return sql`${column} in (${sql.param(values)})`;
}

/** `column` is an `isoDateTime`. */
export function matchWindow(
  column: AnyMySqlColumn<{ data: string }>,
  { startMs, endMs }: TimeWindow,
): SQL | undefined {
  return and(gte(column, new Date(startMs).toISOString()), lt(column, new Date(endMs).toISOString()));
}

/** Unlike unix_timestamp, this ignores the session's time zone. */
export function selectEpochMicroseconds(utcTime: SQLWrapper): SQL<number> {
  return sql`timestampdiff(microsecond, timestamp '1970-01-01 00:00:00', ${utcTime})`.mapWith(Number);
}

export function selectEpochMs(utcTime: SQLWrapper): SQL<number> {
  return sql`${selectEpochMicroseconds(utcTime)} div 1000`.mapWith(Number);
}
