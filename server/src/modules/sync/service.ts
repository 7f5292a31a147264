import { DAY_MS } from '@domain/calendar';
import type { CollectionName } from '@domain/sync';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../database/client';
import { parseUpload } from './changes';
import {
  COLLECTIONS,
  createTombstone,
  type Collection,
  type RecordList,
  type RecordsByCollection,
} from './collections';
import { selectRecentEntries, selectTombstones, type RevisionRange } from './repository';
import type { SyncRequest, SyncResult } from './schemas';
import { storeUpload } from './uploads';

/** A response covers this many revisions at most, unless it only returns what the request uploaded. */
export const SYNC_PAGE_SIZE = 2000;
/** Covers the app's Home screen, which shows today and the 24 hours before it. */
const MAX_RECENT_ENTRY_AGE_MS = 3 * DAY_MS;

async function readChanges<Name extends CollectionName>(
  executor: QueryExecutor,
  collection: Collection<Name>,
  range: RevisionRange,
): Promise<RecordList<Name>> {
  const rows = await collection.selectRows(executor, range);
  const deletions = await selectTombstones(executor, collection.name, range);
  return [...rows, ...deletions.map(createTombstone)];
}

async function readPage(executor: QueryExecutor, range: RevisionRange): Promise<RecordsByCollection> {
  const [entries, moodLogs, reminders] = await Promise.all([
    readChanges(executor, COLLECTIONS.entries, range),
    readChanges(executor, COLLECTIONS.moodLogs, range),
    readChanges(executor, COLLECTIONS.reminders, range),
  ]);
  return { entries, moodLogs, reminders };
}

/** Stores the uploaded records, then returns the records that changed after `request.cursor`. */
export async function syncRecords(
  { database, getNow }: AppContext,
  patientId: string,
  request: SyncRequest,
): Promise<SyncResult> {
  const { upload, rejectedRecords } = parseUpload(patientId, request, getNow());
  const { previousRevision, latestRevision, writtenRecords } = await storeUpload(database, upload);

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
