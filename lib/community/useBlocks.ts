import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockMember, listBlockedMembers, unblockMember, type CommunityMember } from '@/lib/api/generated';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { COMMUNITY_QUERY_KEY, refetchCommunity, removeCachedPosts } from './communityCache';

export function useBlockedMembers(): UseInfiniteQueryResult<CommunityMember[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...COMMUNITY_QUERY_KEY, 'blocks'], (cursor) =>
      listBlockedMembers({ query: { cursor } }),
    ),
  );
}

export function useBlockMember(): UseMutationResult<unknown, Error, CommunityMember> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => blockMember({ path: { id } }),
    onSuccess(_response, { id, alias }) {
      refetchCommunity(queryClient);
      removeCachedPosts(queryClient, ({ author }) => author.id === id);
      showSuccessToast(t('community.blocks.blocked', { alias }));
    },
  });
}

export function useUnblockMember(): UseMutationResult<unknown, Error, CommunityMember> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => unblockMember({ path: { id } }),
    onSuccess(_response, { alias }) {
      refetchCommunity(queryClient);
      showSuccessToast(t('community.blocks.unblocked', { alias }));
    },
  });
}
