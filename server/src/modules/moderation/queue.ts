import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { REPORT_REASONS } from '@domain/community';
import type { Database } from '../../database/client';
import { postReports, posts } from '../../database/schema/community';
import { buildKeyset, createPage, type Page } from '../../http/pagination';
import { buildPostViews } from '../community/postViews';
import type { Post } from '../community/schemas';
import { matchActiveReports } from './reports';
import type { QueueItem, QueueQuery } from './schemas';

const QUEUE_DEFINITIONS = {
  pending: { condition: isNotNull(posts.queuedAt), time: posts.queuedAt, direction: 'asc' },
  hidden: {
    condition: and(isNull(posts.queuedAt), eq(posts.status, 'hidden')),
    time: posts.createdAt,
    direction: 'desc',
  },
} as const;

function buildQueueItem(post: Post, pageReports: (typeof postReports.$inferSelect)[]): QueueItem {
  const reports = pageReports.filter((report) => report.postId === post.id);
  return {
    ...post,
    reportCount: reports.length,
    reasons: REPORT_REASONS.map((reason) => ({
      reason,
      count: reports.filter((report) => report.reason === reason).length,
    })).filter(({ count }) => count > 0),
    notes: reports.flatMap((report) => report.note ?? []),
  };
}

export async function listQueue(
  database: Database,
  moderatorId: string,
  query: QueueQuery,
): Promise<Page<QueueItem>> {
  const { condition, time, direction } = QUEUE_DEFINITIONS[query.state];
  const keyset = buildKeyset({ time, id: posts.id }, query, direction);
  const rows = await database
    .select()
    .from(posts)
    .where(and(condition, ne(posts.authorId, moderatorId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const page = createPage(rows, query, (row) => ({ time: row.queuedAt ?? row.createdAt, id: row.id }));

  // Blocks do not apply, or an author could avoid review by blocking the moderators.
  const viewer = { id: moderatorId, isModerator: true, blockedUserIds: [] };
  const [postViews, reports] = await Promise.all([
    buildPostViews(database, viewer, page.items),
    database
      .select()
      .from(postReports)
      .where(matchActiveReports(page.items.map((row) => row.id))),
  ]);
  return { items: postViews.map((post) => buildQueueItem(post, reports)), nextCursor: page.nextCursor };
}
