import { COLLECTION_NAMES, type CollectionName } from '@domain/sync';
import type { Transaction } from '../../database/client';
import type { Change, Upload } from './changes';
import {
  createTombstone,
  getCollection,
  type Collection,
  type FieldsByCollection,
  type RecordsByCollection,
  type Row,
} from './collections';
import { resolveConflicts } from './conflicts';
import {
  deleteTombstones,
  replaceWithTombstones,
  selectStoredVersions,
  type VersionColumns,
} from './repository';
import { saveSyncRevisions } from './revisions';

/** One patient's upload under that patient's revision lock. `addChanges` updates the last two fields. */
export interface PatientWrite extends Upload {
  previousRevision: number;
  latestRevision: number;
  writtenRecords: RecordsByCollection;
}

export function createWrite({ patientId, changes }: Upload, revision: number): PatientWrite {
  return {
    patientId,
    changes,
    previousRevision: revision,
    latestRevision: revision,
    writtenRecords: { entries: [], moodLogs: [], reminders: [] },
  };
}

/** Gives each change the patient's next revision, and returns the rows and tombstones to store. */
export function addChanges<Name extends CollectionName>(
  write: PatientWrite,
  name: Name,
  changes: Change<FieldsByCollection[Name]>[],
): { rows: Row<Name>[]; deletions: VersionColumns[] } {
  const { patientId } = write;
  const rows = [];
  const deletions = [];
  for (const { id, updatedAt, clientUpdatedAt, fields } of changes) {
    const version = { patientId, id, updatedAt, clientUpdatedAt, revision: (write.latestRevision += 1) };
    // Extending `fields` is several times faster than spreading both objects into a new one.
    if (fields) rows.push(Object.assign(fields, version));
    else deletions.push(version);
  }
  write.writtenRecords[name].push(...rows, ...deletions.map(createTombstone));
  return { rows, deletions };
}

async function writeCollection<Name extends CollectionName>(
  transaction: Transaction,
  collection: Collection<Name>,
  writes: PatientWrite[],
): Promise<void> {
  const { name } = collection;
  const allStoredVersions = await selectStoredVersions(
    transaction,
    collection,
    writes.map(({ patientId, changes }) => ({ patientId, ids: changes[name].map(({ id }) => id) })),
  );

  const allRows = [];
  for (const write of writes) {
    const { patientId } = write;
    const storedVersions = allStoredVersions.filter((version) => version.patientId === patientId);
    const acceptedChanges = await resolveConflicts(
      transaction,
      patientId,
      write.changes[name],
      storedVersions,
    );

    const { rows, deletions } = addChanges(write, name, acceptedChanges);
    if (storedVersions.length > 0) {
      const ids = rows.map((row) => row.id);
      await deleteTombstones(transaction, name, patientId, ids);
    }
    await replaceWithTombstones(transaction, collection, patientId, deletions);
    allRows.push(...rows);
  }
  await collection.upsertRows(transaction, allRows);
}

/** New records take the same few statements however many patients `writes` has. Each patient occurs once. */
export async function applyWrites(transaction: Transaction, writes: PatientWrite[]): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const collectionWrites = writes.filter(({ changes }) => changes[name].length > 0);
    if (collectionWrites.length === 0) continue;
    await writeCollection(transaction, getCollection(name), collectionWrites);
  }
  await saveSyncRevisions(transaction, writes);
}
