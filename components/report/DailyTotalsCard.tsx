import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Report } from '@/domain/report/buildReport';
import { TOTAL_TYPES, type TotalType } from '@/lib/entries/entryGroups';
import { getUnitLabel } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { buildTotalSeries, listInsulinAverages } from '@/lib/report/dailySeries';
import { SPACING } from '@/lib/theme/tokens';
import { DailyBarChart } from './DailyBarChart';
import { ExplainedFigure } from './ExplainedFigure';
import { LegendRow } from './LegendRow';

function DailyTotals({ report, type }: { report: Report; type: TotalType }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const series = useMemo(() => buildTotalSeries(report, type), [report, type]);
  const { average, unit, loggedDayCount } = series;
  const title = t(`report.totals.titles.${type}`);

  if (average === null) {
    return (
      <View style={[layoutStyles.centered, styles.empty]}>
        <IconTile {...ENTRY_ICONS[type]} />
        <ThemedText variant="caption" align="center">
          {t(`report.totals.empty.${type}`)}
        </ThemedText>
      </View>
    );
  }
  return (
    <>
      <ExplainedFigure title={title} explanation={t('report.totals.explanation')}>
        <View style={layoutStyles.baselineRow}>
          <ThemedText variant="title">{formatter.formatNumber(average)}</ThemedText>
          <ThemedText variant="caption" style={layoutStyles.shrink}>
            {t('report.totals.dailyAverage', { amount: getUnitLabel(unit, average, formatter, t) })}
          </ThemedText>
        </View>
        <ThemedText variant="caption">
          {t('report.totals.loggedDays', { loggedDayCount, dayCount: report.period.dayCount })}
        </ThemedText>
      </ExplainedFigure>
      <DailyBarChart title={title} series={series} />
      {type === 'insulin' && (
        <ExplainedFigure title={title} explanation={t('report.totals.insulinExplanation')}>
          {listInsulinAverages(report, formatter, t).map((row) => (
            <LegendRow key={row.color} {...row} />
          ))}
        </ExplainedFigure>
      )}
    </>
  );
}

export function DailyTotalsCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<TotalType>('carbs');
  return (
    <Card>
      <SegmentedControl
        label={t('report.totals.label')}
        options={TOTAL_TYPES}
        getOptionLabel={(option) => t(`report.totals.options.${option}`)}
        value={type}
        onChange={setType}
      />
      <DailyTotals key={type} report={report} type={type} />
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACING.sm, paddingVertical: SPACING.gap },
});
