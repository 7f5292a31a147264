import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { communityBlocks, posts } from '../../database/schema/community';
import type { SessionUser } from '../auth/access';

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
export function buildReadCondition(viewer: Viewer): SQL | undefined {
  return and(
    inArray(posts.status, viewer.isModerator ? ['visible', 'hidden'] : ['visible']),
    notInArray(posts.authorId, viewer.blockedUserIds),
  );
}
