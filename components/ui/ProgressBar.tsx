import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADIUS.pill },
});
