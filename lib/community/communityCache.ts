import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Post, PostPage } from '@/lib/api/generated';
import { restartQueries } from '@/lib/api/restartQueries';

type PostsUpdate = (posts: Post[]) => Post[];

export const COMMUNITY_QUERY_KEY = ['community'];
/** The prefix of every query that holds pages of posts: feeds, threads and moderation queues. */
export const POSTS_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'posts'];

export function refetchCommunity(queryClient: QueryClient): void {
  void restartQueries(queryClient, COMMUNITY_QUERY_KEY);
}

/** Applies a change that the server has confirmed to every cached page, so that it shows without a refetch. */
export function updateCachedPosts(queryClient: QueryClient, update: PostsUpdate): void {
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: POSTS_QUERY_KEY },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) },
  );
}

export function removeCachedPosts(queryClient: QueryClient, isRemoved: (post: Post) => boolean): void {
  updateCachedPosts(queryClient, (posts) => posts.filter((post) => !isRemoved(post)));
}
