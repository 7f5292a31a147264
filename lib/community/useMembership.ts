import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getCommunityMembership,
  updateCommunityMembership,
  type CommunityMembership,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { COMMUNITY_QUERY_KEY, refetchCommunity } from './communityCache';

const MEMBERSHIP_QUERY_KEY = [...COMMUNITY_QUERY_KEY, 'membership'];

export function useMembership(): UseQueryResult<CommunityMembership> {
  return useQuery({ queryKey: MEMBERSHIP_QUERY_KEY, queryFn: () => getData(getCommunityMembership()) });
}

/** Saves an alias and accepts the guidelines, so the calling form must show them. */
export function useSaveMembership(
  successMessage: string,
): UseMutationResult<CommunityMembership, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (alias) =>
      getData(updateCommunityMembership({ body: { alias, hasAcceptedGuidelines: true } })),
    onSuccess(membership) {
      refetchCommunity(queryClient);
      // A response that arrives after sign-out must not seed the cache for the next account.
      queryClient.setQueryData<CommunityMembership>(
        MEMBERSHIP_QUERY_KEY,
        (cachedValue) => cachedValue && membership,
      );
      showSuccessToast(successMessage);
    },
  });
}
