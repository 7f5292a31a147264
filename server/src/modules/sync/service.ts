import { DAY_MS } from '@domain/calendar';
import { calculateSum } from '@domain/numbers';
import { COLLECTION_NAMES } from '@domain/sync';
import type { AppContext } from '../../context';
import type { Database, QueryExecutor, Transaction } from '../../database/client';
import { parseUpload, type Change, type Upload } from './changes';
import { entryCollection, moodLogCollection, reminderCollection, type Collection } from './collections';
import { resolveConflicts } from './conflicts';
import type { Tombstone } from './recordSchemas';
import {
  deleteTombstones,
  getSyncRevision,
  replaceWithTombstones,
  saveSyncRevision,
  selectRecentEntries,
  selectTombstones,
  type RevisionRange,
  type VersionColumns,
} from './repository';
import type { SyncRequest, SyncResult } from './schemas';
import { runUploadTransaction, type UploadStatements } from './uploadTransaction';

/** A response covers this many revisions at most, unless it only returns what the request uploaded. */
export const SYNC_PAGE_SIZE = 2000;
/** Covers the app's Home screen, which shows today and the 24 hours before it. */
const MAX_RECENT_ENTRY_AGE_MS = 3 * DAY_MS;

type RecordList<Fields> = ((Fields & VersionColumns) | Tombstone)[];
type RecordsByCollection = Pick<SyncResult, 'entries' | 'moodLogs' | 'reminders'>;

interface WriteScope {
  transaction: Transaction;
  statements: UploadStatements;
  patientId: string;
  allocateRevision: () => number;
}

interface UploadResult {
  previousRevision: number;
  latestRevision: number;
  writtenRecords: RecordsByCollection;
}

function createTombstone({ id, updatedAt }: VersionColumns): Tombstone {
  return { id, updatedAt, deletedAt: updatedAt };
}

async function writeChanges<Fields extends object>(
  { transaction, statements, patientId, allocateRevision }: WriteScope,
  collection: Collection<Fields>,
  changes: Change<Fields>[],
): Promise<RecordList<Fields>> {
  if (changes.length === 0) return [];
  const storedVersions = await statements.selectStoredVersions[collection.name](
    patientId,
    changes.map((change) => change.id),
  );
  const acceptedChanges = await resolveConflicts(transaction, patientId, changes, storedVersions);

  const rows: (Fields & VersionColumns)[] = [];
  const deletions: VersionColumns[] = [];
  for (const { id, updatedAt, clientUpdatedAt, fields } of acceptedChanges) {
    const version = { patientId, id, updatedAt, clientUpdatedAt, revision: allocateRevision() };
    // Extending `fields` is several times faster than spreading both objects into a new one.
    if (fields) rows.push(Object.assign(fields, version));
    else deletions.push(version);
  }

  await collection.upsertRows(transaction, rows);
  if (storedVersions.length > 0) {
    await deleteTombstones(
      transaction,
      collection.name,
      patientId,
      rows.map((row) => row.id),
    );
  }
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

async function storeUpload(database: Database, patientId: string, upload: Upload): Promise<UploadResult> {
  const changeCount = calculateSum(COLLECTION_NAMES.map((name) => upload[name].changes.length));
  // A download takes no lock, so it does not wait for a long import.
  if (changeCount === 0) {
    const revision = await getSyncRevision(database, patientId);
    const writtenRecords = { entries: [], moodLogs: [], reminders: [] };
    return { previousRevision: revision, latestRevision: revision, writtenRecords };
  }
  return runUploadTransaction(database, async (transaction, statements) => {
    const previousRevision = await statements.reserveRevisions(patientId, changeCount);
    let latestRevision = previousRevision;
    const scope: WriteScope = {
      transaction,
      statements,
      patientId,
      allocateRevision: () => (latestRevision += 1),
    };
    const writtenRecords = {
      entries: await writeChanges(scope, entryCollection, upload.entries.changes),
      moodLogs: await writeChanges(scope, moodLogCollection, upload.moodLogs.changes),
      reminders: await writeChanges(scope, reminderCollection, upload.reminders.changes),
    };
    // A change that lost a conflict did not use its reserved revision.
    if (latestRevision < previousRevision + changeCount) {
      await saveSyncRevision(transaction, patientId, latestRevision);
    }
    return { previousRevision, latestRevision, writtenRecords };
  });
}

/** Stores the uploaded records, then returns the records that changed after `request.cursor`. */
export async function syncRecords(
  { database, getNow }: AppContext,
  patientId: string,
  request: SyncRequest,
): Promise<SyncResult> {
  const upload = parseUpload(request, getNow());
  const rejectedRecords = COLLECTION_NAMES.flatMap((name) => upload[name].rejectedRecords);
  const { previousRevision, latestRevision, writtenRecords } = await storeUpload(database, patientId, upload);

  // A cursor ahead of the server means that the database was restored from a backup: send everything again.
  const afterRevision = request.cursor !== null && request.cursor <= previousRevision ? request.cursor : 0;
  if (afterRevision === previousRevision) {
    return { cursor: latestRevision, hasMore: false, ...writtenRecords, rejectedRecords };
  }
  const throughRevision = Math.min(afterRevision + SYNC_PAGE_SIZE, latestRevision);
  const page = await readPage(database, { patientId, afterRevision, throughRevision });
  if (request.includeRecentEntries) {
    const laterPagesRange = { patientId, afterRevision: throughRevision, throughRevision: latestRevision };
    const occurredAfter = new Date(getNow().getTime() - MAX_RECENT_ENTRY_AGE_MS);
    page.entries = page.entries.concat(await selectRecentEntries(database, laterPagesRange, occurredAfter));
  }
  return { cursor: throughRevision, hasMore: throughRevision < latestRevision, ...page, rejectedRecords };
}
