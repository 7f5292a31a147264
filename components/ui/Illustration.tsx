import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { TONES, type Tone } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

export interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon on a disc, with the sun and level lines of the logo around it. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={176} height={104}>
        <Circle cx={122} cy={24} r={16} fill={colors.sun} />
        <Circle cx={88} cy={54} r={46} fill={colors[background]} />
        <Path
          d="M6 62h26M20 76h18M144 62h26M138 76h18"
          stroke={colors[background]}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        <Icon name={icon} color={foreground} size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', paddingBottom: 4 },
});
