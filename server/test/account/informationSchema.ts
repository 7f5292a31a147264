import type { RowDataPacket } from 'mysql2/promise';
import { z } from 'zod';
import { database } from '../support/testServer';

const columnListSchema = z.array(z.object({ tableName: z.string(), columnName: z.string() }));

type Column = z.output<typeof columnListSchema>[number];

async function queryColumns(source: string, condition: string): Promise<Column[]> {
  const [rows] = await database.$client.query(
    `select table_name as tableName, column_name as columnName
     from information_schema.tables join information_schema.${source} using (table_schema, table_name)
     where table_schema = database() and table_type = 'BASE TABLE' and ${condition}`,
  );
  return columnListSchema.parse(rows);
}

function listTextColumns(): Promise<Column[]> {
  return queryColumns('columns', "data_type regexp 'char|text|binary|blob|json'");
}

function getQualifiedName({ tableName, columnName }: Column): string {
  return `${tableName}.${columnName}`;
}

export async function listTableNames(): Promise<string[]> {
  const columns = await queryColumns('columns', 'ordinal_position = 1');
  return columns.map(({ tableName }) => tableName);
}

/** Lists, as `table.column`, the foreign keys to `users` and the columns named like a user ID or an address. */
export async function listUserColumns(): Promise<string[]> {
  const foreignKeys = await queryColumns('key_column_usage', "referenced_table_name = 'users'");
  const namedColumns = (await listTextColumns()).filter(({ columnName }) =>
    /(email|(user|patient|clinician)_id)$/.test(columnName),
  );
  return [...new Set([...foreignKeys, ...namedColumns].map(getQualifiedName))];
}

/** Searches every text column of every table for the user's ID and e-mail address. */
export async function findColumnsContaining({ id, email }: { id: string; email: string }): Promise<string[]> {
  const matchingColumns: string[] = [];
  for (const column of await listTextColumns()) {
    const [rows] = await database.$client.query<RowDataPacket[]>(
      'select 1 from ?? where instr(??, ?) or instr(??, ?) limit 1',
      [column.tableName, column.columnName, id, column.columnName, email],
    );
    if (rows.length > 0) matchingColumns.push(getQualifiedName(column));
  }
  return matchingColumns;
}
