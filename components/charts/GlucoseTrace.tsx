import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { GLUCOSE_BAND_STYLES } from '@/components/glucose/glucoseBandStyles';
import { classifyGlucose, type TargetRange } from '@/domain/glucose';
import type { TimelineLayout } from '@/lib/charts/timelineLayout';
import { useTheme } from '@/lib/theme/useTheme';

interface GlucoseTraceProps {
  layout: TimelineLayout;
  targetRange: TargetRange;
  width: number;
  height: number;
}

/** Above this count, readings are drawn as the small dots of a sensor trace. */
const MAX_LARGE_POINT_COUNT = 30;

export function GlucoseTrace({ layout, targetRange, width, height }: GlucoseTraceProps): ReactNode {
  const { colors } = useTheme();
  const { readings, gapIndexes, minMgdl, maxMgdl } = layout;
  const [firstReading] = readings;
  if (!firstReading) return null;

  const points = readings.map(({ entry, x }, index) => {
    const band = classifyGlucose(entry.value, targetRange);
    return {
      value: entry.value - minMgdl,
      spacing: (readings[index + 1]?.x ?? x) - x,
      dataPointColor: colors[GLUCOSE_BAND_STYLES[band].markColor],
    };
  });
  return (
    <View testID="glucose-trace" style={styles.trace}>
      <LineChart
        data={points}
        width={width}
        height={height}
        maxValue={maxMgdl - minMgdl}
        initialSpacing={firstReading.x}
        endSpacing={width}
        color={colors.outline}
        thickness={1.5}
        lineSegments={gapIndexes.map((index) => ({
          startIndex: index,
          endIndex: index + 1,
          color: 'transparent',
        }))}
        dataPointsRadius={readings.length > MAX_LARGE_POINT_COUNT ? 1.8 : 4.5}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // gifted-charts draws its plot area one point above its container.
  trace: { marginTop: 1 },
});
