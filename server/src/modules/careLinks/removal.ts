import type { AppContext } from '../../context';
import type { AppointmentRow } from '../../database/schema/appointments';
import { publishAppointmentChanges } from '../appointments/notifications';
import { releaseCareLinkAppointments } from '../appointments/release';
import { writeReportConsent } from './consent';
import { publishCareLinkChange } from './notifications';
import { lockOwnCareLink, updateCareLink } from './repository';

/** Withdraws an invitation, or removes an active link from either side. An ended link stays unchanged. */
export async function endCareLink(context: AppContext, userId: string, careLinkId: string): Promise<void> {
  let releasedAppointments: AppointmentRow[] = [];
  const endedLink = await context.database.transaction(async (transaction) => {
    const careLink = await lockOwnCareLink(transaction, userId, careLinkId);
    if (careLink.status === 'invited') return updateCareLink(transaction, careLink, { status: 'revoked' });
    if (careLink.status !== 'active') return null;

    releasedAppointments = await releaseCareLinkAppointments(transaction, careLink, userId, context.getNow());
    const linkWithoutConsent = await writeReportConsent(transaction, careLink, false, context.getNow());
    return updateCareLink(transaction, linkWithoutConsent, { status: 'removed' });
  });
  if (endedLink) await publishCareLinkChange(context, endedLink);
  await publishAppointmentChanges(context, releasedAppointments);
}
