import { defineBatchedOperation } from '../../database/batchedOperation';
import type { Database } from '../../database/client';
import { isConnectionError } from '../../database/errors';
import { countChanges, mergeUploads, type Upload } from './changes';
import { insertOptimistically } from './optimisticInsert';
import { getSyncRevision, lockAvailableSyncRevisions, lockSyncRevision } from './revisions';
import { applyWrites, createWrite, type PatientWrite } from './writes';

/** A larger upload has its own transaction, so that it does not delay other patients' uploads. */
export const MAX_GROUPED_CHANGE_COUNT = 20;

function storeSeparately(database: Database, upload: Upload): Promise<PatientWrite> {
  return database.transaction(async (transaction) => {
    const write = createWrite(upload, await lockSyncRevision(transaction, upload.patientId));
    await applyWrites(transaction, [write]);
    return write;
  });
}

/** Omits a patient whose revision is locked, such as by an import, so that the other patients do not wait. */
function storeTogether(database: Database, uploads: Upload[]): Promise<PatientWrite[]> {
  return database.transaction(async (transaction) => {
    const patientIds = uploads.map((upload) => upload.patientId);
    const revisionsByPatientId = await lockAvailableSyncRevisions(transaction, patientIds);
    const writes = uploads.flatMap((upload) => {
      const revision = revisionsByPatientId.get(upload.patientId);
      return revision === undefined ? [] : createWrite(upload, revision);
    });
    await applyWrites(transaction, writes);
    return writes;
  });
}

/** Group commit: the small uploads that arrive together share one transaction. */
const storeInGroup = defineBatchedOperation<Upload, PatientWrite>((database) => async (uploads) => {
  const writes = await storeTogether(database, mergeUploads(uploads)).catch((error: unknown) => {
    if (isConnectionError(error)) throw error;
    // Each upload is then stored separately, and only the one that caused the error fails.
    return [];
  });
  const writesByPatientId = new Map(writes.map((write) => [write.patientId, write]));
  return uploads.map(
    (upload) => writesByPatientId.get(upload.patientId) ?? storeSeparately(database, upload),
  );
});

/** The result can include other uploads of the same patient. */
export async function storeUpload(database: Database, upload: Upload): Promise<PatientWrite> {
  const changeCount = countChanges(upload);
  // A download takes no lock, so it does not wait for a long import.
  if (changeCount === 0) return createWrite(upload, await getSyncRevision(database, upload.patientId));
  if (changeCount <= MAX_GROUPED_CHANGE_COUNT) return storeInGroup(database, upload);
  return (await insertOptimistically(database, upload)) ?? storeSeparately(database, upload);
}
