import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { HOUR_MS } from '@domain/calendar';
import { getResponseType } from '@domain/screening/categories';
import { screenMessage } from '@domain/screening/screenMessage';
import type { AppContext } from '../../context';
import { getDatabaseErrorCode, type Database, type Transaction } from '../../database/client';
import { postReactions, posts } from '../../database/schema/community';
import { ApiError } from '../../http/errors';
import type { SessionUser } from '../auth/access';
import { ensureMember } from './members';
import { notifyAuthor } from './notifications';
import { buildPostViews } from './postViews';
import { findPost, lockPost, requirePost, type PostRow } from './repository';
import type { CreatedPost, PostRequest, ReactionParams } from './schemas';
import { buildReadCondition, loadViewer, type Viewer } from './visibility';

/** Only a visible post in the feed accepts replies and reactions, from moderators too. */
function lockVisiblePost(transaction: Transaction, viewer: Viewer, postId: string): Promise<PostRow> {
  const condition = and(isNull(posts.parentId), eq(posts.status, 'visible'), buildReadCondition(viewer));
  return lockPost(transaction, postId, condition);
}

async function insertPost(
  context: AppContext,
  author: Viewer,
  values: typeof posts.$inferInsert,
): Promise<void> {
  const { config, database, rateLimiter } = context;
  const rateLimit = values.parentId
    ? { name: 'community_reply', maxCount: config.HOURLY_REPLY_LIMIT_PER_USER }
    : { name: 'community_post', maxCount: config.HOURLY_POST_LIMIT_PER_USER };
  await rateLimiter.consume({ ...rateLimit, windowMs: HOUR_MS }, author.id);
  await ensureMember(database, author.id);

  try {
    const parent = await database.transaction(async (transaction) => {
      const lockedParent = values.parentId
        ? await lockVisiblePost(transaction, author, values.parentId)
        : null;
      await transaction.insert(posts).values(values);
      return lockedParent;
    });
    if (parent && parent.authorId !== author.id) await notifyAuthor(context, parent, 'community_reply');
  } catch (error) {
    // A duplicate key means that a concurrent retry inserted the post and sent the push.
    if (getDatabaseErrorCode(error) !== 'ER_DUP_ENTRY') throw error;
  }
}

/** Creates a reply to `parentId`, or a post in the feed when `parentId` is null. */
export async function createPost(
  context: AppContext,
  user: SessionUser,
  parentId: string | null,
  { id = randomUUID(), text, topic }: PostRequest,
): Promise<CreatedPost> {
  const { database, getNow } = context;
  const author = await loadViewer(database, user);
  if (!(await findPost(database, id)))
    await insertPost(context, author, {
      id,
      authorId: author.id,
      parentId,
      topic,
      text,
      createdAt: getNow(),
    });

  const row = requirePost(await findPost(database, id), id);
  if (row.authorId !== author.id || row.parentId !== parentId || row.text !== text)
    throw new ApiError('post_id_conflict', `id ${id} belongs to a post with another author, parent or text`);
  const [post] = await buildPostViews(database, author, [row]);
  return { ...requirePost(post, id), responseType: getResponseType(screenMessage(text)) };
}

/** Succeeds for a missing post, so that a retry after a lost response is not an error. */
export async function deletePost(database: Database, userId: string, postId: string): Promise<void> {
  const post = await findPost(database, postId);
  if (!post) return;
  if (post.authorId !== userId) throw new ApiError('forbidden', `Only the author can delete post ${postId}`);
  await database.delete(posts).where(eq(posts.id, postId));
}

export async function addReaction(
  database: Database,
  user: SessionUser,
  { id, kind }: ReactionParams,
): Promise<void> {
  const viewer = await loadViewer(database, user);
  await database.transaction(async (transaction) => {
    await lockVisiblePost(transaction, viewer, id);
    await transaction.insert(postReactions).ignore().values({ postId: id, kind, userId: viewer.id });
  });
}

export async function removeReaction(
  database: Database,
  userId: string,
  { id, kind }: ReactionParams,
): Promise<void> {
  await database
    .delete(postReactions)
    .where(and(eq(postReactions.postId, id), eq(postReactions.kind, kind), eq(postReactions.userId, userId)));
}
