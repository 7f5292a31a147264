import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { LocalDate } from '@/domain/calendar';
import type { BarLayout } from '@/lib/charts/barLayout';
import type { PlotSize } from '@/lib/charts/patternLayout';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { AXIS_WIDTH } from './GridLine';

const MAX_CORNER_RADIUS = 5;
const INCOMPLETE_DAY_OPACITY = 0.55;
/** gifted-charts requires at least one stack per bar. */
const EMPTY_STACKS = [{ value: 0 }];

/** Memoized so that dragging over the chart does not render up to 90 bars again. */
export const DailyBars = memo(function DailyBars({
  layout,
  width,
  height,
  today,
}: PlotSize & { layout: BarLayout; today: LocalDate }): ReactNode {
  const { colors } = useTheme();
  const { bars, barWidth, spacing, maxValue } = layout;
  const stackData = bars.map(({ date, stacks }) => {
    const opacity = date === today ? INCOMPLETE_DAY_OPACITY : 1;
    const coloredStacks = stacks.map(({ value, color }) => ({
      value,
      color: applyOpacity(colors[color], opacity),
    }));
    return { stacks: stacks.length > 0 ? coloredStacks : EMPTY_STACKS };
  });
  return (
    <View aria-hidden testID="daily-bars" style={[styles.plot, { width, height }]}>
      <BarChart
        stackData={stackData}
        width={width}
        height={height}
        maxValue={maxValue}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={spacing / 2}
        endSpacing={0}
        stackBorderRadius={Math.min(barWidth / 2, MAX_CORNER_RADIUS)}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: AXIS_WIDTH, overflow: 'hidden' },
});
