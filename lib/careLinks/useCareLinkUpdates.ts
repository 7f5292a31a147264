import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { restartQueries } from '@/lib/api/restartQueries';
import { useSocketEvent } from '@/lib/api/useSocket';
import { MESSAGES_QUERY_KEY } from '@/lib/messages/useThreads';
import { clearPatientData, PATIENT_LIST_QUERY_KEY } from '@/lib/patients/patientCache';
import { CARE_LINKS_QUERY_KEY } from './useCareTeam';

/** Refetches every query whose result depends on the state of a care link. */
export function refetchCareLinkQueries(queryClient: QueryClient): void {
  for (const queryKey of [CARE_LINKS_QUERY_KEY, PATIENT_LIST_QUERY_KEY, MESSAGES_QUERY_KEY])
    void restartQueries(queryClient, queryKey);
}

export function useCareLinkUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('careLink:changed', ({ patientId, reportConsent }) => {
    if (!reportConsent) clearPatientData(queryClient, patientId);
    refetchCareLinkQueries(queryClient);
  });
}
