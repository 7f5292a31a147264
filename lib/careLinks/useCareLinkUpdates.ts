import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '@/lib/api/useSocket';
import { clearPatientData } from '@/lib/patients/patientCache';
import { refetchCareLinkQueries } from './careLinkCache';

export function useCareLinkUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('careLink:changed', ({ patientId, reportConsent }) => {
    if (!reportConsent) clearPatientData(queryClient, patientId);
    refetchCareLinkQueries(queryClient);
  });
}
