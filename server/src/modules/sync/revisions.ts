import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../database/client';
import { matchAnyValue } from '../../database/expressions';
import { patientProfiles } from '../../database/schema/users';
import { ApiError } from '../../http/errors';

const { userId, syncRevision } = patientProfiles;

function requireSyncRevision([profile]: { syncRevision: number }[]): number {
  if (!profile) throw new ApiError('account_deleted', 'The account was deleted');
  return profile.syncRevision;
}

/** Returns the latest committed revision, without waiting for a write in progress. */
export async function getSyncRevision(executor: QueryExecutor, patientId: string): Promise<number> {
  return requireSyncRevision(
    await executor.select({ syncRevision }).from(patientProfiles).where(eq(userId, patientId)),
  );
}

/** Serializes the patient's writes until the transaction ends, so that revisions commit in ascending order. */
export async function lockSyncRevision(transaction: Transaction, patientId: string): Promise<number> {
  return requireSyncRevision(
    await transaction
      .select({ syncRevision })
      .from(patientProfiles)
      .where(eq(userId, patientId))
      .for('update'),
  );
}

/** Like `lockSyncRevision` for several patients, but omits those who are locked or deleted. */
export async function lockAvailableSyncRevisions(
  transaction: Transaction,
  patientIds: string[],
): Promise<Map<string, number>> {
  // Without the index hint, here and below, MySQL may scan a small table and lock other patients' rows.
  const rows = await transaction
    .select({ userId, syncRevision })
    .from(patientProfiles, { forceIndex: 'PRIMARY' })
    .where(matchAnyValue(userId, patientIds))
    .for('update', { skipLocked: true });
  return new Map(rows.map((row) => [row.userId, row.syncRevision]));
}

export async function saveSyncRevisions(
  transaction: Transaction,
  patients: { patientId: string; latestRevision: number }[],
): Promise<void> {
  if (patients.length === 0) return;
  const patientIds = patients.map((patient) => patient.patientId);
  const revisions = patients.map((patient) => patient.latestRevision);
  // field returns the index of the row's ID in patientIds, and elt returns the revision at that index.
  await transaction.execute(sql`
    update ${patientProfiles} force index (primary)
    set ${syncRevision} = elt(field(${userId}, ${sql.param(patientIds)}), ${sql.param(revisions)})
    where ${matchAnyValue(userId, patientIds)}`);
}
