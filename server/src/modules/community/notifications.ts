import type { AppContext } from '../../context';
import type { PostRow } from './repository';

/** A failed push is logged only, because the change that it announces is already committed. */
export async function notifyAuthor(
  { pushSender, logger }: AppContext,
  post: PostRow,
  type: 'community_reply' | 'community_hidden',
): Promise<void> {
  try {
    await pushSender.send(post.authorId, { type, resourceId: post.id });
  } catch (error) {
    logger.error({ error }, 'Community push failed');
  }
}
