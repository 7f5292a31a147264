import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING, TONES, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

export type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'plain';

export const BUTTON_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  danger: TONES.danger,
  plain: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Where space is short, a `header` button shows only its icon, and the others only their label. */
  size?: 'large' | 'small' | 'header';
  icon?: IconName;
  /** Shows a spinner at the same width and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `layoutStyles.wrappingRow` equally with its siblings. */
  isInRow?: boolean;
  accessibilityLabel?: string;
}

const MIN_ROW_WIDTH = 116;
/** Rounds one line of any text size into a pill, and keeps the corners clear of a wrapped label. */
const CORNER_RADIUS = 32;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled,
  isInRow,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors, textScale, isNarrow, isCompact } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  const isIconOnly = isNarrow && size === 'header';
  const showsIcon = isIconOnly || !(isInRow ? isNarrow : isCompact);
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[
        layoutStyles.centered,
        styles.button,
        size === 'large' ? styles.large : styles.small,
        isIconOnly && styles.iconOnly,
        background && { backgroundColor: colors[background] },
        isInRow && [styles.inRow, { flexBasis: MIN_ROW_WIDTH * textScale }],
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && showsIcon && <Icon name={icon} color={foreground} size={size === 'small' ? 20 : 22} />}
        {!isIconOnly && (
          <ThemedText weight="bold" color={foreground} align="center" style={layoutStyles.shrink}>
            {label}
          </ThemedText>
        )}
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    maxWidth: '100%',
  },
  large: { minHeight: CONTROL_HEIGHT.primary },
  small: { minHeight: CONTROL_HEIGHT.minimum },
  inRow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.gap },
  iconOnly: { width: CONTROL_HEIGHT.minimum, paddingHorizontal: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  hidden: { opacity: 0 },
});
