import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import type { GlucoseUnit } from '@/domain/glucose';
import { createLinearScale } from '@/lib/charts/linearScale';
import { formatGlucoseInUnit } from '@/lib/format/patientFormatter';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const convertToPercent = createLinearScale([40, 300], [0, 100]);

function getPositionPercent(valueMgdl: number): number {
  return Math.min(100, Math.max(0, convertToPercent(valueMgdl)));
}

/** Shows where a reading lies relative to the target range. */
export function GlucoseGauge({
  valueMgdl,
  unit,
}: {
  valueMgdl: number | null;
  unit: GlucoseUnit;
}): ReactNode {
  const { colors } = useTheme();
  const formatter = usePatientFormatter();
  const { targetRange } = formatter;
  const lowPercent = getPositionPercent(targetRange.rangeLow);
  const highPercent = getPositionPercent(targetRange.rangeHigh);
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.segment, { flex: lowPercent, backgroundColor: colors.low }]} />
      <View style={[styles.segment, { flex: highPercent - lowPercent, backgroundColor: colors.inRange }]} />
      <View style={[styles.segment, { flex: 100 - highPercent, backgroundColor: colors.high }]} />
      {[targetRange.rangeLow, targetRange.rangeHigh].map((boundMgdl) => (
        <ThemedText
          key={boundMgdl}
          variant="caption"
          align="center"
          maxScale={1.2}
          style={[styles.label, { left: `${getPositionPercent(boundMgdl)}%` }]}
        >
          {formatGlucoseInUnit(boundMgdl, unit, formatter)}
        </ThemedText>
      ))}
      {valueMgdl !== null && (
        <View
          style={[
            styles.marker,
            {
              left: `${getPositionPercent(valueMgdl)}%`,
              backgroundColor: colors.surface,
              borderColor: colors.text,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 2, height: 36, paddingTop: 5 },
  segment: { height: 8, borderRadius: RADIUS.pill },
  label: { position: 'absolute', top: 20, width: 56, marginLeft: -28 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 18,
    height: 18,
    marginLeft: -9,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
