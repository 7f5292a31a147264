import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GLUCOSE_BANDS } from '@/domain/glucose';
import { calculateDisplayPercentages, type BandCounts } from '@/domain/timeInRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme/useTheme';

/** The share of readings in each of the five bands. A band with any reading stays visible. */
export function GlucoseBandBar({
  bandCounts,
  height = 10,
}: {
  bandCounts: BandCounts;
  height?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const percentages = calculateDisplayPercentages(bandCounts);
  const bands = GLUCOSE_BANDS.filter((band) => bandCounts[band] > 0);
  const summary = bands
    .map((band) => `${t(`entries.bands.${band}`)} ${formatPercent(percentages[band])}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={summary} style={[styles.bar, { height }]}>
      {bands.map((band) => (
        <View
          key={band}
          style={[styles.segment, { flexGrow: bandCounts[band], backgroundColor: colors[band] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: 8, overflow: 'hidden' },
  segment: { minWidth: 4 },
});
