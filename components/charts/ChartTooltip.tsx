import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ChartTooltipProps {
  text: string;
  /** The position that the tooltip is centred on, as far as `chartWidth` allows. */
  x: number;
  chartWidth: number;
}

export function ChartTooltip({ text, x, chartWidth }: ChartTooltipProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(x - width / 2, chartWidth - width));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.tooltip,
        { backgroundColor: colors.text, opacity: width > 0 ? 1 : 0, transform: [{ translateX: left }] },
      ]}
    >
      <ThemedText variant="caption" weight="semibold" color="background" maxScale={1.2}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: -SPACING.gap,
    left: 0,
    zIndex: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
});
