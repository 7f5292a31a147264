import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PostTopic } from '@/domain/community';
import { deletePost, getPost, listPosts, type Post, type PostPage } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { POSTS_QUERY_KEY, refetchCommunity, removeCachedPosts } from './communityCache';
import { getPostKind } from './postText';

export function useFeed(topic: PostTopic | undefined): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...POSTS_QUERY_KEY, 'feed', topic], (cursor) =>
      listPosts({ query: { topic, cursor } }),
    ),
  );
}

async function requestThreadPage(id: string, cursor: string | undefined): Promise<{ data: PostPage }> {
  const { replies, ...post } = await getData(getPost({ path: { id }, query: { cursor } }));
  return { data: cursor === undefined ? { ...replies, items: [post, ...replies.items] } : replies };
}

/** The data is the post followed by its replies. It lacks the post once `removeCachedPosts` has matched that. */
export function usePostThread(postId: string): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    ...createPagedQueryOptions([...POSTS_QUERY_KEY, 'thread', postId], (cursor) =>
      requestThreadPage(postId, cursor),
    ),
    // A cached thread would still lack its post after the author is unblocked.
    gcTime: 0,
  });
}

export function useDeletePost(): UseMutationResult<unknown, Error, Pick<Post, 'id' | 'parentId'>> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => deletePost({ path: { id } }),
    onSuccess(_response, post) {
      refetchCommunity(queryClient);
      removeCachedPosts(queryClient, ({ id }) => id === post.id);
      showSuccessToast(t(`community.${getPostKind(post)}.deleted`));
    },
  });
}
