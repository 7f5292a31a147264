import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { PatientListItem } from '@/lib/api/generated';

export const PATIENT_LIST_QUERY_KEY = ['patients', 'list'];

/** Every query for one patient's health data must use this key, so that `clearPatientData` finds it. */
export function getPatientQueryKey(patientId: string, ...segments: unknown[]): QueryKey {
  return ['patients', 'healthData', patientId, ...segments];
}

/**
 * Removes a patient's health data from memory without waiting for the server. Removing a query does not update
 * its observers; the patient screen unmounts them, with their placeholder data, when the list item changes.
 */
export function clearPatientData(queryClient: QueryClient, patientId: string): void {
  // A list request that is in flight may have been served before consent ended.
  void queryClient.cancelQueries({ queryKey: PATIENT_LIST_QUERY_KEY });
  queryClient.setQueryData<PatientListItem[]>(PATIENT_LIST_QUERY_KEY, (patients) =>
    patients?.map((patient) =>
      patient.patientId === patientId ? { ...patient, reviewStatus: 'notSharing', glucose: null } : patient,
    ),
  );
  queryClient.removeQueries({ queryKey: getPatientQueryKey(patientId) });
}
