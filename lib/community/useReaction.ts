import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactionKind } from '@/domain/community';
import { addReaction, removeReaction, type Post } from '@/lib/api/generated';
import { POSTS_QUERY_KEY, updateCachedPosts } from './communityCache';

export type Reaction = Post['reactions'][number];

interface ReactionChange {
  postId: string;
  kind: ReactionKind;
  isSelected: boolean;
}

/** Idempotent, because a refetch may already include `change`. */
function applyChange(postId: string, reaction: Reaction, change: ReactionChange): Reaction {
  const { kind, isSelected } = change;
  if (postId !== change.postId || reaction.kind !== kind || reaction.isSelected === isSelected) {
    return reaction;
  }
  return { kind, isSelected, count: reaction.count + (isSelected ? 1 : -1) };
}

/** Shows a pending change on top of `savedReaction`. Only a confirmed one is cached, so a failure rolls back. */
export function useReaction(
  postId: string,
  savedReaction: Reaction,
): { reaction: Reaction; toggleReaction: () => void } {
  const queryClient = useQueryClient();
  const mutationKey = ['reaction', postId, savedReaction.kind];
  const mutation = useMutation({
    mutationKey,
    // Serializes the requests of repeated presses, so that the last press wins on the server.
    scope: { id: mutationKey.join('/') },
    async mutationFn(change: ReactionChange) {
      const sendRequest = change.isSelected ? addReaction : removeReaction;
      await sendRequest({ path: { id: change.postId, kind: change.kind } });
    },
    onSuccess(_response, change) {
      updateCachedPosts(queryClient, (posts) =>
        posts.map((post) => ({
          ...post,
          reactions: post.reactions.map((reaction) => applyChange(post.id, reaction, change)),
        })),
      );
      // A fetch that started before the change would overwrite it.
      void queryClient.refetchQueries({ queryKey: POSTS_QUERY_KEY, fetchStatus: 'fetching' });
    },
  });

  const reaction = mutation.isPending
    ? applyChange(postId, savedReaction, mutation.variables)
    : savedReaction;
  return {
    reaction,
    toggleReaction: () => mutation.mutate({ postId, kind: reaction.kind, isSelected: !reaction.isSelected }),
  };
}
