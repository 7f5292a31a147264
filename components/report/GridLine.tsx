import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { useTheme } from '@/lib/theme/useTheme';

interface GridLineProps {
  y: number;
  plotWidth: number;
  label: string;
  isTarget: boolean;
}

/** A labelled horizontal line in plot coordinates. A bound of the target range is dashed. */
export function GridLine({ y, plotWidth, label, isTarget }: GridLineProps): ReactNode {
  const { colors } = useTheme();
  const strokeProps = isTarget
    ? { stroke: colors.inRangeText, strokeWidth: 1.25, strokeDasharray: '4 4' }
    : { stroke: colors.divider };
  return (
    <>
      <Line {...strokeProps} x1={0} x2={plotWidth} y1={y} y2={y} />
      <ChartLabel x={-6} y={y} anchor="end" text={label} />
    </>
  );
}
