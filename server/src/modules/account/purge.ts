import { and, eq, gt, inArray, isNull, lte, notExists, type SQL } from 'drizzle-orm';
import type { AnyMySqlColumn } from 'drizzle-orm/mysql-core';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { rateLimits, sessions, signInCodes } from '../../database/schema/auth';
import { careLinks } from '../../database/schema/careLinks';
import { passkeyChallenges } from '../../database/schema/passkeys';
import { users } from '../../database/schema/users';
import type { Job } from '../../jobs';

export const INVITATION_RETENTION_MS = 30 * DAY_MS;
export const INCOMPLETE_ACCOUNT_RETENTION_MS = 30 * DAY_MS;

const PURGE_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Deletes by primary key, one row at a time, because a range delete locks every row that it scans and can
 * deadlock with requests. Each delete repeats `condition`, which spares a row that was renewed in between.
 * Returns the keys of the deleted rows.
 */
async function deleteMatchingRows(
  database: Database,
  primaryKey: AnyMySqlColumn<{ data: string; notNull: true }>,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await database.select({ key: primaryKey }).from(primaryKey.table).where(condition);
  const deletedKeys: string[] = [];
  for (const { key } of rows) {
    const [deletion] = await database.delete(primaryKey.table).where(and(eq(primaryKey, key), condition));
    if (deletion.affectedRows > 0) deletedKeys.push(key);
  }
  return deletedKeys;
}

/** An unanswered, declined or withdrawn invitation holds the address of a person who never joined the team. */
function matchStaleInvitations(now: Date): SQL | undefined {
  const cutoff = new Date(now.getTime() - INVITATION_RETENTION_MS);
  return and(inArray(careLinks.status, ['invited', 'revoked']), lte(careLinks.createdAt, cutoff));
}

function matchIncompleteAccounts(database: Database, now: Date): SQL | undefined {
  const cutoff = new Date(now.getTime() - INCOMPLETE_ACCOUNT_RETENTION_MS);
  const recentSessions = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, users.id), gt(sessions.refreshedAt, cutoff)));
  return and(isNull(users.role), lte(users.createdAt, cutoff), notExists(recentSessions));
}

async function purgeExpiredData({ database, realtime, getNow }: AppContext): Promise<void> {
  const now = getNow();
  const sessionIds = await deleteMatchingRows(database, sessions.id, lte(sessions.expiresAt, now));
  for (const sessionId of sessionIds) realtime.disconnect(sessionId);

  await deleteMatchingRows(database, signInCodes.email, lte(signInCodes.expiresAt, now));
  await deleteMatchingRows(database, passkeyChallenges.challenge, lte(passkeyChallenges.expiresAt, now));
  await deleteMatchingRows(database, rateLimits.key, lte(rateLimits.expire, now.getTime()));
  await deleteMatchingRows(database, careLinks.id, matchStaleInvitations(now));
  await deleteMatchingRows(database, users.id, matchIncompleteAccounts(database, now));
}

export const purgeJob: Job = {
  name: 'purgeExpiredData',
  intervalMs: PURGE_INTERVAL_MS,
  run: purgeExpiredData,
};
