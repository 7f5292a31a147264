import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COLOR_SCHEMES } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export function SunriseIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  const { primary, onPrimary } = COLOR_SCHEMES.light;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 210">
        <Rect width={350} height={210} fill={colors.primaryContainer} />
        <Circle cx={175} cy={118} r={84} fill={onPrimary} opacity={isDark ? 0.08 : 0.45} />
        <Circle cx={175} cy={118} r={56} fill={colors.sun} />
        <Rect y={118} width={350} height={92} fill={primary} />
        <Path
          d="M30 168c30 0 36-22 62-22s38 30 70 30 46-28 76-28 50 16 82 16"
          fill="none"
          stroke={onPrimary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={320} cy={164} r={8} fill={colors.sun} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 350 / 210, borderRadius: 32, overflow: 'hidden' },
});
