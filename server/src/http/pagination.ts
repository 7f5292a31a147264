import { and, asc, desc, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The sort key of a row. `id` orders rows with the same `time`. */
export interface PageKey {
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_[\da-fA-F-]{1,36}$/, 'Expected the nextCursor of a previous page')
  .transform((cursor): PageKey => {
    const [timeMs = '', id = ''] = cursor.split('_');
    return { time: new Date(Number(timeMs)), id };
  });

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the clauses of a keyset query. `limit` includes one extra row, by which `createPage` detects a next page. */
export function buildKeyset(
  columns: Record<keyof PageKey, MySqlColumn>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): { condition: SQL | undefined; orderBy: SQL[]; limit: number } {
  const isAfter = direction === 'asc' ? gt : lt;
  const sortBy = direction === 'asc' ? asc : desc;
  return {
    condition:
      cursor &&
      or(
        isAfter(columns.time, cursor.time),
        and(eq(columns.time, cursor.time), isAfter(columns.id, cursor.id)),
      ),
    orderBy: [sortBy(columns.time), sortBy(columns.id)],
    limit: limit + 1,
  };
}

/** Builds the response from the rows of a `buildKeyset` query. */
export function createPage<Item>(
  rows: Item[],
  { limit }: PageQuery,
  getKey: (item: Item) => PageKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const { time, id } = getKey(lastItem);
  return { items, nextCursor: `${time.getTime()}_${id}` };
}
