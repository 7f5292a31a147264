import type { ReactNode } from 'react';
import { CONTROL_HEIGHT, RADIUS, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = CONTROL_HEIGHT.minimum,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: RADIUS.pill },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={color ?? foreground} size={size / 2} />
    </PressableArea>
  );
}
