import { and, between, eq, inArray, sql } from 'drizzle-orm';
import type { EntryType } from '@domain/entries';
import { defineBulkInsert } from '../../database/bulkInsert';
import type { QueryExecutor, Transaction } from '../../database/client';
import { entries, tombstones } from '../../database/schema/records';
import { deleteTombstones } from '../sync/repository';
import type { ParsedEntry } from './parseFile';

const BATCH_SIZE = 1000;

const insertEntries = defineBulkInsert(entries);

/** A write under the patient's sync lock. Its rows take the revisions after `lockedRevision`. */
interface ImportWrite {
  patientId: string;
  importId: string;
  lockedRevision: number;
  now: Date;
}

export function* splitIntoBatches(parsedEntries: ParsedEntry[]): Generator<ParsedEntry[]> {
  for (let index = 0; index < parsedEntries.length; index += BATCH_SIZE) {
    yield parsedEntries.slice(index, index + BATCH_SIZE);
  }
}

/** Returns the entries whose ID is neither stored nor used by an earlier one of `parsedEntries`. */
export async function filterNewEntries(
  executor: QueryExecutor,
  patientId: string,
  parsedEntries: ParsedEntry[],
): Promise<ParsedEntry[]> {
  const knownIds = new Set<string>();
  const newEntries: ParsedEntry[] = [];
  for (const batch of splitIntoBatches(parsedEntries)) {
    const ids = batch.map((entry) => entry.id);
    const storedRows = await executor
      .select({ id: entries.id })
      .from(entries)
      .where(and(eq(entries.patientId, patientId), inArray(entries.id, ids)));
    for (const { id } of storedRows) knownIds.add(id);
    for (const entry of batch) {
      if (!knownIds.has(entry.id)) newEntries.push(entry);
      knownIds.add(entry.id);
    }
  }
  return newEntries;
}

export function selectAmounts(
  executor: QueryExecutor,
  patientId: string,
  type: EntryType,
  [start, end]: [Date, Date],
): Promise<{ id: string; value: number; occurredAt: Date }[]> {
  return executor
    .select({ id: entries.id, value: entries.value, occurredAt: entries.occurredAt })
    .from(entries)
    .where(
      and(eq(entries.patientId, patientId), eq(entries.type, type), between(entries.occurredAt, start, end)),
    );
}

export async function insertImportedEntries(
  transaction: Transaction,
  { patientId, importId, lockedRevision, now }: ImportWrite,
  newEntries: ParsedEntry[],
): Promise<void> {
  let revision = lockedRevision;
  for (const batch of splitIntoBatches(newEntries)) {
    const rows = batch.map((entry): typeof entries.$inferSelect => ({
      patientId,
      importId,
      id: entry.id,
      revision: (revision += 1),
      type: entry.type,
      value: entry.value,
      unit: entry.unit,
      occurredAt: new Date(entry.occurredAtMs),
      source: 'import',
      note: entry.note ?? null,
      glucoseContext: entry.glucoseContext ?? null,
      insulinName: entry.insulinName ?? null,
      rxcui: entry.rxcui ?? null,
      insulinActionClass: entry.insulinActionClass ?? null,
      activityKind: entry.activityKind ?? null,
      medicationName: entry.medicationName ?? null,
      createdAt: now,
      updatedAt: now,
      clientUpdatedAt: now,
    }));
    await insertEntries(transaction, rows);
    await deleteTombstones(
      transaction,
      'entries',
      patientId,
      batch.map((entry) => entry.id),
    );
  }
}

/** Replaces the import's remaining entries with tombstones inside the database, and returns their count. */
export async function deleteImportedEntries(
  transaction: Transaction,
  { patientId, importId, lockedRevision, now }: ImportWrite,
): Promise<number> {
  const isImportedEntry = and(eq(entries.patientId, patientId), eq(entries.importId, importId));
  const deletedAt = sql`${sql.param(now, tombstones.updatedAt)}`;
  await transaction.insert(tombstones).select(
    transaction
      .select({
        patientId: entries.patientId,
        id: entries.id,
        revision: sql`${lockedRevision} + row_number() over (order by ${entries.id})`.as('revision'),
        updatedAt: deletedAt.as('updated_at'),
        clientUpdatedAt: deletedAt.as('client_updated_at'),
        collection: sql`'entries'`.as('collection'),
      })
      .from(entries)
      .where(isImportedEntry),
  );
  const [{ affectedRows }] = await transaction.delete(entries).where(isImportedEntry);
  return affectedRows;
}
