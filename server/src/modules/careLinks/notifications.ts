import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../database/client';
import { users } from '../../database/schema/users';
import { sendPush, sendRequiredEmail } from '../notifications/delivery';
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

/** An existing clinician also gets a push. Any other recipient gets the e-mail in the patient's language. */
export async function sendInvitation(
  context: AppContext,
  patient: User,
  { id, inviteEmail }: CareLinkRow,
): Promise<void> {
  const clinician = await findClinicianByEmail(context.database, inviteEmail);
  const { language } = clinician ?? patient;
  await sendRequiredEmail(context, {
    to: inviteEmail,
    ...composeInvitationEmail(language, patient.displayName),
  });
  if (clinician) await sendPush(context, clinician.id, { type: 'care_invitation', resourceId: id });
}

/** Notifies both parties. Call it after the commit, so that the refetch it triggers reads the new state. */
export async function publishCareLinkChange(
  { database, realtime }: AppContext,
  careLink: CareLinkRow,
): Promise<void> {
  realtime.emit(careLink.patientId, careLinkChangedEvent, careLink);

  const clinicianId =
    careLink.clinicianId ?? (await findClinicianByEmail(database, careLink.inviteEmail))?.id;
  if (clinicianId) realtime.emit(clinicianId, careLinkChangedEvent, careLink);
}
