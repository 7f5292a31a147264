import type { ReactNode } from 'react';
import { PeriodSelector } from '@/components/report/PeriodSelector';
import { ReportSkeleton } from '@/components/report/ReportSkeleton';
import { ReportView } from '@/components/report/ReportView';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenBody } from '@/components/ui/Screen';
import { requestChoice } from '@/components/ui/sheets';
import type { LocalDate } from '@/domain/calendar';
import type { ReportDayCount } from '@/domain/report/period';
import { useFormatter } from '@/lib/format/useFormatter';
import { useSharedReport } from '@/lib/patients/usePatientData';
import type { FindingText } from '@/lib/report/findingText';
import { TimeZoneNote } from './TimeZoneNote';

interface SharedReportProps {
  patientId: string;
  dayCount: ReportDayCount;
  onChangeDayCount: (dayCount: ReportDayCount) => void;
  onOpenDate: (date: LocalDate) => void;
}

export function SharedReport({
  patientId,
  dayCount,
  onChangeDayCount,
  onOpenDate,
}: SharedReportProps): ReactNode {
  const { formatDate } = useFormatter();
  const reportQuery = useSharedReport(patientId, dayCount);

  async function selectFindingDate(dates: LocalDate[], { title, evidence }: FindingText): Promise<void> {
    const selectedDate = await requestChoice(
      { title, message: evidence },
      dates.map((date) => ({ value: date, label: formatDate(date, 'long'), icon: 'list' })),
    );
    if (selectedDate !== undefined) onOpenDate(selectedDate);
  }

  return (
    <ScreenBody onRefresh={reportQuery.refetch}>
      <PeriodSelector value={dayCount} onChange={onChangeDayCount} />
      <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
        {(report) => (
          <>
            <ReportView
              report={report}
              onOpenFinding={({ dates }, text) => void selectFindingDate(dates, text)}
            />
            <TimeZoneNote timeZone={report.period.timeZone} />
          </>
        )}
      </QueryContent>
    </ScreenBody>
  );
}
