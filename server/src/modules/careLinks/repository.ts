import { and, eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../database/client';
import { careLinks } from '../../database/schema/careLinks';
import { ApiError } from '../../http/errors';

export type CareLinkRow = typeof careLinks.$inferSelect;

export interface CareLinkParties {
  patientId: string;
  clinicianId: string;
}

function createMissingLinkError({ patientId, clinicianId }: CareLinkParties): ApiError {
  return new ApiError(
    'care_link_required',
    `Patient ${patientId} has no active care link with clinician ${clinicianId}`,
  );
}

export async function findActiveCareLink(
  executor: QueryExecutor,
  { patientId, clinicianId }: CareLinkParties,
): Promise<CareLinkRow | undefined> {
  const [careLink] = await executor
    .select()
    .from(careLinks)
    .where(
      and(
        eq(careLinks.clinicianId, clinicianId),
        eq(careLinks.patientId, patientId),
        eq(careLinks.status, 'active'),
      ),
    );
  return careLink;
}

export async function requireActiveCareLink(
  executor: QueryExecutor,
  parties: CareLinkParties,
): Promise<CareLinkRow> {
  const careLink = await findActiveCareLink(executor, parties);
  if (!careLink) throw createMissingLinkError(parties);
  return careLink;
}

/** Locks by primary key only, because locking through a secondary index can deadlock with a status update. */
export async function lockCareLink(transaction: Transaction, id: string): Promise<CareLinkRow | undefined> {
  const [careLink] = await transaction.select().from(careLinks).where(eq(careLinks.id, id)).for('update');
  return careLink;
}

/**
 * Like `requireActiveCareLink`, and blocks removal of the link until the transaction ends.
 * Its first query starts the transaction's snapshot, so later reads that need current rows must lock them.
 */
export async function lockActiveCareLink(
  transaction: Transaction,
  parties: CareLinkParties,
): Promise<CareLinkRow> {
  const { id } = await requireActiveCareLink(transaction, parties);
  const careLink = await lockCareLink(transaction, id);
  if (careLink?.status !== 'active') throw createMissingLinkError(parties);
  return careLink;
}
