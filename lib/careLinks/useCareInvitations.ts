import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  acceptCareInvitation,
  declineCareInvitation,
  listCareInvitations,
  type CareInvitation,
} from '@/lib/api/generated';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { CARE_LINKS_QUERY_KEY, refetchCareLinkQueries } from './careLinkCache';

type InvitationDecision = 'accept' | 'decline';

/** Invitations precede the patient list, so a larger page would push flagged patients off the screen. */
const PAGE_SIZE = 2;

export function useCareInvitations(): UseInfiniteQueryResult<CareInvitation[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...CARE_LINKS_QUERY_KEY, 'invitations'], (cursor) =>
      listCareInvitations({ query: { cursor, limit: PAGE_SIZE } }),
    ),
  );
}

export function useRespondToInvitation({
  id,
  patientName,
}: CareInvitation): UseMutationResult<unknown, Error, InvitationDecision> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) =>
      decision === 'accept'
        ? acceptCareInvitation({ path: { id } })
        : declineCareInvitation({ path: { id } }),
    onSuccess: (_response, decision) =>
      showSuccessToast(t(`careLinks.received.results.${decision}`, { name: patientName })),
    // An invitation that failed because it was withdrawn has to leave the list too.
    onSettled: () => refetchCareLinkQueries(queryClient),
  });
}
