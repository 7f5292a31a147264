import type { QueryClient } from '@tanstack/react-query';
import type { CareTeamMember } from '@/lib/api/generated';
import { restartQueries } from '@/lib/api/restartQueries';
import { APPOINTMENTS_QUERY_KEY } from '@/lib/appointments/appointmentCache';
import { MESSAGES_QUERY_KEY } from '@/lib/messages/messageCache';
import { PATIENT_LIST_QUERY_KEY } from '@/lib/patients/patientCache';

export const CARE_LINKS_QUERY_KEY = ['careLinks'];
export const CARE_TEAM_QUERY_KEY = [...CARE_LINKS_QUERY_KEY, 'team'];

const DEPENDENT_QUERY_KEYS = [
  CARE_LINKS_QUERY_KEY,
  PATIENT_LIST_QUERY_KEY,
  MESSAGES_QUERY_KEY,
  APPOINTMENTS_QUERY_KEY,
];

/** Refetches every query whose result depends on the state of a care link. */
export function refetchCareLinkQueries(queryClient: QueryClient): void {
  for (const queryKey of DEPENDENT_QUERY_KEYS) void restartQueries(queryClient, queryKey);
}

/** Applies a change that the server has confirmed, so that it shows even if the refetch fails. */
export function updateCachedCareTeam(
  queryClient: QueryClient,
  update: (members: CareTeamMember[]) => CareTeamMember[],
): void {
  refetchCareLinkQueries(queryClient);
  queryClient.setQueryData<CareTeamMember[]>(CARE_TEAM_QUERY_KEY, (members) => members && update(members));
}
