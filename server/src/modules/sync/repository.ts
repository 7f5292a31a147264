import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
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

export type SyncedTable = typeof entries | typeof moodLogs | typeof reminders;
type VersionedTable = SyncedTable | typeof tombstones;
export type VersionColumns = Omit<typeof tombstones.$inferSelect, 'collection'>;
export type StoredVersion = Pick<VersionColumns, 'id' | 'updatedAt' | 'clientUpdatedAt'>;

interface CollectionTable {
  name: CollectionName;
  table: SyncedTable;
}

interface PatientRecordIds {
  patientId: string;
  ids: string[];
}

export interface RevisionRange {
  patientId: string;
  afterRevision: number;
  throughRevision: number;
}

const upsertTombstones = defineBulkUpsert(tombstones);

export function matchRevisionRange(table: VersionedTable, range: RevisionRange): SQL | undefined {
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
        gt(entries.occurredAt, occurredAfter.toISOString()),
      ),
    );
}

function matchRecords(
  table: VersionedTable | typeof supersededVersions,
  patientId: string,
  ids: string[],
): SQL | undefined {
  return and(eq(table.patientId, patientId), matchAnyValue(table.id, ids));
}

function matchPatientRecords(table: VersionedTable, patients: PatientRecordIds[]): SQL | undefined {
  const [firstPatient, ...otherPatients] = patients;
  // MySQL plans a list of IDs faster than a list of pairs, which matters for one patient's large upload.
  if (firstPatient && otherPatients.length === 0) {
    return matchRecords(table, firstPatient.patientId, firstPatient.ids);
  }
  const keys = patients.flatMap(({ patientId, ids }) => ids.map((id) => [patientId, id]));
  return sql`(${table.patientId}, ${table.id}) in (${sql.param(keys)})`;
}

function getVersionColumns({
  patientId,
  id,
  updatedAt,
  clientUpdatedAt,
}: VersionedTable): Pick<VersionedTable, 'patientId' | keyof StoredVersion> {
  return { patientId, id, updatedAt, clientUpdatedAt };
}

/** Returns the current version of each record that exists, as a row or as a tombstone. `patients` must not be empty. */
export function selectStoredVersions(
  transaction: Transaction,
  { name, table }: CollectionTable,
  patients: PatientRecordIds[],
): Promise<(StoredVersion & { patientId: string })[]> {
  const tombstoneVersions = transaction
    .select(getVersionColumns(tombstones))
    .from(tombstones, { forceIndex: 'PRIMARY' })
    .where(and(eq(tombstones.collection, name), matchPatientRecords(tombstones, patients)));
  return transaction
    .select(getVersionColumns(table))
    .from(table, { forceIndex: 'PRIMARY' })
    .where(matchPatientRecords(table, patients))
    .unionAll(tombstoneVersions);
}

/** Whether a row in `range` has the ID of a tombstone. The join spares MySQL from parsing a list of IDs. */
export async function hasTombstonedRow(
  transaction: Transaction,
  { name, table }: CollectionTable,
  range: RevisionRange,
): Promise<boolean> {
  const rows = await transaction
    .select({ id: tombstones.id })
    .from(tombstones)
    .innerJoin(table, and(eq(table.patientId, tombstones.patientId), eq(table.id, tombstones.id)))
    .where(and(eq(tombstones.collection, name), matchRevisionRange(table, range)))
    .limit(1);
  return rows.length > 0;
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

/** Selects first, because deleting an absent key takes a gap lock that can deadlock with other patients' inserts. */
async function deleteExistingRows(
  transaction: Transaction,
  table: VersionedTable,
  ids: string[],
  matchIds: (ids: string[]) => SQL | undefined,
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await transaction.select({ id: table.id }).from(table).where(matchIds(ids));
  if (rows.length > 0) await transaction.delete(table).where(matchIds(rows.map((row) => row.id)));
}

export async function replaceWithTombstones(
  transaction: Transaction,
  { name, table }: CollectionTable,
  patientId: string,
  versions: VersionColumns[],
): Promise<void> {
  const deletedIds = versions.map((version) => version.id);
  const rows = versions.map((version) => ({ ...version, collection: name }));
  await deleteExistingRows(transaction, table, deletedIds, (ids) => matchRecords(table, patientId, ids));
  await upsertTombstones(transaction, rows);
}

export function deleteTombstones(
  transaction: Transaction,
  collection: CollectionName,
  patientId: string,
  restoredIds: string[],
): Promise<void> {
  return deleteExistingRows(transaction, tombstones, restoredIds, (ids) =>
    and(eq(tombstones.collection, collection), matchRecords(tombstones, patientId, ids)),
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
