import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import type { IconTileProps } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ExerciseHeaderProps extends Required<IconTileProps> {
  title: string;
  message: string;
}

/** An icon in concentric discs above centred text. It takes up the height that its siblings leave free. */
export function ExerciseHeader({ icon, color, title, message }: ExerciseHeaderProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const size = isCompact ? 104 : 156;
  return (
    <View style={[layoutStyles.centered, styles.header]}>
      <View aria-hidden style={styles.emblem}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={colors[color]} opacity={0.1} />
          <Circle r={40} fill={colors[color]} opacity={0.16} />
          <Circle r={29} fill={colors[color]} />
          <Circle cx={34} cy={-34} r={8} fill={colors.sun} />
        </Svg>
        <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
          <Icon name={icon} color="surface" size={size * 0.28} />
        </View>
      </View>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  emblem: { marginBottom: SPACING.sm },
});
