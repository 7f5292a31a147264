import type { Collection } from './collections';
import { changeHeaderSchema } from './recordSchemas';
import type { StoredVersion } from './repository';
import type { SyncResult } from './schemas';

/** A valid uploaded record. `fields` is null for a deletion. */
export interface Change<Fields> extends StoredVersion {
  baseVersions: Date[];
  fields: Fields | null;
}

export interface RequestClock {
  now: Date;
  /** Server time minus client time. */
  offsetMs: number;
}

/** Clamps the result to server time, so that client clock skew cannot block later edits. */
function convertToServerTime(clientTime: Date, { now, offsetMs }: RequestClock): Date {
  return new Date(Math.max(0, Math.min(clientTime.getTime() + offsetMs, now.getTime())));
}

/** Validates each record on its own. Of several valid records with one ID, the latest is kept. */
export function parseChanges<Fields extends object>(
  collection: Collection<Fields>,
  records: { id: string }[],
  clock: RequestClock,
): { changes: Change<Fields>[]; rejectedRecords: SyncResult['rejectedRecords'] } {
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
