import { and, desc, eq, gt, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { sessions } from '../../database/schema/auth';
import { ApiError } from '../../http/errors';
import type { SessionUser } from '../auth/access';
import { revokeSession } from '../auth/sessions';
import type { DeviceSession } from './schemas';

export async function listDeviceSessions(
  { database, getNow }: AppContext,
  user: SessionUser,
): Promise<DeviceSession[]> {
  const rows = await database
    .select({
      id: sessions.id,
      deviceName: sessions.deviceName,
      createdAt: sessions.createdAt,
      lastActiveAt: sessions.refreshedAt,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), gt(sessions.expiresAt, getNow())))
    .orderBy(desc(eq(sessions.id, user.sessionId)), desc(sessions.refreshedAt));
  return rows.map((row) => ({ ...row, isCurrent: row.id === user.sessionId }));
}

export async function revokeDeviceSession(
  context: AppContext,
  userId: string,
  sessionId: string,
): Promise<void> {
  const sessionCount = await context.database.$count(
    sessions,
    and(eq(sessions.id, sessionId), eq(sessions.userId, userId)),
  );
  if (sessionCount === 0) throw new ApiError('not_found', `Session ${sessionId} does not exist`);
  await revokeSession(context, { userId, sessionId });
}

export async function revokeOtherDeviceSessions(context: AppContext, user: SessionUser): Promise<void> {
  const otherSessions = await context.database
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), ne(sessions.id, user.sessionId)));
  for (const session of otherSessions) await revokeSession(context, session);
}
