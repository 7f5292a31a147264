import { and, eq, sql } from 'drizzle-orm';
import type { UserRole } from '@domain/profile';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { sessions } from '../../database/schema/auth';
import { users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import type { TokenClaims } from './tokenSigner';

/** `authenticated` admits a user before onboarding; `onboarded` admits both roles. */
export type AccessLevel = 'authenticated' | 'onboarded' | UserRole | 'moderator';

export interface SessionUser {
  id: string;
  sessionId: string;
  role: UserRole | null;
  isModerator: boolean;
}

interface SessionQuery {
  execute: (
    claims: TokenClaims,
  ) => Promise<{ role: UserRole | null; isModerator: boolean; expiresAt: Date | null }[]>;
}

const sessionQueriesByDatabase = new WeakMap<Database, SessionQuery>();

/** Built once per database, because it runs for every request and socket event. */
function getSessionQuery(database: Database): SessionQuery {
  const cachedQuery = sessionQueriesByDatabase.get(database);
  if (cachedQuery) return cachedQuery;
  const query = database
    .select({ role: users.role, isModerator: users.isModerator, expiresAt: sessions.expiresAt })
    .from(users)
    .leftJoin(sessions, and(eq(sessions.id, sql.placeholder('sessionId')), eq(sessions.userId, users.id)))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare();
  sessionQueriesByDatabase.set(database, query);
  return query;
}

/** Reads the session on every request, so that sign-out and account deletion take effect immediately. */
export async function authenticateSession(
  { database, getNow }: AppContext,
  { userId, sessionId }: TokenClaims,
): Promise<SessionUser> {
  const [row] = await getSessionQuery(database).execute({ userId, sessionId });
  if (!row) throw new ApiError('account_deleted', 'The account was deleted');
  if (!row.expiresAt) throw new ApiError('session_revoked', 'The session was revoked');
  if (row.expiresAt <= getNow()) throw new ApiError('session_expired', 'The session expired');
  return { id: userId, sessionId, role: row.role, isModerator: row.isModerator };
}

export async function authenticateToken(
  context: AppContext,
  accessToken: string | undefined,
): Promise<SessionUser> {
  if (!accessToken) throw new ApiError('unauthenticated', 'A bearer token is required');
  const claims = await context.tokenSigner.verify('access', accessToken);
  if (claims.isExpired) {
    throw new ApiError('token_expired', 'The access token expired; call POST /auth/refresh');
  }
  return authenticateSession(context, claims);
}

export function requireAccess(user: SessionUser, access: AccessLevel): void {
  if (access === 'authenticated') return;
  if (!user.role) throw new ApiError('onboarding_required', 'Call POST /me/onboarding first');
  const isAllowed =
    access === 'onboarded' || access === user.role || (access === 'moderator' && user.isModerator);
  if (!isAllowed) throw new ApiError('forbidden', `The operation requires ${access} access`);
}
