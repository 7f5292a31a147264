import { z } from 'zod';
import {
  EARLIEST_RECORD_TIME_MS,
  normalizeEntryValue,
  SERVER_FUTURE_TOLERANCE_MS,
  UNITS_BY_ENTRY_TYPE,
} from '@domain/entries';
import { hasImportedActionClass, identifyInsulin } from '@domain/insulins';
import type { CollectionName } from '@domain/sync';
import { defineBulkInsert, defineBulkUpsert, type BulkWrite } from '../../database/bulkInsert';
import type { QueryExecutor } from '../../database/client';
import { entries, moodLogs, reminders } from '../../database/schema/records';
import {
  entryFieldsSchema,
  moodLogFieldsSchema,
  reminderFieldsSchema,
  type Entry,
  type MoodLog,
  type Reminder,
  type Tombstone,
} from './recordSchemas';
import { matchRevisionRange, type RevisionRange, type SyncedTable, type VersionColumns } from './repository';
import type { RequestClock } from './requestClock';
import type { RejectionCode } from './schemas';

type FieldsOf<SyncedRecord> = Omit<SyncedRecord, 'id' | 'updatedAt'>;

export interface FieldsByCollection {
  entries: FieldsOf<Entry>;
  moodLogs: FieldsOf<MoodLog>;
  reminders: FieldsOf<Reminder>;
}

export type Row<Name extends CollectionName> = FieldsByCollection[Name] & VersionColumns;
export type RecordList<Name extends CollectionName> = (Row<Name> | Tombstone)[];
export type RecordsByCollection = { [Name in CollectionName]: RecordList<Name> };

/** What differs between the record kinds that `POST /sync` carries. */
export interface Collection<Name extends CollectionName> {
  name: Name;
  table: SyncedTable;
  parseFields: (record: unknown, clock: RequestClock) => FieldsByCollection[Name] | RejectionCode;
  insertRows: BulkWrite<Row<Name>>;
  upsertRows: BulkWrite<Row<Name>>;
  selectRows: (executor: QueryExecutor, range: RevisionRange) => Promise<Row<Name>[]>;
}

export function createTombstone({ id, updatedAt }: VersionColumns): Tombstone {
  return { id, updatedAt, deletedAt: updatedAt };
}

export function isPlausibleTime(timeMs: number, nowMs: number): boolean {
  return timeMs >= EARLIEST_RECORD_TIME_MS && timeMs <= nowMs + SERVER_FUTURE_TOLERANCE_MS;
}

const compiledEntryFieldsSchema = z.compile(entryFieldsSchema);

const entryCollection: Collection<'entries'> = {
  name: 'entries',
  table: entries,
  parseFields(record, { nowMs, nowTimestamp }) {
    const fields = compiledEntryFieldsSchema.safeParse(record).data;
    if (!fields || !UNITS_BY_ENTRY_TYPE[fields.type].includes(fields.unit)) return 'invalid_record';
    if (fields.type === 'medication' && !fields.medicationName) return 'invalid_record';
    const value = normalizeEntryValue(fields.value, fields.unit);
    if (value === null) return 'value_out_of_range';
    if (!isPlausibleTime(Date.parse(fields.occurredAt), nowMs)) return 'time_out_of_range';

    const entry = Object.assign(fields, { value, createdAt: fields.createdAt ?? nowTimestamp });
    if (entry.type !== 'insulin') return Object.assign(entry, { insulinActionClass: null });
    if (entry.insulinActionClass && hasImportedActionClass(entry)) return entry;
    return Object.assign(entry, identifyInsulin(entry.insulinName, entry.rxcui));
  },
  insertRows: defineBulkInsert(entries),
  // An edited entry stays part of its import.
  upsertRows: defineBulkUpsert(entries, [entries.importId, entries.importKey]),
  selectRows: (executor, range) =>
    executor
      .select()
      .from(entries, { forceIndex: 'entries_revision' })
      .where(matchRevisionRange(entries, range)),
};

const moodLogCollection: Collection<'moodLogs'> = {
  name: 'moodLogs',
  table: moodLogs,
  parseFields(record, { nowMs }) {
    const fields = moodLogFieldsSchema.safeParse(record).data;
    if (!fields) return 'invalid_record';
    return isPlausibleTime(Date.parse(fields.occurredAt), nowMs) ? fields : 'time_out_of_range';
  },
  insertRows: defineBulkInsert(moodLogs),
  upsertRows: defineBulkUpsert(moodLogs),
  selectRows: (executor, range) =>
    executor.select().from(moodLogs).where(matchRevisionRange(moodLogs, range)),
};

const reminderCollection: Collection<'reminders'> = {
  name: 'reminders',
  table: reminders,
  parseFields: (record) => reminderFieldsSchema.safeParse(record).data ?? 'invalid_record',
  insertRows: defineBulkInsert(reminders),
  upsertRows: defineBulkUpsert(reminders),
  selectRows: (executor, range) =>
    executor.select().from(reminders).where(matchRevisionRange(reminders, range)),
};

export const COLLECTIONS: { [Name in CollectionName]: Collection<Name> } = {
  entries: entryCollection,
  moodLogs: moodLogCollection,
  reminders: reminderCollection,
};

export function getCollection<Name extends CollectionName>(name: Name): Collection<Name> {
  return COLLECTIONS[name];
}
