import { generateAuthenticationOptions } from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';
import { HOUR_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { passkeys } from '../../database/schema/passkeys';
import { ApiError } from '../../http/errors';
import type { SignInResult } from '../auth/schemas';
import { createSession } from '../auth/sessions';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from './challenges';
import { getRelyingPartyId } from './relyingParty';
import { signInOptionsSchema, type SignInOptions, type SignInRequest } from './schemas';
import { verifyAssertion } from './verification';

function consumeIpRateLimit(
  { config, rateLimiter }: AppContext,
  name: string,
  ipAddress: string,
): Promise<void> {
  return rateLimiter.consume(
    { name, maxCount: config.HOURLY_SIGN_IN_LIMIT_PER_IP, windowMs: HOUR_MS },
    ipAddress,
  );
}

/** The options list no credentials, so they are the same for every caller and reveal no account. */
export async function createSignInOptions(context: AppContext, ipAddress: string): Promise<SignInOptions> {
  await consumeIpRateLimit(context, 'passkey_options_ip', ipAddress);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(context, options.challenge, null);
  return signInOptionsSchema.parse(options);
}

export async function signInWithPasskey(
  context: AppContext,
  { credential, deviceName }: SignInRequest,
  ipAddress: string,
): Promise<SignInResult> {
  await consumeIpRateLimit(context, 'passkey_sign_in_ip', ipAddress);
  const [passkey] = await context.database
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, credential.id));
  const verification = passkey && (await verifyAssertion(context, credential, passkey));
  if (!verification || !(await consumeChallenge(context, verification.challenge, null))) {
    throw new ApiError(
      'invalid_passkey',
      'credential is unknown or invalid, or its challenge is expired or already used',
    );
  }

  await context.database
    .update(passkeys)
    .set({ signatureCount: verification.signatureCount, lastUsedAt: context.getNow() })
    .where(eq(passkeys.id, passkey.id));
  return createSession(context, passkey.userId, deviceName);
}
