import { and, eq, inArray, isNull, notInArray, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/client';
import { communityBlocks, posts } from '../../database/schema/community';
import type { SessionUser } from '../auth/access';
import { lockPost, type PostRow } from './repository';

export interface Viewer {
  id: string;
  isModerator: boolean;
  /** A block applies in both directions. */
  blockedUserIds: string[];
}

export async function loadViewer(database: Database, { id, isModerator }: SessionUser): Promise<Viewer> {
  const { blockerId, blockedId } = communityBlocks;
  const rows = await database
    .select({ userId: blockedId })
    .from(communityBlocks)
    .where(eq(blockerId, id))
    .unionAll(database.select({ userId: blockerId }).from(communityBlocks).where(eq(blockedId, id)));
  return { id, isModerator, blockedUserIds: rows.map((row) => row.userId) };
}

/** Matches the posts that `viewer` can read. Only moderators can read hidden ones. */
export function matchReadablePosts(viewer: Viewer): SQL | undefined {
  return and(
    inArray(posts.status, viewer.isModerator ? ['visible', 'hidden'] : ['visible']),
    notInArray(posts.authorId, viewer.blockedUserIds),
  );
}

/** Only a visible post in the feed accepts replies and reactions, from moderators too. */
export function lockVisiblePost(transaction: Transaction, viewer: Viewer, postId: string): Promise<PostRow> {
  const condition = and(isNull(posts.parentId), eq(posts.status, 'visible'), matchReadablePosts(viewer));
  return lockPost(transaction, postId, condition);
}
