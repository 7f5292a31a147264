import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import type { SelectionProps } from './ChipGroup';
import { CountBadge } from './CountBadge';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  getOptionBadgeCount?: (option: Value) => number;
}

/** The window width that four unscaled labels need to stay on one line. */
const MIN_WINDOW_WIDTH = 290;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  getOptionBadgeCount,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isDark } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const selectedStyle = [styles.selected, { backgroundColor: isDark ? colors.background : colors.surface }];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => (
        <PressableArea
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[layoutStyles.centered, styles.pill, option === value && selectedStyle]}>
            <ThemedText
              variant="caption"
              weight="semibold"
              color={option === value ? 'text' : 'textSecondary'}
              maxScale={Math.max(windowWidth / MIN_WINDOW_WIDTH, 1)}
            >
              {getOptionLabel(option)}
            </ThemedText>
            {getOptionBadgeCount && <CountBadge count={getOptionBadgeCount(option)} />}
          </View>
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card, paddingHorizontal: SPACING.xs },
  segment: { flexGrow: 1, minHeight: CONTROL_HEIGHT.minimum, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selected: { boxShadow: '0 1px 4px rgba(18, 60, 52, 0.18)' },
});
