import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import { sessions } from '../../src/database/schema/auth';
import { users } from '../../src/database/schema/users';
import { createKeyedHash } from '../../src/modules/auth/keyedHash';
import { tokenPairSchema, type TokenPair } from '../../src/modules/auth/schemas';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions';
import { createTokenSigner } from '../../src/modules/auth/tokenSigner';
import { createUser, createUserSession, type TestUser } from '../factories/users';
import { getError, sendRequest, type Caller } from '../support/requests';
import { clock, context, database } from '../support/testServer';

function getCurrentUser(caller: Caller | null) {
  return sendRequest(caller, 'get', '/me');
}

function postRefresh({ refreshToken }: Pick<TokenPair, 'refreshToken'>) {
  return sendRequest(null, 'post', '/auth/refresh', { refreshToken });
}

async function refreshTokens(tokens: TokenPair) {
  return tokenPairSchema.parse((await postRefresh(tokens)).body);
}

function signOut(user: TestUser) {
  return sendRequest(user, 'post', '/auth/sign-out');
}

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const user = await createUser();

    expect((await refreshTokens(user)).refreshToken).not.toBe(user.refreshToken);
  });

  it('stores the refresh token as a keyed hash', async () => {
    const user = await createUser();
    const { refreshToken } = await refreshTokens(user);

    const rows = await database.select().from(sessions).where(eq(sessions.id, user.sessionId));

    expect(rows).toMatchObject([{ refreshTokenHash: createKeyedHash(context.config, refreshToken) }]);
  });

  it('returns usable tokens to a retry a day after a lost response', async () => {
    const user = await createUser();
    await refreshTokens(user);
    clock.advance(DAY_MS);

    const tokens = await refreshTokens(user);

    expect([(await getCurrentUser(tokens)).status, (await postRefresh(tokens)).status]).toEqual([200, 200]);
  });

  it('returns the same tokens to concurrent requests', async () => {
    const user = await createUser();

    const [first, second] = await Promise.all([refreshTokens(user), refreshTokens(user)]);

    expect(second).toEqual(first);
  });

  it('revokes the session when a token is reused after its successor was used', async () => {
    const user = await createUser();
    const latestTokens = await refreshTokens(await refreshTokens(user));

    await postRefresh(user);

    expect(getError(await getCurrentUser(latestTokens)).code).toBe('session_revoked');
  });

  it('restarts the idle timeout', async () => {
    const user = await createUser();
    clock.advance(SESSION_IDLE_TIMEOUT_MS - MINUTE_MS);
    const tokens = await refreshTokens(user);
    clock.advance(DAY_MS);

    expect((await getCurrentUser(await refreshTokens(tokens))).status).toBe(200);
  });

  it('refuses an access token', async () => {
    const { accessToken } = await createUser();

    expect(getError(await postRefresh({ refreshToken: accessToken })).code).toBe('unauthenticated');
  });
});

describe('POST /auth/sign-out', () => {
  it("keeps the user's other session", async () => {
    const user = await createUser();
    const otherSession = await createUserSession(user);

    await signOut(user);

    expect((await getCurrentUser(otherSession)).status).toBe(200);
  });
});

describe('the cause of a 401', () => {
  it.each([null, { accessToken: 'malformed' }])('is unauthenticated for the caller %j', async (caller) => {
    expect(getError(await getCurrentUser(caller))).toEqual({ status: 401, code: 'unauthenticated' });
  });

  it('is unauthenticated for a refresh token used as a bearer token', async () => {
    const { refreshToken } = await createUser();

    expect(getError(await getCurrentUser({ accessToken: refreshToken })).code).toBe('unauthenticated');
  });

  it('is unauthenticated for a token signed with another secret', async () => {
    const { id: userId, sessionId } = await createUser();
    const signer = createTokenSigner('another-secret-with-at-least-32-characters', context.getNow);
    const accessToken = signer.sign('access', { userId, sessionId }, new Date(clock.nowMs + MINUTE_MS));

    expect(getError(await getCurrentUser({ accessToken })).code).toBe('unauthenticated');
  });

  it("is token_expired after the access token's lifetime", async () => {
    const tokens = await refreshTokens(await createUser());
    clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    expect(getError(await getCurrentUser(tokens))).toEqual({ status: 401, code: 'token_expired' });
  });

  it('is session_expired for a refresh after the idle timeout', async () => {
    const user = await createUser();
    clock.advance(SESSION_IDLE_TIMEOUT_MS);

    expect(getError(await postRefresh(user))).toEqual({ status: 401, code: 'session_expired' });
  });

  describe.each([
    { operation: 'GET /me', sendTokens: getCurrentUser },
    { operation: 'POST /auth/refresh', sendTokens: postRefresh },
  ])('for $operation', ({ sendTokens }) => {
    it('is session_revoked after sign-out', async () => {
      const user = await createUser();
      await signOut(user);

      expect(getError(await sendTokens(user))).toEqual({ status: 401, code: 'session_revoked' });
    });

    it('is account_deleted after the user is deleted', async () => {
      const user = await createUser();
      await database.delete(users).where(eq(users.id, user.id));

      expect(getError(await sendTokens(user))).toEqual({ status: 401, code: 'account_deleted' });
    });
  });
});
