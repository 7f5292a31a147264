import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { DAY_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import type { QueryExecutor, Transaction } from '../../database/client';
import { isDuplicateKeyError } from '../../database/errors';
import { careLinks } from '../../database/schema/careLinks';
import { ApiError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import { getUser } from '../profile/repository';
import type { User } from '../profile/schemas';
import { publishCareLinkChange, sendInvitation } from './notifications';
import { lockCareLink, matchPendingInvitations, updateCareLink, type CareLinkRow } from './repository';

export const INVITATION_LIMIT: RateLimit = { name: 'care_invitation', maxCount: 20, windowMs: DAY_MS };

/** Counted per patient and address, because a clinician can get invitations from a whole clinic in one day. */
export const REPEATED_INVITATION_LIMIT: RateLimit = {
  name: 'care_invitation_repeat',
  maxCount: 5,
  windowMs: DAY_MS,
};

async function insertInvitation(
  executor: QueryExecutor,
  fields: Pick<CareLinkRow, 'patientId' | 'inviteEmail' | 'createdAt'>,
): Promise<CareLinkRow> {
  const invitation: CareLinkRow = {
    ...fields,
    id: randomUUID(),
    clinicianId: null,
    status: 'invited',
    reportConsent: false,
    consentChangedAt: null,
  };
  try {
    await executor.insert(careLinks).values(invitation);
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    throw new ApiError('already_invited', 'inviteEmail already has an invited or active care link');
  }
  return invitation;
}

/** The response is the same whether or not `inviteEmail` has an account. */
export async function inviteClinician(
  context: AppContext,
  patientId: string,
  inviteEmail: string,
): Promise<CareLinkRow> {
  const { database, rateLimiter } = context;
  const patient = await getUser(database, patientId);
  if (inviteEmail === patient.email) {
    throw new ApiError('self_invitation', "inviteEmail must differ from the caller's address");
  }
  await rateLimiter.consume(INVITATION_LIMIT, patientId);
  await rateLimiter.consume(REPEATED_INVITATION_LIMIT, `${patientId}:${inviteEmail}`);

  const invitation = await insertInvitation(database, {
    patientId,
    inviteEmail,
    createdAt: context.getNow(),
  });
  try {
    await sendInvitation(context, patient, invitation);
  } catch (error) {
    // An unsent invitation would make the retry fail as a duplicate.
    await database
      .delete(careLinks)
      .where(and(eq(careLinks.id, invitation.id), eq(careLinks.status, 'invited')));
    throw error;
  }
  await publishCareLinkChange(context, invitation);
  return invitation;
}

/** `status` is `active` to accept and `revoked` to decline. Repeating the same response changes nothing. */
export async function respondToInvitation(
  context: AppContext,
  clinicianId: string,
  careLinkId: string,
  status: 'active' | 'revoked',
): Promise<CareLinkRow> {
  const { email } = await getUser(context.database, clinicianId);
  const updatedLink = await context.database.transaction(async (transaction) => {
    const careLink = await lockCareLink(transaction, careLinkId);
    if (careLink?.inviteEmail !== email) {
      throw new ApiError('not_found', `Invitation ${careLinkId} does not exist`);
    }
    if (careLink.status === status) return careLink;
    if (careLink.status !== 'invited') {
      throw new ApiError('invitation_closed', `The care link's status is ${careLink.status}, not invited`);
    }
    return updateCareLink(transaction, careLink, { status, clinicianId });
  });
  await publishCareLinkChange(context, updatedLink);
  return updatedLink;
}

/** Activates the invitations to a new clinician's address. Publish the returned links after the commit. */
export async function activateInvitations(transaction: Transaction, clinician: User): Promise<CareLinkRow[]> {
  const invitations = await transaction
    .select({ id: careLinks.id })
    .from(careLinks)
    .where(matchPendingInvitations(clinician.email));
  const activatedLinks: CareLinkRow[] = [];
  for (const { id } of invitations) {
    const careLink = await lockCareLink(transaction, id);
    if (careLink?.status !== 'invited') continue;
    activatedLinks.push(
      await updateCareLink(transaction, careLink, { status: 'active', clinicianId: clinician.id }),
    );
  }
  return activatedLinks;
}
