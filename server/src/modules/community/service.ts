import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { HOUR_MS } from '@domain/calendar';
import { getResponseType } from '@domain/screening/categories';
import { screenMessage } from '@domain/screening/screenMessage';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { isDuplicateKeyError } from '../../database/errors';
import { posts } from '../../database/schema/community';
import { ApiError } from '../../http/errors';
import type { SessionUser } from '../auth/access';
import { sendPush } from '../notifications/delivery';
import { ensureMember } from './members';
import { buildPostViews } from './postViews';
import { findPost, requirePost } from './repository';
import type { CreatedPost, PostRequest } from './schemas';
import { loadViewer, lockVisiblePost, type Viewer } from './visibility';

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
    if (parent && parent.authorId !== author.id) {
      await sendPush(context, parent.authorId, { type: 'community_reply', resourceId: parent.id });
    }
  } catch (error) {
    // A duplicate key means that a concurrent retry inserted the post and sent the push.
    if (!isDuplicateKeyError(error)) throw error;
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
  if (!(await findPost(database, id))) {
    await insertPost(context, author, {
      id,
      authorId: author.id,
      parentId,
      topic,
      text,
      createdAt: getNow(),
    });
  }

  const row = requirePost(await findPost(database, id), id);
  if (row.authorId !== author.id || row.parentId !== parentId || row.text !== text) {
    throw new ApiError('post_id_conflict', `id ${id} belongs to a post with another author, parent or text`);
  }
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
