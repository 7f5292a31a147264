import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/client';
import { posts } from '../../database/schema/community';
import { ApiError } from '../../http/errors';

export type PostRow = typeof posts.$inferSelect;

/** The same error covers a missing, hidden or blocked post, so a response does not tell them apart. */
export function requirePost<Row>(post: Row | undefined, postId: string): Row {
  if (!post) throw new ApiError('not_found', `Post ${postId} does not exist or is not available`);
  return post;
}

export async function findPost(
  database: Database,
  postId: string,
  condition?: SQL,
): Promise<PostRow | undefined> {
  const [post] = await database
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), condition));
  return post;
}

/** Call it first in a transaction, so that later reads see the changes of the previous lock holder. */
export async function lockPost(transaction: Transaction, postId: string, condition?: SQL): Promise<PostRow> {
  const [post] = await transaction
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), condition))
    .for('update');
  return requirePost(post, postId);
}
