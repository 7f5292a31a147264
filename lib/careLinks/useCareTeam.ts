import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  endCareLink,
  inviteClinician,
  listCareTeam,
  type CareLink,
  type CareTeamMember,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { CARE_TEAM_QUERY_KEY, refetchCareLinkQueries, updateCachedCareTeam } from './careLinkCache';

/** A member who has accepted the invitation. */
export interface ActiveMember extends CareTeamMember {
  clinicianId: string;
  clinician: NonNullable<CareTeamMember['clinician']>;
}

export function isActiveMember(member: CareTeamMember): member is ActiveMember {
  return member.clinicianId !== null && member.clinician !== null;
}

export function useCareTeam(): UseQueryResult<CareTeamMember[]> {
  return useQuery({
    queryKey: CARE_TEAM_QUERY_KEY,
    queryFn: async () => (await getData(listCareTeam())).items,
  });
}

export function useInviteClinician(): UseMutationResult<CareLink, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    meta: { showsErrorInline: true },
    mutationFn: (inviteEmail) => getData(inviteClinician({ body: { inviteEmail } })),
    onSuccess() {
      refetchCareLinkQueries(queryClient);
      showSuccessToast(t('careLinks.invitation.sent'));
    },
  });
}

/** Withdraws an invitation or removes a member. */
export function useRemoveMember(id: string, successMessage: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => endCareLink({ path: { id } }),
    onSuccess() {
      updateCachedCareTeam(queryClient, (members) => members.filter((member) => member.id !== id));
      showSuccessToast(successMessage);
    },
  });
}
