import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { LEVEL_INTERVAL_MS } from '@/lib/device/audioCapture';
import { applyOpacity, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 48;
const HALO_SIZE = 168;
const MIN_HALO_SCALE = 0.85;

interface LevelMeterProps {
  /** From 0 to 1, oldest first. */
  levels: number[];
  isActive: boolean;
}

/** A microphone whose halo follows the current level, above the recent levels as a waveform. */
export function LevelMeter({ levels, isActive }: LevelMeterProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const isMotionReduced = useReducedMotion();
  const currentLevel = levels.at(-1) ?? 0;
  const color = isActive ? colors.primary : colors.outline;
  const haloColor = { backgroundColor: applyOpacity(color, 0.1) };
  const haloScale = isMotionReduced ? 1 : MIN_HALO_SCALE + (1 - MIN_HALO_SCALE) * currentLevel;
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(haloScale, { duration: LEVEL_INTERVAL_MS }) }],
  }));

  return (
    <View accessible role="img" aria-label={t('voice.levelMeter')} style={styles.meter}>
      {!isCompact && (
        <View style={[layoutStyles.centered, styles.microphone]}>
          <Animated.View style={[styles.circle, styles.outerHalo, haloColor, haloStyle]} />
          <View style={[styles.circle, styles.innerHalo, haloColor]} />
          <View style={[layoutStyles.centered, styles.circle, styles.disc, { backgroundColor: color }]}>
            <Icon name="mic" color="onPrimary" size={40} />
          </View>
        </View>
      )}
      {isMotionReduced ? (
        <ProgressBar label={t('voice.levelMeter')} fraction={currentLevel} />
      ) : (
        <View style={[layoutStyles.centered, styles.waveform]}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT), backgroundColor: color },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', gap: SPACING.xs },
  microphone: { height: HALO_SIZE },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.pill },
  outerHalo: { width: HALO_SIZE },
  innerHalo: { width: 114 },
  disc: { width: 84 },
  waveform: { flexDirection: 'row', gap: SPACING.xs, height: MAX_BAR_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill },
});
