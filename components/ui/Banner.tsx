import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING, TONES, type Tone } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** Makes the whole banner pressable. */
  action?: { label: string; onPress: () => void };
}

/** A banner is often pinned above a list or the keyboard, and must leave room for the content. */
const MAX_TEXT_SCALE = 1.5;

export function Banner({ message, icon, tone = 'neutral', action }: BannerProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'danger';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  const style = [layoutStyles.row, styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isCompact && <Icon name={icon} color={foreground} size={20} />}
      <View style={[layoutStyles.fill, layoutStyles.spacedRow]}>
        <ThemedText
          role={isError ? 'alert' : undefined}
          variant="caption"
          color={foreground}
          maxScale={MAX_TEXT_SCALE}
          style={layoutStyles.shrink}
        >
          {message}
        </ThemedText>
        {action && (
          <ThemedText
            variant="caption"
            weight="bold"
            color={foreground}
            maxScale={MAX_TEXT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </ThemedText>
        )}
      </View>
    </>
  );
  return action ? (
    <PressableArea onPress={() => action.onPress()} style={style}>
      {content}
    </PressableArea>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: CONTROL_HEIGHT.minimum,
    borderRadius: RADIUS.input,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
