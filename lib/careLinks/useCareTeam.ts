import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  endCareLink,
  inviteClinician,
  listCareTeam,
  setReportConsent,
  type CareLink,
  type CareTeamMember,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { restartQueries } from '@/lib/api/restartQueries';
import { showSuccessToast } from '@/lib/feedback/toasts';

/** A member who has accepted the invitation. */
export interface ActiveMember extends CareTeamMember {
  clinicianId: string;
  clinician: NonNullable<CareTeamMember['clinician']>;
}

export const CARE_LINKS_QUERY_KEY = ['careLinks'];
const CARE_TEAM_QUERY_KEY = [...CARE_LINKS_QUERY_KEY, 'team'];

export function isActiveMember(member: CareTeamMember): member is ActiveMember {
  return member.clinicianId !== null && member.clinician !== null;
}

export function useCareTeam(): UseQueryResult<CareTeamMember[]> {
  return useQuery({
    queryKey: CARE_TEAM_QUERY_KEY,
    queryFn: async () => (await getData(listCareTeam())).items,
  });
}

/** Applies a change that the server has confirmed, so that it shows even if the refetch fails. */
function updateCareTeam(
  queryClient: QueryClient,
  update: (members: CareTeamMember[]) => CareTeamMember[],
): void {
  void restartQueries(queryClient, CARE_LINKS_QUERY_KEY);
  queryClient.setQueryData<CareTeamMember[]>(CARE_TEAM_QUERY_KEY, (members) => members && update(members));
}

export function useInviteClinician(): UseMutationResult<CareLink, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (inviteEmail) => getData(inviteClinician({ body: { inviteEmail } })),
    onSuccess() {
      void restartQueries(queryClient, CARE_LINKS_QUERY_KEY);
      showSuccessToast(t('careLinks.invitation.sent'));
    },
  });
}

export function useSetReportConsent({
  id,
  clinician,
}: ActiveMember): UseMutationResult<CareLink, Error, boolean> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (reportConsent) => getData(setReportConsent({ path: { id }, body: { reportConsent } })),
    onSuccess(careLink) {
      updateCareTeam(queryClient, (members) =>
        members.map((member) => (member.id === id ? { ...member, ...careLink } : member)),
      );
      showSuccessToast(
        t(careLink.reportConsent ? 'careLinks.consent.granted' : 'careLinks.consent.revoked', {
          name: clinician.displayName,
        }),
      );
    },
  });
}

/** Withdraws an invitation or removes a member. */
export function useRemoveMember(id: string, successMessage: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => endCareLink({ path: { id } }),
    onSuccess() {
      updateCareTeam(queryClient, (members) => members.filter((member) => member.id !== id));
      showSuccessToast(successMessage);
    },
  });
}
