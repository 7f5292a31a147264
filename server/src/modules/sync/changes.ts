import {
  entryCollection,
  moodLogCollection,
  reminderCollection,
  type Collection,
  type FieldsOf,
} from './collections';
import { changeHeaderSchema, type Entry, type MoodLog, type Reminder } from './recordSchemas';
import type { StoredVersion } from './repository';
import type { SyncRequest, SyncResult } from './schemas';

/** A valid uploaded record. `fields` is null for a deletion. */
export interface Change<Fields> extends StoredVersion {
  baseVersions: Date[];
  fields: Fields | null;
}

interface ParsedChanges<Fields> {
  changes: Change<Fields>[];
  rejectedRecords: SyncResult['rejectedRecords'];
}

export interface Upload {
  entries: ParsedChanges<FieldsOf<Entry>>;
  moodLogs: ParsedChanges<FieldsOf<MoodLog>>;
  reminders: ParsedChanges<FieldsOf<Reminder>>;
}

interface RequestClock {
  now: Date;
  /** Server time minus client time. */
  offsetMs: number;
}

/** Clamps the result to server time, so that client clock skew cannot block later edits. */
function convertToServerTime(clientTime: Date, { now, offsetMs }: RequestClock): Date {
  return new Date(Math.max(0, Math.min(clientTime.getTime() + offsetMs, now.getTime())));
}

/** Validates each record on its own. Of several valid records with one ID, the latest is kept. */
function parseChanges<Fields extends object>(
  collection: Collection<Fields>,
  records: { id: string }[],
  clock: RequestClock,
): ParsedChanges<Fields> {
  const changesById = new Map<string, Change<Fields>>();
  const rejectedRecords: SyncResult['rejectedRecords'] = [];
  for (const record of records) {
    const header = changeHeaderSchema.safeParse(record).data;
    if (!header) {
      rejectedRecords.push({ id: record.id, code: 'invalid_record' });
      continue;
    }
    const { id, updatedAt, deletedAt, baseVersions = [] } = header;
    const fields = deletedAt ? null : collection.parseFields(record, clock.now);
    const duplicate = changesById.get(id);
    if (typeof fields === 'string') {
      rejectedRecords.push({ id, code: fields });
    } else if (!duplicate || updatedAt >= duplicate.clientUpdatedAt) {
      changesById.set(id, {
        id,
        fields,
        baseVersions,
        clientUpdatedAt: updatedAt,
        updatedAt: convertToServerTime(updatedAt, clock),
      });
    }
  }
  return { changes: [...changesById.values()], rejectedRecords };
}

export function parseUpload(request: SyncRequest, now: Date): Upload {
  const clock = { now, offsetMs: now.getTime() - (request.clientTime ?? now).getTime() };
  return {
    entries: parseChanges(entryCollection, request.entries, clock),
    moodLogs: parseChanges(moodLogCollection, request.moodLogs, clock),
    reminders: parseChanges(reminderCollection, request.reminders, clock),
  };
}
