import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_REPORT_DAY_COUNT, PeriodSelector } from '@/components/report/PeriodSelector';
import { ReportSkeleton } from '@/components/report/ReportSkeleton';
import { ReportView } from '@/components/report/ReportView';
import { SharePdfButton } from '@/components/report/SharePdfButton';
import { HistoryPendingState } from '@/components/sync/HistoryPendingState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Finding } from '@/lib/api/generated';
import type { FindingText } from '@/lib/report/findingText';
import { useReport } from '@/lib/report/useReport';
import { useRecordStore, useSyncState } from '@/lib/sync/useRecords';

function openFindingDays({ dates }: Finding, text: FindingText): void {
  router.push({ pathname: '/report/days', params: { ...text, dates: dates.join(',') } });
}

function AddReadingsActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('report.addReading')} icon="add" onPress={() => router.push('/entries/new')} />
      <Button
        label={t('report.importReadings')}
        icon="download-outline"
        variant="tonal"
        onPress={() => router.push('/imports')}
      />
    </>
  );
}

export default function ReportRoute(): ReactNode {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_REPORT_DAY_COUNT);
  const recordStore = useRecordStore();
  const hasCompletedSync = useSyncState((state) => state.hasCompletedSync);
  const reportQuery = useReport(dayCount);

  return (
    <TabScreen
      title={t('report.title')}
      headerAction={reportQuery.data && <SharePdfButton report={reportQuery.data} />}
      header={<PeriodSelector value={dayCount} onChange={setDayCount} />}
      onRefresh={recordStore.sync}
    >
      <SyncBanner />
      {hasCompletedSync ? (
        <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
          {(report) => (
            <ReportView
              report={report}
              onOpenFinding={openFindingDays}
              emptyActions={<AddReadingsActions />}
            />
          )}
        </QueryContent>
      ) : (
        <HistoryPendingState />
      )}
    </TabScreen>
  );
}
