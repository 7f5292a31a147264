import { and, desc, eq, getTableColumns, max } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/client';
import { accessEvents, careLinks, consentEvents } from '../../database/schema/careLinks';
import { clinicianProfiles, users } from '../../database/schema/users';
import { buildKeyset, createPage, type Page, type PageKey, type PageQuery } from '../../http/pagination';
import { matchPendingInvitations } from './repository';
import type { AccessEvent, CareInvitation, CareTeamMember, ConsentEvent } from './schemas';

function getLogKey({ at, id }: AccessEvent | ConsentEvent): PageKey {
  return { time: at, id };
}

/** Active members come before pending invitations, each in the order of invitation. */
export async function listCareTeam(executor: QueryExecutor, patientId: string): Promise<CareTeamMember[]> {
  const lastAccesses = await executor
    .select({ clinicianId: accessEvents.clinicianId, at: max(accessEvents.at) })
    .from(accessEvents)
    .where(eq(accessEvents.patientId, patientId))
    .groupBy(accessEvents.clinicianId);
  const rows = await executor
    .select({ careLink: careLinks, displayName: users.displayName, profile: clinicianProfiles })
    .from(careLinks)
    .leftJoin(users, eq(users.id, careLinks.clinicianId))
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, careLinks.clinicianId))
    .where(and(eq(careLinks.patientId, patientId), eq(careLinks.isOpen, true)))
    .orderBy(desc(eq(careLinks.status, 'active')), careLinks.createdAt, careLinks.id);

  return rows.map(({ careLink, displayName, profile }) => {
    if (displayName === null || !profile) return { ...careLink, clinician: null, lastOpenedAt: null };
    const lastAccess = lastAccesses.find(({ clinicianId }) => clinicianId === profile.userId);
    return { ...careLink, clinician: { displayName, ...profile }, lastOpenedAt: lastAccess?.at ?? null };
  });
}

export async function listInvitations(
  executor: QueryExecutor,
  inviteEmail: string,
  query: PageQuery,
): Promise<Page<CareInvitation>> {
  const keyset = buildKeyset({ time: careLinks.createdAt, id: careLinks.id }, query);
  const rows = await executor
    .select({ id: careLinks.id, patientName: users.displayName, createdAt: careLinks.createdAt })
    .from(careLinks)
    .innerJoin(users, eq(users.id, careLinks.patientId))
    .where(and(matchPendingInvitations(inviteEmail), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, ({ createdAt, id }) => ({ time: createdAt, id }));
}

export async function listConsentEvents(
  executor: QueryExecutor,
  patientId: string,
  query: PageQuery,
): Promise<Page<ConsentEvent>> {
  const keyset = buildKeyset({ time: consentEvents.at, id: consentEvents.id }, query);
  const rows = await executor
    .select({ ...getTableColumns(consentEvents), clinicianName: users.displayName })
    .from(consentEvents)
    .leftJoin(users, eq(users.id, consentEvents.clinicianId))
    .where(and(eq(consentEvents.patientId, patientId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, getLogKey);
}

export async function listAccessEvents(
  executor: QueryExecutor,
  patientId: string,
  query: PageQuery,
): Promise<Page<AccessEvent>> {
  const keyset = buildKeyset({ time: accessEvents.at, id: accessEvents.id }, query);
  const rows = await executor
    .select({ ...getTableColumns(accessEvents), clinicianName: users.displayName })
    .from(accessEvents)
    .leftJoin(users, eq(users.id, accessEvents.clinicianId))
    .where(and(eq(accessEvents.patientId, patientId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, getLogKey);
}
