import { and, eq, sql } from 'drizzle-orm';
import type { UserRole } from '@domain/profile';
import type { AppContext } from '../../context';
import { defineBatchedOperation } from '../../database/batchedOperation';
import { matchAnyValue } from '../../database/expressions';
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

interface SessionRow {
  role: UserRole | null;
  isModerator: boolean;
  /** Null when the user has no such session. */
  expiresAt: Date | null;
}

/** Resolves to undefined when the user does not exist. */
const selectSession = defineBatchedOperation<TokenClaims, SessionRow | undefined>((database) => {
  const query = database
    .select({
      userId: users.id,
      role: users.role,
      isModerator: users.isModerator,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
    })
    .from(users)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, users.id), matchAnyValue(sessions.id, sql.placeholder('sessionIds'))),
    )
    .where(matchAnyValue(users.id, sql.placeholder('userIds')))
    .prepare();

  return async (claims) => {
    const rows = await query.execute({
      userIds: claims.map(({ userId }) => userId),
      sessionIds: claims.map(({ sessionId }) => sessionId),
    });
    return claims.map(({ userId, sessionId }) => {
      const user = rows.find((row) => row.userId === userId);
      const session = rows.find((row) => row.userId === userId && row.sessionId === sessionId);
      return (
        user && { role: user.role, isModerator: user.isModerator, expiresAt: session?.expiresAt ?? null }
      );
    });
  };
});

/** Reads the session on every request, so that sign-out and account deletion take effect immediately. */
export async function authenticateSession(
  { database, getNow }: AppContext,
  { userId, sessionId }: TokenClaims,
): Promise<SessionUser> {
  const row = await selectSession(database, { userId, sessionId });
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
  const claims = context.tokenSigner.verify('access', accessToken);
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
