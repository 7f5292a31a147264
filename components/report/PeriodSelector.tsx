import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { REPORT_DAY_COUNTS, type ReportDayCount } from '@/domain/report/period';

interface PeriodSelectorProps {
  value: ReportDayCount;
  onChange: (dayCount: ReportDayCount) => void;
}

export const DEFAULT_REPORT_DAY_COUNT: ReportDayCount = 14;

export function PeriodSelector(props: PeriodSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('report.period')}
      options={REPORT_DAY_COUNTS}
      getOptionLabel={(count) => t('report.dayCount', { count })}
    />
  );
}
