import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '@domain/calendar';
import { SIGN_IN_CODE_LENGTH, type Language } from '@domain/profile';
import type { AppContext } from '../../context';
import { signInCodes } from '../../database/schema/auth';
import { users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { sendRequiredEmail } from '../notifications/delivery';
import { composeSignInEmail } from './emails';
import { createKeyedHash } from './keyedHash';
import type { SignInResult, VerifyCodeRequest } from './schemas';
import { createSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode({ config }: AppContext, email: string, code: string): string {
  return createKeyedHash(config, `${email}:${code}`);
}

/** Does not read `users`, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendSignInCode(
  context: AppContext,
  email: string,
  language: Language,
  ipAddress: string,
): Promise<void> {
  const { config, database, rateLimiter } = context;
  await rateLimiter.consume(
    { name: 'sign_in_ip', maxCount: config.HOURLY_SIGN_IN_LIMIT_PER_IP, windowMs: HOUR_MS },
    ipAddress,
  );
  const emailLimit = {
    name: 'sign_in_email',
    maxCount: config.HOURLY_SIGN_IN_LIMIT_PER_EMAIL,
    windowMs: HOUR_MS,
  };
  await rateLimiter.consume(emailLimit, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await sendRequiredEmail(context, {
      to: email,
      ...composeSignInEmail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (error) {
    // An SMTP outage must not lock the address out. The code is not stored, so the refund allows no extra guesses.
    await rateLimiter.refund(emailLimit, email);
    throw error;
  }

  const codeColumns = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...codeColumns })
    .onDuplicateKeyUpdate({ set: codeColumns });
}

/** Each statement is atomic, so concurrent requests can neither exceed the attempt limit nor share a code. */
async function consumeSignInCode(context: AppContext, email: string, code: string): Promise<boolean> {
  const [attempt] = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, context.getNow()),
      ),
    );
  if (attempt.affectedRows === 0) return false;

  const [deletion] = await context.database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))));
  return deletion.affectedRows === 1;
}

async function findOrCreateUserId({ database, getNow }: AppContext, email: string): Promise<string> {
  const [existingUser] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (existingUser) return existingUser.id;
  const id = randomUUID();
  await database.insert(users).values({ id, email, createdAt: getNow() });
  return id;
}

export async function signInWithCode(
  context: AppContext,
  { email, code, deviceName }: VerifyCodeRequest,
): Promise<SignInResult> {
  if (!(await consumeSignInCode(context, email, code))) {
    throw new ApiError(
      'invalid_code',
      `code is wrong, expired, already used or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  return createSession(context, await findOrCreateUserId(context, email), deviceName);
}
