import { randomUUID } from 'node:crypto';
import { and, count, eq, exists, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { careLinks } from '../../database/schema/careLinks';
import { messages, threads } from '../../database/schema/messages';
import { clinicianProfiles, users } from '../../database/schema/users';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import type { SessionUser } from '../auth/access';
import { requireActiveCareLink } from '../careLinks/repository';
import { matchMember, requireThread } from './repository';
import type { Thread } from './schemas';

type Member = Pick<SessionUser, 'id' | 'role'>;

function matchUnreadMessages(readerId: string): SQL | undefined {
  return and(eq(messages.threadId, threads.id), isNull(messages.readAt), ne(messages.senderId, readerId));
}

function matchActiveCareLink(database: Database): SQL {
  return exists(
    database
      .select({ id: careLinks.id })
      .from(careLinks)
      .where(
        and(
          eq(careLinks.clinicianId, threads.clinicianId),
          eq(careLinks.patientId, threads.patientId),
          eq(careLinks.status, 'active'),
        ),
      ),
  );
}

async function selectThreads(
  database: Database,
  member: Member,
  { condition, orderBy = [], limit = 1 }: { condition: SQL | undefined; orderBy?: SQL[]; limit?: number },
): Promise<Thread[]> {
  const rows = await database
    .select({
      thread: threads,
      id: users.id,
      displayName: users.displayName,
      specialty: clinicianProfiles.specialty,
      organization: clinicianProfiles.organization,
      lastMessage: messages,
      isLinked: matchActiveCareLink(database).mapWith(Boolean),
      unreadCount: database.$count(messages, matchUnreadMessages(member.id)),
    })
    .from(threads)
    .innerJoin(users, eq(users.id, member.role === 'patient' ? threads.clinicianId : threads.patientId))
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, users.id))
    .leftJoin(
      messages,
      and(eq(messages.threadId, threads.id), eq(messages.sequenceNumber, threads.lastSequenceNumber)),
    )
    .where(and(matchMember(member.id), condition))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ thread, lastMessage, isLinked, unreadCount, ...participant }) => ({
    ...thread,
    participant,
    lastMessage,
    isReadOnly: !isLinked,
    unreadCount: isLinked ? unreadCount : 0,
  }));
}

export async function getThread({ database }: AppContext, member: Member, id: string): Promise<Thread> {
  return requireThread(await selectThreads(database, member, { condition: eq(threads.id, id) }));
}

/** Returns the thread with `participantId`. Creating it, on first use, requires an active care link. */
export async function openThread(
  { database }: AppContext,
  member: Member,
  participantId: string,
): Promise<Thread> {
  const parties =
    member.role === 'patient'
      ? { patientId: member.id, clinicianId: participantId }
      : { patientId: participantId, clinicianId: member.id };
  const condition = and(
    eq(threads.patientId, parties.patientId),
    eq(threads.clinicianId, parties.clinicianId),
  );
  const [existingThread] = await selectThreads(database, member, { condition });
  if (existingThread) return existingThread;

  await requireActiveCareLink(database, parties);
  await database
    .insert(threads)
    .ignore()
    .values({ id: randomUUID(), ...parties });
  return requireThread(await selectThreads(database, member, { condition }));
}

/** Lists the threads that have a message, most recent first. */
export async function listThreads(
  { database }: AppContext,
  member: Member,
  query: PageQuery,
): Promise<Page<Thread>> {
  const keyset = buildKeyset({ time: threads.lastMessageAt, id: threads.id }, query);
  const condition = and(isNotNull(threads.lastMessageAt), keyset.condition);
  const rows = await selectThreads(database, member, { ...keyset, condition });
  return createPage(rows, query, ({ id, lastMessageAt }) => ({ id, time: lastMessageAt ?? new Date(0) }));
}

export async function countUnreadMessages({ database }: AppContext, readerId: string): Promise<number> {
  const [row] = await database
    .select({ unreadCount: count() })
    .from(threads)
    .innerJoin(messages, matchUnreadMessages(readerId))
    .where(and(matchMember(readerId), matchActiveCareLink(database)));
  return row?.unreadCount ?? 0;
}
