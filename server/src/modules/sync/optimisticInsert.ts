import { TransactionRollbackError } from 'drizzle-orm';
import { COLLECTION_NAMES, type CollectionName } from '@domain/sync';
import type { Database, Transaction } from '../../database/client';
import { isDuplicateKeyError } from '../../database/errors';
import type { Change, Upload } from './changes';
import { getCollection, type Collection } from './collections';
import { hasTombstonedRow } from './repository';
import { lockSyncRevision, saveSyncRevisions } from './revisions';
import { addChanges, createWrite, type PatientWrite } from './writes';

function isEditOrDeletion({ fields, baseVersions }: Change<unknown>): boolean {
  return fields === null || baseVersions.length > 0;
}

async function insertCollection<Name extends CollectionName>(
  transaction: Transaction,
  collection: Collection<Name>,
  write: PatientWrite,
): Promise<void> {
  const { rows } = addChanges(write, collection.name, write.changes[collection.name]);
  if (rows.length === 0) return;
  await collection.insertRows(transaction, rows);

  const { patientId, previousRevision, latestRevision } = write;
  const range = { patientId, afterRevision: previousRevision, throughRevision: latestRevision };
  if (await hasTombstonedRow(transaction, collection, range)) transaction.rollback();
}

/**
 * Inserts the records without first selecting their stored versions, because a large upload is usually all new.
 * Returns null and stores nothing unless every record is new.
 */
export async function insertOptimistically(database: Database, upload: Upload): Promise<PatientWrite | null> {
  if (COLLECTION_NAMES.some((name) => upload.changes[name].some(isEditOrDeletion))) return null;
  try {
    return await database.transaction(async (transaction) => {
      const write = createWrite(upload, await lockSyncRevision(transaction, upload.patientId));
      for (const name of COLLECTION_NAMES) await insertCollection(transaction, getCollection(name), write);
      await saveSyncRevisions(transaction, [write]);
      return write;
    });
  } catch (error) {
    if (isDuplicateKeyError(error) || error instanceof TransactionRollbackError) return null;
    throw error;
  }
}
