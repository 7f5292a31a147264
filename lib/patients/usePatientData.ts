import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReportDayCount } from '@/domain/report/period';
import { hasErrorCode } from '@/lib/api/errors';
import {
  getPatient,
  getPatientLogbook,
  getPatientReport,
  type GetPatientLogbookData,
  type LogbookDay,
  type PatientReport,
  type SharedPatient,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { clearPatientData, getPatientQueryKey } from './patientCache';

export type LogbookFilter = Omit<NonNullable<GetPatientLogbookData['query']>, 'cursor'>;

/** Data is dropped with the view that shows it, so the server checks consent for every opening and can log it. */
const UNCACHED_QUERY_OPTIONS = { gcTime: 0 };

/** Returns a rejection handler that clears the patient's data on a 403, in case the socket missed the revoke. */
function useAccessErrorHandler(patientId: string): (error: unknown) => never {
  const queryClient = useQueryClient();
  return (error) => {
    if (hasErrorCode(error, 'access_not_granted')) clearPatientData(queryClient, patientId);
    throw error;
  };
}

export function useSharedPatient(patientId: string): UseQueryResult<SharedPatient> {
  const handleError = useAccessErrorHandler(patientId);
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: getPatientQueryKey(patientId, 'profile'),
    queryFn: () => getData(getPatient({ path: { patientId } })).catch(handleError),
  });
}

export function useSharedReport(patientId: string, dayCount: ReportDayCount): UseQueryResult<PatientReport> {
  const handleError = useAccessErrorHandler(patientId);
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: getPatientQueryKey(patientId, 'report', dayCount),
    queryFn: () => getData(getPatientReport({ path: { patientId }, query: { dayCount } })).catch(handleError),
  });
}

export function useSharedLogbook(
  patientId: string,
  filter: LogbookFilter,
): UseInfiniteQueryResult<LogbookDay[]> {
  const handleError = useAccessErrorHandler(patientId);
  return useInfiniteQuery({
    ...UNCACHED_QUERY_OPTIONS,
    ...createPagedQueryOptions(getPatientQueryKey(patientId, 'logbook', filter), (cursor) =>
      getPatientLogbook({ path: { patientId }, query: { ...filter, cursor } }).catch(handleError),
    ),
  });
}
