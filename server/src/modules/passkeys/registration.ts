import { randomUUID } from 'node:crypto';
import { generateRegistrationOptions } from '@simplewebauthn/server';
import { isoUint8Array } from '@simplewebauthn/server/helpers';
import { and, desc, eq } from 'drizzle-orm';
import { HOUR_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { passkeys } from '../../database/schema/passkeys';
import { ApiError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import { getUser } from '../profile/repository';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from './challenges';
import { getRelyingPartyId, RELYING_PARTY_NAME } from './relyingParty';
import {
  registrationOptionsSchema,
  type Passkey,
  type RegistrationOptions,
  type RegistrationRequest,
} from './schemas';
import { verifyAttestation } from './verification';

export const MAX_PASSKEY_COUNT = 10;

const REGISTRATION_RATE_LIMIT: RateLimit = { name: 'passkey_registration', maxCount: 60, windowMs: HOUR_MS };

export function listPasskeys(
  { database }: AppContext,
  userId: string,
): Promise<(typeof passkeys.$inferSelect)[]> {
  return database
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.createdAt));
}

export async function deletePasskey({ database }: AppContext, userId: string, id: string): Promise<void> {
  const [deletion] = await database
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
  if (deletion.affectedRows === 0) throw new ApiError('not_found', `Passkey ${id} does not exist`);
}

async function enforceRegistrationLimits(
  { database, rateLimiter }: AppContext,
  userId: string,
): Promise<void> {
  await rateLimiter.consume(REGISTRATION_RATE_LIMIT, userId);
  const passkeyCount = await database.$count(passkeys, eq(passkeys.userId, userId));
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new ApiError('passkey_limit_reached', `An account has at most ${MAX_PASSKEY_COUNT} passkeys`, {
      maxCount: MAX_PASSKEY_COUNT,
    });
  }
}

export async function createRegistrationOptions(
  context: AppContext,
  userId: string,
): Promise<RegistrationOptions> {
  await enforceRegistrationLimits(context, userId);
  const { email, displayName } = await getUser(context.database, userId);
  const existingPasskeys = await listPasskeys(context, userId);
  const options = await generateRegistrationOptions({
    rpName: RELYING_PARTY_NAME,
    rpID: getRelyingPartyId(context.config),
    userID: isoUint8Array.fromUTF8String(userId),
    userName: email,
    userDisplayName: displayName || email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    // A discoverable credential identifies its account, so sign-in needs no e-mail address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, userId);
  return registrationOptionsSchema.parse(options);
}

export async function registerPasskey(
  context: AppContext,
  userId: string,
  { credential, deviceName }: RegistrationRequest,
): Promise<Passkey> {
  await enforceRegistrationLimits(context, userId);
  const verification = await verifyAttestation(context, credential);
  if (!verification || !(await consumeChallenge(context, verification.challenge, userId))) {
    throw new ApiError(
      'invalid_attestation',
      'credential is invalid, or its challenge is expired or already used',
    );
  }

  const passkey = { id: randomUUID(), deviceName, createdAt: context.getNow(), lastUsedAt: null };
  try {
    await context.database.insert(passkeys).values({ ...passkey, ...verification.credential, userId });
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    throw new ApiError('invalid_attestation', 'credential.id is already registered');
  }
  return passkey;
}
