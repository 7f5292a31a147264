import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { sessions } from '../../database/schema/auth';
import { users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { getUser } from '../profile/repository';
import { createKeyedHash } from './keyedHash';
import type { SignInResult, TokenPair } from './schemas';
import type { TokenClaims } from './tokenSigner';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

function signTokenPair(
  { tokenSigner, getNow }: AppContext,
  claims: TokenClaims,
  nonce: string,
  sessionExpiresAt: Date,
): TokenPair {
  return {
    accessToken: tokenSigner.sign('access', claims, new Date(getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS)),
    refreshToken: tokenSigner.sign('refresh', { ...claims, nonce }, sessionExpiresAt),
  };
}

export async function createSession(
  context: AppContext,
  userId: string,
  deviceName: string | null,
): Promise<SignInResult> {
  const now = context.getNow();
  const sessionId = randomUUID();
  const expiresAt = new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
  const tokens = signTokenPair(context, { userId, sessionId }, randomUUID(), expiresAt);
  await context.database.insert(sessions).values({
    id: sessionId,
    userId,
    refreshTokenHash: createKeyedHash(context.config, tokens.refreshToken),
    deviceName,
    createdAt: now,
    refreshedAt: now,
    expiresAt,
  });
  return { ...tokens, user: await getUser(context.database, userId) };
}

export async function revokeSession(
  { database, realtime }: AppContext,
  { userId, sessionId }: TokenClaims,
): Promise<void> {
  const [result] = await database
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  if (result.affectedRows > 0) realtime.disconnect(sessionId);
}

/**
 * The successor is derived from `tokenHash`, so a retry after a lost response receives the same refresh token.
 * Returns null when the session is gone or the token is older than the previous one.
 */
function rotateRefreshToken(
  context: AppContext,
  claims: TokenClaims,
  tokenHash: string,
): Promise<TokenPair | null> {
  return context.database.transaction(async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.id, claims.sessionId))
      .for('update');
    if (session?.previousRefreshTokenHash === tokenHash) {
      return signTokenPair(context, claims, tokenHash, session.expiresAt);
    }
    if (session?.refreshTokenHash !== tokenHash) return null;

    const refreshedAt = context.getNow();
    const expiresAt = new Date(refreshedAt.getTime() + SESSION_IDLE_TIMEOUT_MS);
    const tokens = signTokenPair(context, claims, tokenHash, expiresAt);
    const refreshTokenHash = createKeyedHash(context.config, tokens.refreshToken);
    await transaction
      .update(sessions)
      .set({ refreshTokenHash, previousRefreshTokenHash: tokenHash, refreshedAt, expiresAt })
      .where(eq(sessions.id, session.id));
    return tokens;
  });
}

export async function refreshSession(context: AppContext, refreshToken: string): Promise<TokenPair> {
  const { isExpired, ...claims } = context.tokenSigner.verify('refresh', refreshToken);
  const userCount = await context.database.$count(users, eq(users.id, claims.userId));
  if (userCount === 0) throw new ApiError('account_deleted', 'The account was deleted');
  if (isExpired) throw new ApiError('session_expired', 'The refresh token expired');

  const tokens = await rotateRefreshToken(context, claims, createKeyedHash(context.config, refreshToken));
  if (tokens) return tokens;
  // Reuse of an outdated refresh token indicates that it was copied, so the session ends for every holder.
  await revokeSession(context, claims);
  throw new ApiError('session_revoked', 'The session was revoked');
}
