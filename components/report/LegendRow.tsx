import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface LegendRowProps {
  color: ColorName;
  label: string;
  detail?: string;
  value: string;
}

export function LegendRow({ color, label, detail, value }: LegendRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <View style={[layoutStyles.fill, layoutStyles.baselineRow, styles.labels]}>
        <ThemedText variant="caption" color="text" style={layoutStyles.shrink}>
          {label}
        </ThemedText>
        {detail !== undefined && <ThemedText variant="caption">{detail}</ThemedText>}
      </View>
      <ThemedText variant="caption" weight="semibold" color="text">
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  labels: { columnGap: SPACING.sm },
});
