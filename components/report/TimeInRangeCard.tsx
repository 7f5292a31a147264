import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlucoseBandBar } from '@/components/glucose/GlucoseBandBar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Report } from '@/domain/report/buildReport';
import { calculateDisplayPercentages, type BandCounts } from '@/domain/timeInRange';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { formatChange, listBandRows } from '@/lib/report/reportText';
import { SPACING } from '@/lib/theme/tokens';
import { ExplainedFigure } from './ExplainedFigure';
import { LegendRow } from './LegendRow';

function ChangeBadge({ inRangePoints, dayCount }: { inRangePoints: number; dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const label = formatChange(inRangePoints, t);
  const arrowIcon = inRangePoints > 0 ? 'arrow-up' : 'arrow-down';
  return (
    <ExplainedFigure
      title={label}
      explanation={t('report.change.explanation', { dayCount })}
      style={layoutStyles.centered}
    >
      <Badge
        label={label}
        tone={inRangePoints > 0 ? 'success' : 'neutral'}
        icon={inRangePoints === 0 ? undefined : arrowIcon}
      />
    </ExplainedFigure>
  );
}

export function TimeInRangeCard({
  report,
  bandCounts,
}: {
  report: Report;
  bandCounts: BandCounts;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { formatDate, formatPercent, formatGlucose, formatGlucoseWithUnit } = formatter;
  const { period, change, targetRange } = report;
  const percentages = calculateDisplayPercentages(bandCounts);
  const bounds = {
    low: formatGlucose(targetRange.rangeLow),
    high: formatGlucoseWithUnit(targetRange.rangeHigh),
  };
  const dateRange = `${formatDate(period.startDate, 'short')} – ${formatDate(period.endDate, 'short')}`;

  return (
    <Card
      title={t('report.timeInRange')}
      accessory={<ThemedText variant="caption">{dateRange}</ThemedText>}
      style={styles.card}
    >
      <View style={layoutStyles.spacedRow}>
        <ExplainedFigure
          title={t('report.timeInRange')}
          explanation={t('report.timeInRangeExplanation', bounds)}
          style={[layoutStyles.row, styles.card]}
        >
          <ThemedText testID="time-in-range" variant="display">
            {formatPercent(percentages.inRange)}
          </ThemedText>
          <Icon name="information-circle-outline" color="textSecondary" size={20} />
        </ExplainedFigure>
        {change && <ChangeBadge inRangePoints={change.inRangePoints} dayCount={period.dayCount} />}
      </View>
      <ExplainedFigure
        title={t('report.outOfRange')}
        explanation={t('report.outOfRangeExplanation', bounds)}
        style={styles.bar}
      >
        <GlucoseBandBar bandCounts={bandCounts} height={22} />
        <View style={layoutStyles.spacedRow}>
          {(['belowRange', 'aboveRange'] as const).map((side) => (
            <ThemedText key={side} variant="caption" weight="semibold">
              {t(`report.${side}`, { percent: formatPercent(percentages[side]) })}
            </ThemedText>
          ))}
        </View>
      </ExplainedFigure>
      <View>
        {listBandRows(bandCounts, formatter, t).map(({ band, label, bounds: detail, percent }) => (
          <LegendRow key={band} color={band} label={label} detail={detail} value={percent} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  bar: { gap: 6 },
});
