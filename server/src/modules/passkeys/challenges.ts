import { and, eq, gt, isNull } from 'drizzle-orm';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { passkeyChallenges } from '../../database/schema/passkeys';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the registering user, or null for a sign-in. */
export async function storeChallenge(
  { database, getNow }: AppContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(getNow().getTime() + CHALLENGE_LIFETIME_MS);
  await database.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Returns whether `challenge` was valid for `userId`. The delete is atomic, so only one request can use it. */
export async function consumeChallenge(
  { database, getNow }: AppContext,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const [deletion] = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
        gt(passkeyChallenges.expiresAt, getNow()),
      ),
    );
  return deletion.affectedRows === 1;
}
