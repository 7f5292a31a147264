import { and, eq, gt, inArray, lte, type Placeholder, type SQL } from 'drizzle-orm';
import { ENTRY_TYPES } from '@domain/entries';
import type { CollectionName } from '@domain/sync';
import { defineBulkUpsert } from '../../database/bulkInsert';
import type { QueryExecutor, Transaction } from '../../database/client';
import { matchAnyValue } from '../../database/expressions';
import {
  entries,
  supersededVersions,
  tombstones,
  type moodLogs,
  type reminders,
} from '../../database/schema/records';
import { patientProfiles } from '../../database/schema/users';
import { ApiError } from '../../http/errors';

export type SyncedTable = typeof entries | typeof moodLogs | typeof reminders;
export type VersionColumns = Omit<typeof tombstones.$inferSelect, 'collection'>;
export type StoredVersion = Pick<VersionColumns, 'id' | 'updatedAt' | 'clientUpdatedAt'>;

interface CollectionTable {
  name: CollectionName;
  table: SyncedTable;
}

export interface RevisionRange {
  patientId: string;
  afterRevision: number;
  throughRevision: number;
}

const upsertTombstones = defineBulkUpsert(tombstones);

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account was deleted');
}

function requireSyncRevision([profile]: { syncRevision: number }[]): number {
  if (!profile) throw createAccountDeletedError();
  return profile.syncRevision;
}

/** Returns the latest committed revision, without waiting for a write in progress. */
export async function getSyncRevision(executor: QueryExecutor, patientId: string): Promise<number> {
  return requireSyncRevision(
    await executor
      .select({ syncRevision: patientProfiles.syncRevision })
      .from(patientProfiles)
      .where(eq(patientProfiles.userId, patientId)),
  );
}

/** Serializes the patient's writes until the transaction ends, so that revisions commit in ascending order. */
export async function lockSyncRevision(transaction: Transaction, patientId: string): Promise<number> {
  const rows = await transaction
    .select({ syncRevision: patientProfiles.syncRevision })
    .from(patientProfiles)
    .where(eq(patientProfiles.userId, patientId))
    .for('update');
  return requireSyncRevision(rows);
}

export async function saveSyncRevision(
  transaction: Transaction,
  patientId: string,
  syncRevision: number,
): Promise<void> {
  await transaction
    .update(patientProfiles)
    .set({ syncRevision })
    .where(eq(patientProfiles.userId, patientId));
}

export function matchRevisionRange(
  table: SyncedTable | typeof tombstones,
  range: RevisionRange,
): SQL | undefined {
  return and(
    eq(table.patientId, range.patientId),
    gt(table.revision, range.afterRevision),
    lte(table.revision, range.throughRevision),
  );
}

export function selectRecentEntries(
  executor: QueryExecutor,
  range: RevisionRange,
  occurredAfter: Date,
): Promise<(typeof entries.$inferSelect)[]> {
  // Listing every type lets the index seek by occurredAt, which is its next column.
  return executor
    .select()
    .from(entries, { forceIndex: 'entries_report' })
    .where(
      and(
        matchRevisionRange(entries, range),
        inArray(entries.type, ENTRY_TYPES),
        gt(entries.occurredAt, occurredAfter),
      ),
    );
}

export function matchRecords(
  table: SyncedTable | typeof tombstones | typeof supersededVersions,
  patientId: string | Placeholder,
  ids: string[] | Placeholder,
): SQL | undefined {
  return and(eq(table.patientId, patientId), matchAnyValue(table.id, ids));
}

export function matchTombstones(
  collection: CollectionName,
  patientId: string | Placeholder,
  ids: string[] | Placeholder,
): SQL | undefined {
  return and(eq(tombstones.collection, collection), matchRecords(tombstones, patientId, ids));
}

export async function selectSupersededVersions(
  transaction: Transaction,
  patientId: string,
  ids: string[],
): Promise<(typeof supersededVersions.$inferSelect)[]> {
  if (ids.length === 0) return [];
  return transaction
    .select()
    .from(supersededVersions)
    .where(matchRecords(supersededVersions, patientId, ids));
}

export async function insertSupersededVersions(
  transaction: Transaction,
  patientId: string,
  versions: StoredVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map(({ id, clientUpdatedAt }) => ({ patientId, id, clientUpdatedAt }));
  await transaction.insert(supersededVersions).ignore().values(rows);
}

export async function replaceWithTombstones(
  transaction: Transaction,
  { name, table }: CollectionTable,
  patientId: string,
  versions: VersionColumns[],
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map((version) => ({ ...version, collection: name }));
  await transaction.delete(table).where(
    matchRecords(
      table,
      patientId,
      rows.map((row) => row.id),
    ),
  );
  await upsertTombstones(transaction, rows);
}

/** Selects first, because deleting an absent key takes a gap lock that can deadlock with other patients' inserts. */
export async function deleteTombstones(
  transaction: Transaction,
  collection: CollectionName,
  patientId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await transaction
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(matchTombstones(collection, patientId, ids));
  if (rows.length === 0) return;
  await transaction.delete(tombstones).where(
    matchTombstones(
      collection,
      patientId,
      rows.map((row) => row.id),
    ),
  );
}

export function selectTombstones(
  executor: QueryExecutor,
  collection: CollectionName,
  range: RevisionRange,
): Promise<VersionColumns[]> {
  return executor
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.collection, collection), matchRevisionRange(tombstones, range)));
}
