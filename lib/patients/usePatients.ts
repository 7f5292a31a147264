import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { endCareLink, listPatients, type PatientListItem } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { refetchCareLinkQueries } from '@/lib/careLinks/careLinkCache';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { clearPatientData, PATIENT_LIST_QUERY_KEY } from './patientCache';

export function usePatients(): UseQueryResult<PatientListItem[]> {
  return useQuery({
    queryKey: PATIENT_LIST_QUERY_KEY,
    queryFn: async () => (await getData(listPatients())).items,
  });
}

/** `onLeft` runs even if the socket event for the removal has already unmounted the caller. */
export function useLeaveCareTeam(
  { careLinkId, patientId, displayName }: PatientListItem,
  onLeft: () => void,
): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => endCareLink({ path: { id: careLinkId } }),
    onSuccess() {
      onLeft();
      clearPatientData(queryClient, patientId);
      refetchCareLinkQueries(queryClient);
      showSuccessToast(t('patients.leave.done', { name: displayName }));
    },
  });
}
