import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { CONTROL_HEIGHT, SPACING, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

export interface ListItemProps
  extends
    Partial<IconTileProps>,
    Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Shown at the end of the row, or under the text where that would be too narrow. */
  badge?: ReactNode;
  /** Defaults to a chevron when the row is pressable; pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** Fits the longest word of a title. */
const MIN_TEXT_WIDTH = 124;

export function ListItem({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  icon,
  color,
  leading,
  badge,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListItemProps): ReactNode {
  const { isCompact, textScale } = useTheme();
  const content = (
    <>
      {!isCompact && (leading ?? (icon && <IconTile icon={icon} color={color} />))}
      <View style={[layoutStyles.fill, layoutStyles.spacedRow]}>
        <View style={[styles.text, { flexBasis: isCompact ? '100%' : MIN_TEXT_WIDTH * textScale }]}>
          <ThemedText weight="semibold" color={titleColor}>
            {title}
          </ThemedText>
          {subtitle !== undefined && (
            <ThemedText variant="caption" numberOfLines={subtitleLineCount}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        {badge}
      </View>
      {trailing === undefined
        ? onPress && <Icon name="chevron-forward" color="textSecondary" size={20} />
        : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible {...accessibilityProps} style={[layoutStyles.row, styles.item]}>
        {content}
      </View>
    );
  }
  return (
    <PressableArea
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layoutStyles.row, styles.item]}
    >
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: CONTROL_HEIGHT.primary, paddingVertical: SPACING.gap },
  text: { flexGrow: 1, flexShrink: 1 },
});
