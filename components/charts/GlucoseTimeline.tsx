import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import type { TimeWindow } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { AXIS_WIDTH, findNearestPoint } from '@/lib/charts/plot';
import { calculateTimelineLayout } from '@/lib/charts/timelineLayout';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useTheme } from '@/lib/theme/useTheme';
import { ChartLabel } from './ChartLabel';
import { ChartTooltip } from './ChartTooltip';
import { GlucoseTrace } from './GlucoseTrace';

interface GlucoseTimelineProps {
  entries: Entry[];
  window: TimeWindow;
  width: number;
  touchX: number | null;
}

const PLOT_HEIGHT = 116;
const CARBS_MARK_Y = PLOT_HEIGHT + 2;
const INSULIN_MARK_Y = PLOT_HEIGHT + 14;
const TIME_LABEL_Y = PLOT_HEIGHT + 36;
const TIME_LABEL_HALF_WIDTH = 22;
/** How far the last time label may extend into the card's padding. */
const RIGHT_OVERFLOW = 14;
export const GLUCOSE_TIMELINE_HEIGHT = TIME_LABEL_Y + 10;

/** Readings over the target band on a true time axis, with carb and insulin marks below. */
export function GlucoseTimeline({ entries, window, width, touchX }: GlucoseTimelineProps): ReactNode {
  const { colors } = useTheme();
  const formatter = usePatientFormatter();
  const { targetRange, timeZone } = formatter;
  const plotWidth = width - AXIS_WIDTH;

  // Memoized so that dragging over the chart does not redraw hundreds of points.
  const { layout, trace } = useMemo(() => {
    const plot = { targetRange, width: plotWidth, height: PLOT_HEIGHT };
    const timelineLayout = calculateTimelineLayout(entries, { ...plot, window, timeZone });
    return { layout: timelineLayout, trace: <GlucoseTrace {...plot} layout={timelineLayout} /> };
  }, [entries, window, timeZone, targetRange, plotWidth]);
  const bandTop = layout.getY(targetRange.rangeHigh);
  const selectedPoint = touchX === null ? undefined : findNearestPoint(layout.readings, touchX - AXIS_WIDTH);

  return (
    <>
      <Svg width={width + RIGHT_OVERFLOW} height={GLUCOSE_TIMELINE_HEIGHT}>
        <G transform={`translate(${AXIS_WIDTH} 0)`}>
          <Rect
            testID="target-band"
            y={bandTop}
            width={plotWidth}
            height={layout.getY(targetRange.rangeLow) - bandTop}
            rx={6}
            fill={colors.inRangeContainer}
          />
          {[targetRange.rangeLow, targetRange.rangeHigh].map((boundMgdl) => (
            <ChartLabel
              key={boundMgdl}
              x={-7}
              y={Math.max(layout.getY(boundMgdl), 7)}
              anchor="end"
              text={formatter.formatGlucose(boundMgdl)}
            />
          ))}
          {layout.hourTicks
            .filter(({ x }) => x + TIME_LABEL_HALF_WIDTH <= plotWidth + RIGHT_OVERFLOW)
            .map(({ hour, x }) => (
              <ChartLabel key={x} x={x} y={TIME_LABEL_Y} text={formatter.formatHour(hour)} />
            ))}
          {layout.treatments.map(({ entry, x }) =>
            entry.type === 'carbs' ? (
              <Rect
                key={entry.id}
                testID="carbs-mark"
                x={x - 4}
                y={CARBS_MARK_Y}
                width={8}
                height={8}
                rx={2}
                fill={colors.carbs}
              />
            ) : (
              <Path key={entry.id} d={`M${x - 5} ${INSULIN_MARK_Y}h10l-5 8z`} fill={colors.insulin} />
            ),
          )}
          {selectedPoint && (
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={0}
              y2={PLOT_HEIGHT}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </G>
      </Svg>
      <View style={styles.plot}>{trace}</View>
      {selectedPoint && (
        <ChartTooltip
          x={selectedPoint.x + AXIS_WIDTH}
          chartWidth={width}
          text={`${formatter.formatGlucoseWithUnit(selectedPoint.entry.value)} · ${formatter.formatTime(selectedPoint.entry.occurredAt)}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: AXIS_WIDTH, right: 0, height: PLOT_HEIGHT, overflow: 'hidden' },
});
