import { eq, sql } from 'drizzle-orm';
import type { MySql2Database } from 'drizzle-orm/mysql2';
import type { CollectionName } from '@domain/sync';
import { definePreparedTransaction } from '../../database/preparedTransaction';
import { entries, moodLogs, reminders, tombstones } from '../../database/schema/records';
import { patientProfiles } from '../../database/schema/users';
import {
  createAccountDeletedError,
  matchRecords,
  matchTombstones,
  type StoredVersion,
  type SyncedTable,
} from './repository';

/** Returns the current version of each of `ids` that exists, as a record or as a tombstone. */
type VersionQuery = (patientId: string, ids: string[]) => Promise<StoredVersion[]>;

/** Takes the lock of `lockSyncRevision`, advances the revision by `revisionCount` and returns the previous one. */
type RevisionReservation = (patientId: string, revisionCount: number) => Promise<number>;

/** The statements that every upload runs. */
export interface UploadStatements {
  reserveRevisions: RevisionReservation;
  selectStoredVersions: Record<CollectionName, VersionQuery>;
}

const patientIdPlaceholder = sql.placeholder('patientId');
const idsPlaceholder = sql.placeholder('ids');

function prepareRevisionReservation(database: MySql2Database): RevisionReservation {
  // MySQL returns the argument of last_insert_id as the statement's insertId, which saves a round trip.
  const statement = database
    .update(patientProfiles)
    .set({
      syncRevision: sql`last_insert_id(${patientProfiles.syncRevision} + ${sql.placeholder('revisionCount')})`,
    })
    .where(eq(patientProfiles.userId, patientIdPlaceholder))
    .prepare();
  return async (patientId, revisionCount) => {
    const [{ affectedRows, insertId }] = await statement.execute({ patientId, revisionCount });
    if (affectedRows === 0) throw createAccountDeletedError();
    return insertId - revisionCount;
  };
}

function prepareVersionQuery(
  database: MySql2Database,
  name: CollectionName,
  table: SyncedTable,
): VersionQuery {
  const tombstoneVersions = database
    .select({
      id: tombstones.id,
      updatedAt: tombstones.updatedAt,
      clientUpdatedAt: tombstones.clientUpdatedAt,
    })
    .from(tombstones)
    .where(matchTombstones(name, patientIdPlaceholder, idsPlaceholder));
  const statement = database
    .select({ id: table.id, updatedAt: table.updatedAt, clientUpdatedAt: table.clientUpdatedAt })
    .from(table)
    .where(matchRecords(table, patientIdPlaceholder, idsPlaceholder))
    .unionAll(tombstoneVersions)
    .prepare();
  return (patientId, ids) => statement.execute({ patientId, ids });
}

export const runUploadTransaction = definePreparedTransaction<UploadStatements>((database) => ({
  reserveRevisions: prepareRevisionReservation(database),
  selectStoredVersions: {
    entries: prepareVersionQuery(database, 'entries', entries),
    moodLogs: prepareVersionQuery(database, 'moodLogs', moodLogs),
    reminders: prepareVersionQuery(database, 'reminders', reminders),
  },
}));
