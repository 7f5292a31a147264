import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { postReactions } from '../../database/schema/community';
import type { SessionUser } from '../auth/access';
import type { ReactionParams } from './schemas';
import { loadViewer, lockVisiblePost } from './visibility';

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
