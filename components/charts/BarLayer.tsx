import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { PlotSize } from '@/lib/charts/plot';

interface BarLayerProps extends PlotSize {
  /** The stacks of each bar, bottom first. */
  bars: { value: number; color: string }[][];
  maxValue: number;
  barWidth: number;
  cornerRadius: number;
  left?: number;
}

/** gifted-charts requires at least one stack per bar. */
const EMPTY_STACKS = [{ value: 0 }];

/** Draws each bar in the centre of its share of `width`, over the axes that its parent draws. */
export function BarLayer({
  bars,
  maxValue,
  barWidth,
  cornerRadius,
  width,
  height,
  left = 0,
}: BarLayerProps): ReactNode {
  const spacing = width / bars.length - barWidth;
  return (
    <View
      aria-hidden
      testID="daily-bars"
      style={[styles.layer, { left: left + spacing / 2, width: width - spacing / 2, height }]}
    >
      <BarChart
        stackData={bars.map((stacks) => ({ stacks: stacks.length > 0 ? stacks : EMPTY_STACKS }))}
        width={width}
        height={height}
        maxValue={maxValue}
        barWidth={barWidth}
        spacing={spacing}
        // The parent's offset replaces this, because a browser applies it twice.
        initialSpacing={0}
        endSpacing={0}
        stackBorderRadius={cornerRadius}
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
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, overflow: 'hidden' },
});
