import { HOUR_MS } from '@domain/calendar';
import { REACTION_KINDS, type PostTopic, type ReactionKind } from '@domain/community';
import type { AppContext } from '../../src/context';
import { communityMembers, postReactions, posts } from '../../src/database/schema/community';
import { findPost } from '../../src/modules/community/repository';
import { setModeratorFlag } from '../../src/modules/moderation/moderators';
import { reportPost } from '../../src/modules/moderation/reports';
import { createSeedId, defineSeedAccount, seedAccount, type SeedAccount } from './accounts';
import { COMMUNITY_THREADS, type SeedPost, type SeedThread } from './communityThreads';
import { createRandomSource } from './random';
import { DIETITIAN, FINGER_STICK_PATIENT, MODERATOR, SENSOR_PATIENT } from './testLogins';

/** The physician has no alias yet, so that login shows the first visit. */
const TEST_LOGINS_BY_ALIAS: Record<string, SeedAccount> = {
  steady_heron: SENSOR_PATIENT,
  chai_and_walks: FINGER_STICK_PATIENT,
  dietitian_tom: DIETITIAN,
  harbor_light: MODERATOR,
};

/** Readers only react and report. */
const READER_ALIASES = Array.from({ length: 16 }, (_item, index) => `quiet_reader${index + 1}`);

const REACTION_PROBABILITIES: Record<PostTopic | 'none', Record<ReactionKind, number>> = {
  win: { heart: 0.7, hug: 0.15, clap: 0.9 },
  need_support: { heart: 0.5, hug: 0.9, clap: 0 },
  question: { heart: 0.25, hug: 0, clap: 0.05 },
  none: { heart: 0.6, hug: 0.1, clap: 0.2 },
};

function getAccount(alias: string): SeedAccount {
  return (
    TEST_LOGINS_BY_ALIAS[alias] ??
    defineSeedAccount(`${alias}@evenday.invalid`, 'Community member', {
      ...SENSOR_PATIENT.profile,
      displayName: 'Community Member',
    })
  );
}

async function seedMember(context: AppContext, alias: string): Promise<void> {
  const account = getAccount(alias);
  await seedAccount(context, account);
  await context.database
    .insert(communityMembers)
    .ignore()
    .values({
      userId: account.id,
      publicId: createSeedId(`member:${alias}`),
      alias,
      guidelinesAcceptedAt: context.getNow(),
    });
}

async function seedPost(
  context: AppContext,
  { alias, text, reportReasons = [] }: SeedPost,
  fields: Omit<typeof posts.$inferInsert, 'authorId' | 'text'>,
): Promise<void> {
  await context.database.insert(posts).values({ ...fields, authorId: getAccount(alias).id, text });
  for (const [index, readerAlias] of READER_ALIASES.entries()) {
    const reason = reportReasons[index];
    if (reason) await reportPost(context, getAccount(readerAlias).id, fields.id, reason);
  }
}

async function seedReactions(
  { database }: AppContext,
  postId: string,
  topic: PostTopic | null,
): Promise<void> {
  const getRandom = createRandomSource(postId);
  const reactions = READER_ALIASES.flatMap((alias) =>
    REACTION_KINDS.filter((kind) => getRandom(0, 1) < REACTION_PROBABILITIES[topic ?? 'none'][kind]).map(
      (kind) => ({ postId, kind, userId: getAccount(alias).id }),
    ),
  );
  await database.insert(postReactions).values(reactions);
}

async function seedThread(context: AppContext, thread: SeedThread): Promise<void> {
  const id = createSeedId(`post:${thread.text}`);
  if (await findPost(context.database, id)) return;
  const ageMs = thread.ageHours * HOUR_MS;
  const createdAtMs = context.getNow().getTime() - ageMs;
  const replyIntervalMs = Math.min(HOUR_MS, ageMs / (thread.replies.length + 1));

  await seedPost(context, thread, { id, topic: thread.topic, createdAt: new Date(createdAtMs) });
  if (!thread.reportReasons) await seedReactions(context, id, thread.topic);
  for (const [index, reply] of thread.replies.entries()) {
    const createdAt = new Date(createdAtMs + (index + 1) * replyIntervalMs);
    await seedPost(context, reply, { id: createSeedId(`reply:${id}:${index}`), parentId: id, createdAt });
  }
}

export async function seedCommunity(context: AppContext): Promise<void> {
  await setModeratorFlag(context.database, MODERATOR.email, true);
  const authorAliases = COMMUNITY_THREADS.flatMap((thread) => [thread, ...thread.replies]).map(
    ({ alias }) => alias,
  );
  for (const alias of new Set([...authorAliases, ...READER_ALIASES])) await seedMember(context, alias);
  for (const thread of COMMUNITY_THREADS) await seedThread(context, thread);
}
