import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { REACTION_KINDS, type ReactionKind } from '@domain/community';
import type { Database } from '../../database/client';
import { communityMembers, postReactions, postReports, posts } from '../../database/schema/community';
import { clinicianProfiles } from '../../database/schema/users';
import { memberColumns } from './members';
import type { PostRow } from './repository';
import type { CommunityMember, Post } from './schemas';
import { matchReadablePosts, type Viewer } from './visibility';

interface ReactionTotal {
  postId: string;
  kind: ReactionKind;
  count: number;
  isSelected: boolean;
}

async function loadAuthors(database: Database, userIds: string[]): Promise<Map<string, CommunityMember>> {
  const rows = await database
    .select({ userId: communityMembers.userId, ...memberColumns })
    .from(communityMembers)
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, communityMembers.userId))
    .where(inArray(communityMembers.userId, userIds));
  return new Map(rows.map(({ userId, ...member }) => [userId, member]));
}

async function countReplies(
  database: Database,
  viewer: Viewer,
  postIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await database
    .select({ parentId: posts.parentId, replyCount: count() })
    .from(posts)
    .where(and(inArray(posts.parentId, postIds), matchReadablePosts(viewer)))
    .groupBy(posts.parentId);
  return new Map(rows.map(({ parentId, replyCount }) => [parentId, replyCount]));
}

async function countReactions(
  database: Database,
  viewer: Viewer,
  postIds: string[],
): Promise<ReactionTotal[]> {
  const { postId, kind, userId } = postReactions;
  return database
    .select({ postId, kind, count: count(), isSelected: sql`max(${eq(userId, viewer.id)})`.mapWith(Boolean) })
    .from(postReactions)
    .where(inArray(postId, postIds))
    .groupBy(postId, kind);
}

async function listReportedPostIds(database: Database, viewer: Viewer, postIds: string[]): Promise<string[]> {
  const rows = await database
    .select({ postId: postReports.postId })
    .from(postReports)
    .where(and(inArray(postReports.postId, postIds), eq(postReports.reporterId, viewer.id)));
  return rows.map((row) => row.postId);
}

/** Adds authors and counts to `rows` in four queries, whatever the page size. */
export async function buildPostViews(database: Database, viewer: Viewer, rows: PostRow[]): Promise<Post[]> {
  if (rows.length === 0) return [];
  const postIds = rows.map((row) => row.id);
  const authorIds = rows.map((row) => row.authorId);
  const [authorsByUserId, replyCountsByPostId, reactionTotals, reportedPostIds] = await Promise.all([
    loadAuthors(database, authorIds),
    countReplies(database, viewer, postIds),
    countReactions(database, viewer, postIds),
    listReportedPostIds(database, viewer, postIds),
  ]);

  return rows.flatMap(({ id, parentId, authorId, topic, text, status, createdAt }) => {
    const author = authorsByUserId.get(authorId);
    // The author can delete their account between the queries.
    if (!author) return [];
    return {
      id,
      parentId,
      author,
      topic,
      text,
      hidden: status !== 'visible',
      isOwn: authorId === viewer.id,
      isReportedByViewer: reportedPostIds.includes(id),
      replyCount: replyCountsByPostId.get(id) ?? 0,
      reactions: REACTION_KINDS.map((kind) => {
        const total = reactionTotals.find((row) => row.postId === id && row.kind === kind);
        return { kind, count: total?.count ?? 0, isSelected: total?.isSelected ?? false };
      }),
      createdAt,
    };
  });
}
