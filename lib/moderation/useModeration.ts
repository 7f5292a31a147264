import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ModerationAction, ReportReason } from '@/domain/community';
import {
  listModerationActions,
  listModerationQueue,
  moderatePost,
  reportPost,
  type ModerationActionRecord,
  type ModerationQueueItem,
} from '@/lib/api/generated';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import {
  COMMUNITY_QUERY_KEY,
  POSTS_QUERY_KEY,
  refetchCommunity,
  removeCachedPosts,
} from '@/lib/community/communityCache';
import { showSuccessToast } from '@/lib/feedback/toasts';

export type QueueState = 'pending' | 'hidden';

export function useModerationQueue(state: QueueState): UseInfiniteQueryResult<ModerationQueueItem[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...POSTS_QUERY_KEY, 'queue', state], (cursor) =>
      listModerationQueue({ query: { state, cursor } }),
    ),
  );
}

export function useModerationHistory(): UseInfiniteQueryResult<ModerationActionRecord[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...COMMUNITY_QUERY_KEY, 'moderationHistory'], (cursor) =>
      listModerationActions({ query: { cursor } }),
    ),
  );
}

export function useReportPost(): UseMutationResult<unknown, Error, { postId: string; reason: ReportReason }> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ postId, reason }) => reportPost({ path: { id: postId }, body: { reason } }),
    onSuccess: () => showSuccessToast(t('moderation.reportSent')),
    // A post whose report failed because it is already hidden has to leave the feed too.
    onSettled: () => refetchCommunity(queryClient),
  });
}

export function useModeratePost(): UseMutationResult<
  unknown,
  Error,
  { postId: string; action: ModerationAction }
> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => moderatePost({ body }),
    onSuccess(_response, { postId, action }) {
      refetchCommunity(queryClient);
      if (action === 'remove') removeCachedPosts(queryClient, ({ id }) => id === postId);
      showSuccessToast(t(`moderation.confirmations.${action}`));
    },
    // Another moderator or the author may have removed the post in the meantime.
    onError: () => refetchCommunity(queryClient),
  });
}
