import { and, between, eq, sql } from 'drizzle-orm';
import type { EntryType } from '@domain/entries';
import { defineBulkInsert } from '../../database/bulkInsert';
import type { QueryExecutor, Transaction } from '../../database/client';
import { entries, tombstones } from '../../database/schema/records';
import { deleteTombstones } from '../sync/repository';
import { createEntryIdGenerator } from './identifiers';
import type { ParsedEntry } from './parseFile';

const insertEntries = defineBulkInsert(entries);

/** A write under the patient's sync lock. Its rows take the revisions after `lockedRevision`. */
interface ImportWrite {
  patientId: string;
  importId: string;
  lockedRevision: number;
  now: Date;
}

export type BatchWriter = (newEntries: ParsedEntry[]) => Promise<void>;

export function selectAmounts(
  executor: QueryExecutor,
  patientId: string,
  type: EntryType,
  [start, end]: [Date, Date],
): Promise<{ id: string; importKey: string | null; value: number; occurredAt: string }[]> {
  return executor
    .select({
      id: entries.id,
      importKey: entries.importKey,
      value: entries.value,
      occurredAt: entries.occurredAt,
    })
    .from(entries)
    .where(
      and(
        eq(entries.patientId, patientId),
        eq(entries.type, type),
        between(entries.occurredAt, start.toISOString(), end.toISOString()),
      ),
    );
}

export function createBatchWriter(
  transaction: Transaction,
  { patientId, importId, lockedRevision, now }: ImportWrite,
): BatchWriter {
  const generateEntryId = createEntryIdGenerator();
  const importedAt = now.toISOString();
  let revision = lockedRevision;
  return async (newEntries) => {
    const rows = newEntries.map((entry): typeof entries.$inferInsert => ({
      patientId,
      importId,
      revision: (revision += 1),
      occurredAt: new Date(entry.occurredAtMs).toISOString(),
      source: 'import',
      createdAt: importedAt,
      updatedAt: importedAt,
      clientUpdatedAt: importedAt,
      ...entry,
      id: entry.id ?? generateEntryId(),
    }));
    await insertEntries(transaction, rows);
    const fileIds = newEntries.flatMap((entry) => entry.id ?? []);
    await deleteTombstones(transaction, 'entries', patientId, fileIds);
  };
}

/** Replaces the import's remaining entries with tombstones inside the database, and returns their count. */
export async function deleteImportedEntries(
  transaction: Transaction,
  { patientId, importId, lockedRevision, now }: ImportWrite,
): Promise<number> {
  const isImportedEntry = and(eq(entries.patientId, patientId), eq(entries.importId, importId));
  const deletedAt = sql`${sql.param(now.toISOString(), tombstones.updatedAt)}`;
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
