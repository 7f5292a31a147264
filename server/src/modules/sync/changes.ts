import { z } from 'zod';
import { calculateSum } from '@domain/numbers';
import { COLLECTION_NAMES, type CollectionName } from '@domain/sync';
import { COLLECTIONS, type Collection, type FieldsByCollection } from './collections';
import { changeHeaderSchema } from './recordSchemas';
import type { StoredVersion } from './repository';
import { convertToServerTime, createRequestClock, type RequestClock } from './requestClock';
import type { SyncRequest, SyncResult } from './schemas';

/** A valid uploaded record. `fields` is null for a deletion. */
export interface Change<Fields> extends StoredVersion {
  baseVersions: string[];
  fields: Fields | null;
}

export interface Upload {
  patientId: string;
  changes: { [Name in CollectionName]: Change<FieldsByCollection[Name]>[] };
}

type RejectedRecords = SyncResult['rejectedRecords'];

const compiledHeaderSchema = z.compile(changeHeaderSchema);

/** Validates each record on its own. Of several valid records with one ID, the latest is kept. */
function parseChanges<Name extends CollectionName>(
  collection: Collection<Name>,
  records: { id: string }[],
  clock: RequestClock,
): { changes: Change<FieldsByCollection[Name]>[]; rejectedRecords: RejectedRecords } {
  const changesById = new Map<string, Change<FieldsByCollection[Name]>>();
  const rejectedRecords: RejectedRecords = [];
  for (const record of records) {
    const header = compiledHeaderSchema.safeParse(record).data;
    if (!header) {
      rejectedRecords.push({ id: record.id, code: 'invalid_record' });
      continue;
    }
    const { id, updatedAt, deletedAt, baseVersions = [] } = header;
    const fields = deletedAt ? null : collection.parseFields(record, clock);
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

export function parseUpload(
  patientId: string,
  request: SyncRequest,
  now: Date,
): { upload: Upload; rejectedRecords: RejectedRecords } {
  const clock = createRequestClock(now, request.clientTime);
  const entries = parseChanges(COLLECTIONS.entries, request.entries, clock);
  const moodLogs = parseChanges(COLLECTIONS.moodLogs, request.moodLogs, clock);
  const reminders = parseChanges(COLLECTIONS.reminders, request.reminders, clock);
  const changes = { entries: entries.changes, moodLogs: moodLogs.changes, reminders: reminders.changes };
  return {
    upload: { patientId, changes },
    rejectedRecords: [...entries.rejectedRecords, ...moodLogs.rejectedRecords, ...reminders.rejectedRecords],
  };
}

export function countChanges({ changes }: Upload): number {
  return calculateSum(COLLECTION_NAMES.map((name) => changes[name].length));
}

/** Returns one upload for each patient, with the changes in their order of arrival. */
export function mergeUploads(uploads: readonly Upload[]): Upload[] {
  const uploadsByPatientId = new Map<string, Upload>();
  for (const { patientId, changes } of uploads) {
    const { entries = [], moodLogs = [], reminders = [] } = uploadsByPatientId.get(patientId)?.changes ?? {};
    uploadsByPatientId.set(patientId, {
      patientId,
      changes: {
        entries: [...entries, ...changes.entries],
        moodLogs: [...moodLogs, ...changes.moodLogs],
        reminders: [...reminders, ...changes.reminders],
      },
    });
  }
  return [...uploadsByPatientId.values()];
}
