import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../database/client';
import { users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import type { User } from '../profile/schemas';
import { composeInvitationEmail } from './emails';
import type { CareLinkRow } from './repository';
import { careLinkChangedEvent } from './schemas';

async function findClinicianByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<Pick<User, 'id' | 'language'> | undefined> {
  const [clinician] = await executor
    .select({ id: users.id, language: users.language })
    .from(users)
    .where(and(eq(users.email, email), eq(users.role, 'clinician')));
  return clinician;
}

/** A recipient without an account gets the e-mail in the patient's language. */
export async function sendInvitationEmail(
  { database, logger, mailer }: AppContext,
  patient: User,
  inviteEmail: string,
): Promise<void> {
  const { language } = (await findClinicianByEmail(database, inviteEmail)) ?? patient;
  try {
    await mailer.sendEmail({ to: inviteEmail, ...composeInvitationEmail(language, patient.displayName) });
  } catch (error) {
    logger.error({ error }, 'Sending the invitation failed');
    throw new ApiError('email_unavailable', 'The SMTP server did not accept the invitation');
  }
}

/** Notifies both parties. Call it after the commit, so that the refetch it triggers reads the new state. */
export async function publishCareLinkChange(
  { database, pushSender, realtime }: AppContext,
  careLink: CareLinkRow,
): Promise<void> {
  realtime.emit(careLink.patientId, careLinkChangedEvent, careLink);

  const clinicianId =
    careLink.clinicianId ?? (await findClinicianByEmail(database, careLink.inviteEmail))?.id;
  if (!clinicianId) return;
  realtime.emit(clinicianId, careLinkChangedEvent, careLink);
  if (careLink.status === 'invited')
    await pushSender.send(clinicianId, { type: 'care_invitation', resourceId: careLink.id });
}
