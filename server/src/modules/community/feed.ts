import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { posts } from '../../database/schema/community';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import type { SessionUser } from '../auth/access';
import { buildPostViews } from './postViews';
import { findPost, requirePost } from './repository';
import type { FeedQuery, Post, PostDetail } from './schemas';
import { loadViewer, matchReadablePosts, type Viewer } from './visibility';

async function loadPostPage(
  database: Database,
  viewer: Viewer,
  condition: SQL | undefined,
  query: PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<Post>> {
  const keyset = buildKeyset({ time: posts.createdAt, id: posts.id }, query, direction);
  const rows = await database
    .select()
    .from(posts)
    .where(and(condition, matchReadablePosts(viewer), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const { items, nextCursor } = createPage(rows, query, ({ createdAt, id }) => ({ time: createdAt, id }));
  return { items: await buildPostViews(database, viewer, items), nextCursor };
}

export async function listPosts(
  database: Database,
  user: SessionUser,
  query: FeedQuery,
): Promise<Page<Post>> {
  const condition = and(isNull(posts.parentId), query.topic && eq(posts.topic, query.topic));
  return loadPostPage(database, await loadViewer(database, user), condition, query, 'desc');
}

export async function getPostDetail(
  database: Database,
  user: SessionUser,
  postId: string,
  replyQuery: PageQuery,
): Promise<PostDetail> {
  const viewer = await loadViewer(database, user);
  const row = await findPost(database, postId, and(isNull(posts.parentId), matchReadablePosts(viewer)));
  const [[post], replies] = await Promise.all([
    buildPostViews(database, viewer, [requirePost(row, postId)]),
    loadPostPage(database, viewer, eq(posts.parentId, postId), replyQuery, 'asc'),
  ]);
  return { ...requirePost(post, postId), replies };
}
