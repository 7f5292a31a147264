import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Report } from '@/domain/report/buildReport';
import { MIN_REPORT_READING_COUNT } from '@/domain/report/statistics';
import { formatMissingReadings } from '@/lib/report/reportText';

export function NotEnoughDataState({ report, children }: PropsWithChildren<{ report: Report }>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="stats-chart"
      title={t('report.notEnoughData')}
      message={formatMissingReadings(report, t)}
    >
      {report.readingCount > 0 && (
        <ProgressBar
          label={t('report.figures.readingCount.label')}
          fraction={report.readingCount / MIN_REPORT_READING_COUNT}
        />
      )}
      {children}
    </EmptyState>
  );
}
