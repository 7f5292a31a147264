import { and, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../database/client';
import { careLinks } from '../../database/schema/careLinks';
import { ApiError } from '../../http/errors';

export type CareLinkRow = Omit<typeof careLinks.$inferSelect, 'isOpen'>;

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

/** Throws `not_found` unless `userId` is the link's patient or clinician. */
export async function lockOwnCareLink(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<CareLinkRow> {
  const careLink = await lockCareLink(transaction, id);
  if (careLink && [careLink.patientId, careLink.clinicianId].includes(userId)) return careLink;
  throw new ApiError('not_found', `Care link ${id} does not exist`);
}

export async function updateCareLink(
  transaction: Transaction,
  careLink: CareLinkRow,
  changes: Partial<Pick<CareLinkRow, 'clinicianId' | 'status' | 'reportConsent' | 'consentChangedAt'>>,
): Promise<CareLinkRow> {
  await transaction.update(careLinks).set(changes).where(eq(careLinks.id, careLink.id));
  return { ...careLink, ...changes };
}

export function matchPendingInvitations(inviteEmail: string): SQL | undefined {
  return and(eq(careLinks.inviteEmail, inviteEmail), eq(careLinks.status, 'invited'));
}
