import { and, eq, inArray, isNull, ne, notExists, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type Transaction } from '../../database/client';
import { signInCodes } from '../../database/schema/auth';
import { careLinks } from '../../database/schema/careLinks';
import { postReports, posts } from '../../database/schema/community';
import { users } from '../../database/schema/users';
import { publishAppointmentChanges } from '../appointments/notifications';
import { releaseUserAppointments } from '../appointments/release';
import { writeReportConsent } from '../careLinks/consent';
import { publishCareLinkChange } from '../careLinks/notifications';
import { lockCareLink, type CareLinkRow } from '../careLinks/repository';
import { getUser } from '../profile/repository';
import type { User } from '../profile/schemas';
import { lockSyncRevision } from '../sync/revisions';

/** Includes invitations to the user's address, which have no foreign key. Returns the open links in their final state. */
async function deleteCareLinks(transaction: Transaction, user: User, now: Date): Promise<CareLinkRow[]> {
  const rows = await transaction
    .select({ id: careLinks.id })
    .from(careLinks)
    .where(
      or(
        eq(careLinks.patientId, user.id),
        eq(careLinks.clinicianId, user.id),
        eq(careLinks.inviteEmail, user.email),
      ),
    );
  const endedLinks: CareLinkRow[] = [];
  for (const { id } of rows) {
    const careLink = await lockCareLink(transaction, id);
    if (careLink?.status === 'invited') endedLinks.push({ ...careLink, status: 'revoked' });
    if (careLink?.status === 'active') {
      const linkWithoutConsent = await writeReportConsent(transaction, careLink, false, now);
      endedLinks.push({ ...linkWithoutConsent, status: 'removed' });
    }
    await transaction.delete(careLinks).where(eq(careLinks.id, id));
  }
  return endedLinks;
}

/** A visible post that only this user reported needs no review. A hidden post stays queued for a moderator. */
async function dequeueReportedPosts(transaction: Transaction, reporterId: string): Promise<void> {
  const reports = await transaction
    .select({ postId: postReports.postId })
    .from(postReports)
    .where(eq(postReports.reporterId, reporterId));
  const postIds = reports.map(({ postId }) => postId);
  const otherReports = transaction
    .select({ postId: postReports.postId })
    .from(postReports)
    .where(
      and(
        eq(postReports.postId, posts.id),
        ne(postReports.reporterId, reporterId),
        isNull(postReports.dismissedAt),
      ),
    );
  await transaction
    .update(posts)
    .set({ queuedAt: null })
    .where(and(inArray(posts.id, postIds), eq(posts.status, 'visible'), notExists(otherReports)));
}

/** Foreign keys to `users` delete or anonymize every row that this function does not name. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const user = await getUser(context.database, userId);
  const now = context.getNow();
  const changes = await context.database.transaction(async (transaction) => {
    const closedAppointments = await releaseUserAppointments(transaction, user, now);
    const endedLinks = await deleteCareLinks(transaction, user, now);
    await dequeueReportedPosts(transaction, userId);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    // Sync locks patient_profiles before users; the same order here prevents a deadlock.
    if (user.role === 'patient') await lockSyncRevision(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    return { closedAppointments, endedLinks };
  }, READ_COMMITTED);

  context.realtime.disconnect(userId);
  await publishAppointmentChanges(context, changes.closedAppointments);
  for (const careLink of changes.endedLinks) await publishCareLinkChange(context, careLink);
}
