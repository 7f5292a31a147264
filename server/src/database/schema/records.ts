import {
  bigint,
  boolean,
  char,
  decimal,
  index,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
  varbinary,
  varchar,
} from 'drizzle-orm/mysql-core';
import {
  ENTRY_SOURCES,
  ENTRY_TYPES,
  ENTRY_UNITS,
  GLUCOSE_CONTEXTS,
  INSULIN_ACTION_CLASSES,
  MAX_ENTRY_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@domain/entries';
import type { MoodScore } from '@domain/moods';
import { MAX_REMINDER_LABEL_LENGTH, REMINDER_TYPES } from '@domain/reminders';
import { COLLECTION_NAMES } from '@domain/sync';
import { defineJsonText, isoDateTime, uuid } from '../columns';
import { users } from './users';

const stringList = defineJsonText<string[]>();
const numberList = defineJsonText<number[]>();

const recordKeyColumns = {
  patientId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

const versionColumns = {
  ...recordKeyColumns,
  /** Unique per patient across all synced tables; the sync cursor counts in these. */
  revision: bigint({ mode: 'number', unsigned: true }).notNull(),
  /** In server time. */
  updatedAt: isoDateTime().notNull(),
  /** `updatedAt` as the client sent it, before clock correction. Identifies the version in a retry. */
  clientUpdatedAt: isoDateTime().notNull(),
};

export const entryColumns = {
  ...versionColumns,
  type: mysqlEnum(ENTRY_TYPES).notNull(),
  value: decimal({ precision: 6, scale: 2, mode: 'number' }).notNull(),
  unit: mysqlEnum(ENTRY_UNITS).notNull(),
  occurredAt: isoDateTime().notNull(),
  source: mysqlEnum(ENTRY_SOURCES).notNull(),
  note: varchar({ length: MAX_NOTE_LENGTH }),
  glucoseContext: mysqlEnum(GLUCOSE_CONTEXTS),
  insulinName: varchar({ length: MAX_ENTRY_NAME_LENGTH }),
  rxcui: varchar({ length: 10 }),
  insulinActionClass: mysqlEnum(INSULIN_ACTION_CLASSES),
  activityKind: varchar({ length: MAX_ENTRY_NAME_LENGTH }),
  medicationName: varchar({ length: MAX_ENTRY_NAME_LENGTH }),
  /** Has no foreign key or index: only an undo reads it, and either would slow every insert. */
  importId: uuid(),
  /** Identifies the imported value in later files. It contains that value, so a tombstone has no such column. */
  importKey: varbinary({ length: 48 }),
  createdAt: isoDateTime().notNull(),
};

export const entries = mysqlTable('entries', entryColumns, (table) => [
  primaryKey({ columns: [table.patientId, table.id] }),
  index('entries_revision').on(table.patientId, table.revision),
  index('entries_import_key').on(table.patientId, table.importKey),
  // Covers the columns that the report reads.
  index('entries_report').on(
    table.patientId,
    table.type,
    table.occurredAt,
    table.value,
    table.glucoseContext,
    table.insulinActionClass,
  ),
]);

export const moodLogs = mysqlTable(
  'mood_logs',
  {
    ...versionColumns,
    score: tinyint().$type<MoodScore>().notNull(),
    tags: stringList().notNull(),
    note: varchar({ length: MAX_NOTE_LENGTH }),
    occurredAt: isoDateTime().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.patientId, table.id] }),
    index('mood_logs_revision').on(table.patientId, table.revision),
    index('mood_logs_report').on(table.patientId, table.occurredAt, table.score),
  ],
);

export const reminders = mysqlTable(
  'reminders',
  {
    ...versionColumns,
    type: mysqlEnum(REMINDER_TYPES).notNull(),
    label: varchar({ length: MAX_REMINDER_LABEL_LENGTH }).notNull(),
    time: char({ length: 5 }).notNull(),
    weekdays: numberList().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.patientId, table.id] })],
);

/** A deleted record moves here, so its health values are gone and no other query has to filter it out. */
export const tombstones = mysqlTable(
  'tombstones',
  { ...versionColumns, collection: mysqlEnum(COLLECTION_NAMES).notNull() },
  (table) => [
    primaryKey({ columns: [table.patientId, table.collection, table.id] }),
    index('tombstones_revision').on(table.patientId, table.revision),
  ],
);

/** Versions that lost against another one. A client that sends one again is retrying a lost response. */
export const supersededVersions = mysqlTable(
  'superseded_versions',
  { ...recordKeyColumns, clientUpdatedAt: isoDateTime().notNull() },
  (table) => [primaryKey({ columns: [table.patientId, table.id, table.clientUpdatedAt] })],
);
