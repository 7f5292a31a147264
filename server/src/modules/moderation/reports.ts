import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { HOUR_MS } from '@domain/calendar';
import { AUTO_HIDE_REPORT_COUNT, REPORT_REASONS } from '@domain/community';
import type { AppContext } from '../../context';
import { postReports, posts } from '../../database/schema/community';
import { ApiError } from '../../http/errors';
import { lockPost } from '../community/repository';
import { sendPush } from '../notifications/delivery';

/** Matches the reports that count, which are those that no restore has dismissed. */
export function matchActiveReports(postIds: string[]): SQL | undefined {
  return and(inArray(postReports.postId, postIds), isNull(postReports.dismissedAt));
}

/** A repeated report, or one on a post that is already hidden, succeeds and changes nothing. */
export async function reportPost(
  context: AppContext,
  reporterId: string,
  postId: string,
  reasonText: string | null,
): Promise<void> {
  const { config, database, rateLimiter, getNow } = context;
  await rateLimiter.consume(
    { name: 'community_report', maxCount: config.HOURLY_POST_REPORT_LIMIT_PER_USER, windowMs: HOUR_MS },
    reporterId,
  );
  const knownReason = REPORT_REASONS.find((reason) => reason === reasonText);

  const hiddenPost = await database.transaction(async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (post.authorId === reporterId) {
      throw new ApiError('own_post', `The author cannot report post ${postId}`);
    }
    if (post.status !== 'visible') return null;

    const [result] = await transaction
      .insert(postReports)
      .ignore()
      .values({
        postId,
        reporterId,
        reason: knownReason ?? 'other',
        note: knownReason ? null : reasonText,
        createdAt: getNow(),
      });
    if (result.affectedRows === 0) return null;

    const reportCount = await transaction.$count(postReports, matchActiveReports([postId]));
    const status = reportCount >= AUTO_HIDE_REPORT_COUNT ? 'hidden' : 'visible';
    await transaction
      .update(posts)
      .set({ status, queuedAt: post.queuedAt ?? getNow() })
      .where(eq(posts.id, postId));
    return status === 'hidden' ? post : null;
  });
  if (hiddenPost) {
    await sendPush(context, hiddenPost.authorId, { type: 'community_hidden', resourceId: hiddenPost.id });
  }
}
