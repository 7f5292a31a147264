import { randomInt, randomUUID } from 'node:crypto';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { MAX_ALIAS_LENGTH, MIN_ALIAS_LENGTH } from '@domain/community';
import { findAliasError, type AliasError } from '@domain/communityAlias';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { isDuplicateKeyError } from '../../database/errors';
import { communityMembers, posts } from '../../database/schema/community';
import { clinicianProfiles } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { getUser } from '../profile/repository';
import type { Membership, MembershipUpdate } from './schemas';

type MemberRow = typeof communityMembers.$inferSelect;

const ALIAS_WORD_LISTS = [
  ['amber', 'brave', 'cedar', 'coral', 'gentle', 'maple', 'misty', 'quiet', 'steady', 'sunny'],
  ['badger', 'comet', 'finch', 'harbor', 'heron', 'meadow', 'otter', 'pebble', 'river', 'willow'],
];
const ALIAS_SUFFIX_COUNT = 10_000;
const MAX_ALIAS_ATTEMPT_COUNT = 10;
const MAX_NOTICE_COUNT = 20;

const ALIAS_ERROR_MESSAGES: Record<AliasError, string> = {
  alias_invalid: `alias must be ${MIN_ALIAS_LENGTH} to ${MAX_ALIAS_LENGTH} letters, digits or underscores`,
  alias_reserved: 'alias contains a reserved word',
  alias_reveals_identity: "alias contains part of the patient's displayName or email",
};

/** Requires a left join of `clinicianProfiles`. */
export const memberColumns = {
  id: communityMembers.publicId,
  alias: communityMembers.alias,
  selfDeclaredSpecialty: clinicianProfiles.specialty,
};

function generateAlias(): string {
  const words = ALIAS_WORD_LISTS.map((wordList) => wordList[randomInt(wordList.length)]);
  return `${words.join('_')}${randomInt(ALIAS_SUFFIX_COUNT)}`;
}

/** Returns the user's member row, and creates it with a generated alias on first use. */
export async function ensureMember(database: Database, userId: string): Promise<MemberRow> {
  for (let attemptCount = 0; attemptCount < MAX_ALIAS_ATTEMPT_COUNT; attemptCount++) {
    const [member] = await database
      .select()
      .from(communityMembers)
      .where(eq(communityMembers.userId, userId));
    if (member) return member;
    // Throws for a deleted user, whose foreign key error `ignore` would hide.
    await getUser(database, userId);
    // Inserts nothing when the alias is taken or a concurrent request created the member.
    await database
      .insert(communityMembers)
      .ignore()
      .values({ userId, publicId: randomUUID(), alias: generateAlias() });
  }
  throw new Error(`No unused alias was generated in ${MAX_ALIAS_ATTEMPT_COUNT} attempts`);
}

export async function getMembership(database: Database, userId: string): Promise<Membership> {
  const { alias, guidelinesAcceptedAt } = await ensureMember(database, userId);
  const moderatedPosts = await database
    .select()
    .from(posts)
    .where(and(eq(posts.authorId, userId), ne(posts.status, 'visible')))
    .orderBy(desc(posts.createdAt))
    .limit(MAX_NOTICE_COUNT);
  return {
    alias,
    hasAcceptedGuidelines: guidelinesAcceptedAt !== null,
    notices: moderatedPosts.map((post) => ({ ...post, isAwaitingReview: post.queuedAt !== null })),
  };
}

async function setAlias(database: Database, userId: string, alias: string): Promise<void> {
  const aliasError = findAliasError(alias, await getUser(database, userId));
  if (aliasError) throw new ApiError(aliasError, ALIAS_ERROR_MESSAGES[aliasError]);
  try {
    await database.update(communityMembers).set({ alias }).where(eq(communityMembers.userId, userId));
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    throw new ApiError('alias_taken', 'alias belongs to another member');
  }
}

/** Writes only the given fields, so that concurrent updates of different fields do not overwrite each other. */
export async function updateMembership(
  { database, getNow }: AppContext,
  userId: string,
  { alias, hasAcceptedGuidelines }: MembershipUpdate,
): Promise<Membership> {
  await ensureMember(database, userId);
  if (alias !== undefined) await setAlias(database, userId, alias);
  if (hasAcceptedGuidelines) {
    await database
      .update(communityMembers)
      .set({ guidelinesAcceptedAt: getNow() })
      .where(and(eq(communityMembers.userId, userId), isNull(communityMembers.guidelinesAcceptedAt)));
  }
  return getMembership(database, userId);
}
