import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/calendar';
import { rateLimits, sessions, signInCodes } from '../../src/database/schema/auth';
import { careLinks } from '../../src/database/schema/careLinks';
import { passkeyChallenges } from '../../src/database/schema/passkeys';
import { users } from '../../src/database/schema/users';
import {
  INCOMPLETE_ACCOUNT_RETENTION_MS,
  INVITATION_RETENTION_MS,
  purgeJob,
} from '../../src/modules/account/purge';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions';
import type { CareLinkRow } from '../../src/modules/careLinks/repository';
import { CHALLENGE_LIFETIME_MS } from '../../src/modules/passkeys/challenges';
import { getRegistrationOptions } from '../factories/passkeys';
import {
  createCareTeam,
  createEmailAddress,
  createPatient,
  createUser,
  createUserSession,
} from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { clock, context, database } from '../support/testServer';

async function createSignInCode(): Promise<string> {
  const email = createEmailAddress();
  await sendRequest(null, 'post', '/auth/code', { email });
  return email;
}

async function createRateLimitCounter(): Promise<string> {
  const key = randomUUID();
  await database.insert(rateLimits).values({ key, points: 1, expire: clock.nowMs + HOUR_MS });
  return key;
}

async function createLinkWithStatus(status: CareLinkRow['status']): Promise<string> {
  return (await createCareTeam({ status })).careLink.id;
}

async function runPurgeAfter(durationMs: number): Promise<void> {
  clock.advance(durationMs);
  await purgeJob.run(context);
}

describe.each([
  {
    title: 'a sign-in code',
    column: signInCodes.email,
    lifetimeMs: 10 * MINUTE_MS,
    createRow: createSignInCode,
  },
  {
    title: 'a passkey challenge',
    column: passkeyChallenges.challenge,
    lifetimeMs: CHALLENGE_LIFETIME_MS,
    createRow: async () => (await getRegistrationOptions(await createPatient())).challenge,
  },
  {
    title: 'a session',
    column: sessions.id,
    lifetimeMs: SESSION_IDLE_TIMEOUT_MS,
    createRow: async () => (await createPatient()).sessionId,
  },
  {
    title: 'a rate-limit counter',
    column: rateLimits.key,
    lifetimeMs: HOUR_MS,
    createRow: createRateLimitCounter,
  },
  {
    title: 'an unanswered invitation',
    column: careLinks.id,
    lifetimeMs: INVITATION_RETENTION_MS,
    createRow: () => createLinkWithStatus('invited'),
  },
  {
    title: 'a withdrawn invitation',
    column: careLinks.id,
    lifetimeMs: INVITATION_RETENTION_MS,
    createRow: () => createLinkWithStatus('revoked'),
  },
  {
    title: 'an account without onboarding',
    column: users.id,
    lifetimeMs: INCOMPLETE_ACCOUNT_RETENTION_MS,
    createRow: async () => (await createUser()).id,
  },
])('$title', ({ column, lifetimeMs, createRow }) => {
  it.each([
    { title: 'remains until its lifetime ends', ageMs: lifetimeMs - 1, expectedCount: 1 },
    { title: 'is deleted when its lifetime ends', ageMs: lifetimeMs, expectedCount: 0 },
  ])('$title', async ({ ageMs, expectedCount }) => {
    const key = await createRow();

    await runPurgeAfter(ageMs);

    expect(await database.$count(column.table, eq(column, key))).toBe(expectedCount);
  });
});

it.each(['active', 'removed'] as const)('keeps an old %s care link and its idle users', async (status) => {
  const id = await createLinkWithStatus(status);

  await runPurgeAfter(365 * DAY_MS);

  expect(await database.$count(careLinks, eq(careLinks.id, id))).toBe(1);
});

it('keeps an old account without onboarding whose user has just signed in again', async () => {
  const user = await createUser();
  clock.advance(INCOMPLETE_ACCOUNT_RETENTION_MS);
  await createUserSession(user);

  await runPurgeAfter(MINUTE_MS);

  expect(await database.$count(users, eq(users.id, user.id))).toBe(1);
});

it("disconnects an expired session's sockets", async () => {
  const disconnection = waitForEvent(await connectSocket(await createPatient()), 'disconnect');

  await runPurgeAfter(SESSION_IDLE_TIMEOUT_MS);

  expect(await disconnection).toBe('io server disconnect');
});

it("answers a purged session's refresh with session_expired, which keeps the phone's data", async () => {
  const { refreshToken } = await createPatient();
  await runPurgeAfter(SESSION_IDLE_TIMEOUT_MS);

  const response = await sendRequest(null, 'post', '/auth/refresh', { refreshToken });

  expect(getError(response)).toEqual({ status: 401, code: 'session_expired' });
});
