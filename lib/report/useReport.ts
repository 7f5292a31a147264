import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getLocalDate } from '@/domain/calendar';
import { createReportPeriod, type ReportDayCount } from '@/domain/report/period';
import type { PatientReport } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { usePatientProfile, useUser } from '@/lib/session/useSession';
import { RECORDS_QUERY_KEY } from '@/lib/sync/recordQueries';
import { RECORD_QUERY_OPTIONS, useRecordStore, useSyncState } from '@/lib/sync/useRecords';
import { loadReport } from './loadReport';

/** The signed-in patient's report for the `dayCount` days that end today. It works offline. */
export function useReport(dayCount: ReportDayCount): UseQueryResult<PatientReport> {
  const recordStore = useRecordStore();
  const { displayName, timezone } = useUser();
  const { diabetesType, unit, rangeLow, rangeHigh } = usePatientProfile();
  const period = createReportPeriod(getLocalDate(useNow(), timezone), dayCount, timezone);
  const patient = { displayName, diabetesType, unit };
  const targetRange = { rangeLow, rangeHigh };
  return useQuery({
    ...RECORD_QUERY_OPTIONS,
    queryKey: [RECORDS_QUERY_KEY, 'report', period, patient, targetRange],
    queryFn: async () => ({ patient, ...(await loadReport(recordStore, period, targetRange)) }),
    // A partial history would give wrong figures.
    enabled: useSyncState((state) => state.hasCompletedSync),
    // While the tab is hidden, a save only marks the report as stale.
    subscribed: useIsFocused(),
  });
}
