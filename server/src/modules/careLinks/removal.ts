import type { AppContext } from '../../context';
import { publishAppointmentChanges } from '../appointments/notifications';
import { releaseCareLinkAppointments } from '../appointments/release';
import { writeReportConsent } from './consent';
import { publishCareLinkChange } from './notifications';
import { lockOwnCareLink, updateCareLink } from './repository';

/** Withdraws an invitation, or removes an active link from either side. An ended link stays unchanged. */
export async function endCareLink(context: AppContext, userId: string, careLinkId: string): Promise<void> {
  const now = context.getNow();
  const changes = await context.database.transaction(async (transaction) => {
    const careLink = await lockOwnCareLink(transaction, userId, careLinkId);
    if (careLink.status === 'revoked' || careLink.status === 'removed') return null;

    const closedAppointments = await releaseCareLinkAppointments(transaction, careLink, userId, now);
    const linkWithoutConsent = await writeReportConsent(transaction, careLink, false, now);
    const status = careLink.status === 'invited' ? 'revoked' : 'removed';
    return {
      closedAppointments,
      endedLink: await updateCareLink(transaction, linkWithoutConsent, { status }),
    };
  });
  if (!changes) return;
  await publishCareLinkChange(context, changes.endedLink);
  await publishAppointmentChanges(context, changes.closedAppointments);
}
