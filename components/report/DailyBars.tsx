import { memo, type ReactNode } from 'react';
import { BarLayer } from '@/components/charts/BarLayer';
import type { LocalDate } from '@/domain/calendar';
import type { BarLayout } from '@/lib/charts/barLayout';
import { AXIS_WIDTH, type PlotSize } from '@/lib/charts/plot';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const MAX_CORNER_RADIUS = 5;
const INCOMPLETE_DAY_OPACITY = 0.55;

/** Memoized so that dragging over the chart does not render up to 90 bars again. */
export const DailyBars = memo(function DailyBars({
  layout,
  width,
  height,
  today,
}: PlotSize & { layout: BarLayout; today: LocalDate }): ReactNode {
  const { colors } = useTheme();
  const { barWidth, maxValue } = layout;
  const bars = layout.bars.map(({ date, stacks }) => {
    const opacity = date === today ? INCOMPLETE_DAY_OPACITY : 1;
    return stacks.map(({ value, color }) => ({ value, color: applyOpacity(colors[color], opacity) }));
  });
  return (
    <BarLayer
      bars={bars}
      maxValue={maxValue}
      barWidth={barWidth}
      cornerRadius={Math.min(barWidth / 2, MAX_CORNER_RADIUS)}
      left={AXIS_WIDTH}
      width={width}
      height={height}
    />
  );
});
