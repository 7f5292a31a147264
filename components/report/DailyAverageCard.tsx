import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ThemedText } from '@/components/ui/ThemedText';
import { classifyGlucose } from '@/domain/glucose';
import type { Report } from '@/domain/report/buildReport';
import { GLUCOSE_UNIT_LABELS } from '@/lib/format/patientFormatter';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { buildGlucoseSeries } from '@/lib/report/dailySeries';
import { formatReadingCount } from '@/lib/report/reportText';
import { useTheme } from '@/lib/theme/useTheme';
import { DailyBarChart } from './DailyBarChart';
import { ExplainedFigure } from './ExplainedFigure';
import { LegendRow } from './LegendRow';

export function DailyAverageCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { glucoseUnit, formatGlucose, formatGlucoseWithUnit } = formatter;
  const formatAverage = useTheme().isCompact ? formatGlucose : formatGlucoseWithUnit;
  const series = useMemo(() => buildGlucoseSeries(report), [report]);
  return (
    <Card
      title={t('report.averageByDay')}
      accessory={<ThemedText variant="caption">{GLUCOSE_UNIT_LABELS[glucoseUnit]}</ThemedText>}
    >
      <DailyBarChart title={t('report.averageByDay')} series={series} />
      {report.contextAverages.length > 0 && (
        <>
          <Divider />
          <ThemedText role="heading" weight="semibold">
            {t('report.contexts.title')}
          </ThemedText>
          <ExplainedFigure title={t('report.contexts.title')} explanation={t('report.contexts.explanation')}>
            {report.contextAverages.map(({ glucoseContext, readingCount, averageMgdl }) => (
              <LegendRow
                key={glucoseContext}
                color={classifyGlucose(Math.round(averageMgdl), report.targetRange)}
                label={t(`entries.contexts.${glucoseContext}`)}
                detail={formatReadingCount(readingCount, formatter, t)}
                value={formatAverage(averageMgdl)}
              />
            ))}
          </ExplainedFigure>
        </>
      )}
    </Card>
  );
}
