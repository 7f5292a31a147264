import { index, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import type { EntryType } from '@domain/entries';
import { IMPORT_FORMATS, MAX_IMPORT_FILE_NAME_LENGTH } from '@domain/imports';
import { defineJsonText, utcDateTime, uuid } from '../columns';
import { users } from './users';

const countsByEntryType = defineJsonText<Record<EntryType, number>>();

export const imports = mysqlTable(
  'imports',
  {
    id: uuid().primaryKey(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fileName: varchar({ length: MAX_IMPORT_FILE_NAME_LENGTH }).notNull(),
    format: mysqlEnum(IMPORT_FORMATS).notNull(),
    timezone: varchar({ length: 64 }).notNull(),
    entryCounts: countsByEntryType().notNull(),
    firstOccurredAt: utcDateTime().notNull(),
    lastOccurredAt: utcDateTime().notNull(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [index('imports_history').on(table.patientId, table.createdAt)],
);
