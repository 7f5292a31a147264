import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ModerationAction, PostStatus } from '@domain/community';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { communityMembers, moderationActions, postReports, posts } from '../../database/schema/community';
import { ApiError } from '../../http/errors';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import { ensureMember } from '../community/members';
import { lockPost } from '../community/repository';
import { sendPush } from '../notifications/delivery';
import { matchActiveReports } from './reports';
import type { ActionRecord, ActionRequest } from './schemas';

const STATUS_BY_ACTION: Record<ModerationAction, PostStatus> = {
  hide: 'hidden',
  restore: 'visible',
  remove: 'removed',
};

/** Repeating the last action on a post with no new report changes and records nothing. */
export async function moderatePost(
  context: AppContext,
  moderatorId: string,
  { postId, action }: ActionRequest,
): Promise<void> {
  const { database, getNow } = context;
  const status = STATUS_BY_ACTION[action];
  // The action log shows the moderator by alias.
  await ensureMember(database, moderatorId);

  const previousPost = await database.transaction(async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (post.authorId === moderatorId) {
      throw new ApiError('own_post', `The author cannot moderate post ${postId}`);
    }
    if (post.status === status && post.queuedAt === null) return post;
    if (post.status === 'removed') {
      throw new ApiError('post_removed', `Post ${postId} was permanently removed`);
    }

    const activeReportCondition = matchActiveReports([postId]);
    const reportCount = await transaction.$count(postReports, activeReportCondition);
    if (action === 'restore') {
      await transaction.update(postReports).set({ dismissedAt: getNow() }).where(activeReportCondition);
    }
    await transaction.update(posts).set({ status, queuedAt: null }).where(eq(posts.id, postId));
    await transaction
      .insert(moderationActions)
      .values({ id: randomUUID(), postId, moderatorId, action, reportCount, createdAt: getNow() });
    return post;
  });
  if (status !== 'visible' && status !== previousPost.status) {
    await sendPush(context, previousPost.authorId, { type: 'community_hidden', resourceId: previousPost.id });
  }
}

export async function listActions(database: Database, query: PageQuery): Promise<Page<ActionRecord>> {
  const { id, postId, moderatorId, action, reportCount, createdAt } = moderationActions;
  const keyset = buildKeyset({ time: createdAt, id }, query);
  const rows = await database
    .select({ id, postId, moderatorAlias: communityMembers.alias, action, reportCount, createdAt })
    .from(moderationActions)
    .leftJoin(communityMembers, eq(communityMembers.userId, moderatorId))
    .where(keyset.condition)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, (row) => ({ time: row.createdAt, id: row.id }));
}
