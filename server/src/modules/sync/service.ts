import type { AppContext } from '../../context';
import type { QueryExecutor, Transaction } from '../../database/client';
import { parseChanges, type Change } from './changes';
import { entryCollection, moodLogCollection, reminderCollection, type Collection } from './collections';
import { resolveConflicts } from './conflicts';
import type { Tombstone } from './recordSchemas';
import {
  deleteTombstones,
  lockSyncRevision,
  replaceWithTombstones,
  saveSyncRevision,
  selectStoredVersions,
  selectTombstones,
  type RevisionRange,
  type VersionColumns,
} from './repository';
import type { SyncRequest, SyncResult } from './schemas';

/** A response covers this many revisions at most, unless it only returns what the request uploaded. */
export const SYNC_PAGE_SIZE = 2000;

type RecordList<Fields> = ((Fields & VersionColumns) | Tombstone)[];
type RecordsByCollection = Pick<SyncResult, 'entries' | 'moodLogs' | 'reminders'>;

interface WriteScope {
  transaction: Transaction;
  patientId: string;
  allocateRevision: () => number;
}

function createTombstone({ id, updatedAt }: VersionColumns): Tombstone {
  return { id, updatedAt, deletedAt: updatedAt };
}

async function writeChanges<Fields extends object>(
  { transaction, patientId, allocateRevision }: WriteScope,
  collection: Collection<Fields>,
  changes: Change<Fields>[],
): Promise<RecordList<Fields>> {
  if (changes.length === 0) return [];
  const storedVersions = await selectStoredVersions(
    transaction,
    collection,
    patientId,
    changes.map((change) => change.id),
  );
  const acceptedChanges = await resolveConflicts(transaction, patientId, changes, storedVersions);

  const rows: (Fields & VersionColumns)[] = [];
  const deletions: VersionColumns[] = [];
  for (const { id, updatedAt, clientUpdatedAt, fields } of acceptedChanges) {
    const version = { patientId, id, updatedAt, clientUpdatedAt, revision: allocateRevision() };
    if (fields) rows.push({ ...fields, ...version });
    else deletions.push(version);
  }

  if (rows.length > 0) await collection.upsertRows(transaction, rows);
  if (storedVersions.length > 0)
    await deleteTombstones(
      transaction,
      collection.name,
      patientId,
      rows.map((row) => row.id),
    );
  await replaceWithTombstones(transaction, collection, patientId, deletions);
  return [...rows, ...deletions.map(createTombstone)];
}

async function readChanges<Fields extends object>(
  executor: QueryExecutor,
  collection: Collection<Fields>,
  range: RevisionRange,
): Promise<RecordList<Fields>> {
  const rows = await collection.selectRows(executor, range);
  const deletions = await selectTombstones(executor, collection.name, range);
  return [...rows, ...deletions.map(createTombstone)];
}

async function readPage(executor: QueryExecutor, range: RevisionRange): Promise<RecordsByCollection> {
  const [entries, moodLogs, reminders] = await Promise.all([
    readChanges(executor, entryCollection, range),
    readChanges(executor, moodLogCollection, range),
    readChanges(executor, reminderCollection, range),
  ]);
  return { entries, moodLogs, reminders };
}

/** Stores the uploaded records, then returns the records that changed after `request.cursor`. */
export async function syncRecords(
  { database, getNow }: AppContext,
  patientId: string,
  request: SyncRequest,
): Promise<SyncResult> {
  const now = getNow();
  const clock = { now, offsetMs: now.getTime() - (request.clientTime ?? now).getTime() };
  const entries = parseChanges(entryCollection, request.entries, clock);
  const moodLogs = parseChanges(moodLogCollection, request.moodLogs, clock);
  const reminders = parseChanges(reminderCollection, request.reminders, clock);
  const rejectedRecords = [entries, moodLogs, reminders].flatMap((parsed) => parsed.rejectedRecords);

  const { previousRevision, latestRevision, writtenRecords } = await database.transaction(
    async (transaction) => {
      const lockedRevision = await lockSyncRevision(transaction, patientId);
      let revision = lockedRevision;
      const scope: WriteScope = { transaction, patientId, allocateRevision: () => (revision += 1) };
      const records: RecordsByCollection = {
        entries: await writeChanges(scope, entryCollection, entries.changes),
        moodLogs: await writeChanges(scope, moodLogCollection, moodLogs.changes),
        reminders: await writeChanges(scope, reminderCollection, reminders.changes),
      };
      if (revision > lockedRevision) await saveSyncRevision(transaction, patientId, revision);
      return { previousRevision: lockedRevision, latestRevision: revision, writtenRecords: records };
    },
  );

  // A cursor ahead of the server means that the database was restored from a backup: send everything again.
  const afterRevision = request.cursor !== null && request.cursor <= previousRevision ? request.cursor : 0;
  if (afterRevision === previousRevision) {
    return { cursor: latestRevision, hasMore: false, ...writtenRecords, rejectedRecords };
  }
  const throughRevision = Math.min(afterRevision + SYNC_PAGE_SIZE, latestRevision);
  const page = await readPage(database, { patientId, afterRevision, throughRevision });
  return { cursor: throughRevision, hasMore: throughRevision < latestRevision, ...page, rejectedRecords };
}
