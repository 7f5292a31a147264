import { MAX_BASE_VERSION_COUNT, type CollectionName } from '@/domain/sync';
import type { Entry, MoodLog, RejectionCode, Reminder, SyncResult, Tombstone } from '@/lib/api/generated';

export interface RecordTypes {
  entries: Entry;
  moodLogs: MoodLog;
  reminders: Reminder;
}

export interface QueuedChange<Name extends CollectionName = CollectionName> {
  collection: Name;
  record: RecordTypes[Name] | Tombstone;
  baseVersions: string[];
  /** Set when the server refused the record. It is not sent again until the user edits it. */
  rejectionCode?: RejectionCode;
}

/** The latest unsynced change of each record, by record ID. */
export type SyncQueue = Readonly<Record<string, QueuedChange>>;

export const QUEUE_STORAGE_NAME = 'syncQueue';

/** Returns a new version of `record`, whose current `updatedAt` identifies the version it was made from. */
export function createChange(
  queue: SyncQueue,
  collection: CollectionName,
  record: QueuedChange['record'],
  nowMs: number,
): QueuedChange {
  const queuedChange = queue[record.id];
  const queuedVersions = queuedChange ? [...queuedChange.baseVersions, queuedChange.record.updatedAt] : [];
  const baseVersions = [...new Set([...queuedVersions, record.updatedAt])].slice(-MAX_BASE_VERSION_COUNT);

  // updatedAt identifies a version, so it must differ from every earlier one, within one millisecond too.
  let updatedAtMs = nowMs;
  while (baseVersions.includes(new Date(updatedAtMs).toISOString())) updatedAtMs += 1;
  return { collection, record: { ...record, updatedAt: new Date(updatedAtMs).toISOString() }, baseVersions };
}

export function listPendingChanges(queue: SyncQueue): QueuedChange[] {
  return Object.values(queue).filter((change) => !change.rejectionCode);
}

export function selectUploads<Name extends CollectionName>(
  changes: QueuedChange[],
  collection: Name,
): (RecordTypes[Name] | Tombstone)[] {
  return changes
    .filter((change): change is QueuedChange<Name> => change.collection === collection)
    .map(({ record, baseVersions }) => ({ ...record, baseVersions }));
}

/** Removes the accepted changes and marks the rejected ones. A record edited since it was sent stays pending. */
export function acknowledgeChanges(
  queue: SyncQueue,
  sentChanges: QueuedChange[],
  rejectedRecords: SyncResult['rejectedRecords'],
): SyncQueue {
  const remainingChanges = Object.values(queue).flatMap((change) => {
    if (!sentChanges.includes(change)) return [change];
    const rejection = rejectedRecords.find(({ id }) => id === change.record.id);
    return rejection ? [{ ...change, rejectionCode: rejection.code }] : [];
  });
  return addChanges({}, remainingChanges);
}

export function addChanges(queue: SyncQueue, changes: QueuedChange[]): SyncQueue {
  return { ...queue, ...Object.fromEntries(changes.map((change) => [change.record.id, change])) };
}
