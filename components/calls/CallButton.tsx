import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const CONTROL_COLORS = {
  normal: { foreground: 'text', background: 'divider' },
  active: { foreground: 'background', background: 'text' },
  danger: { foreground: 'text', background: 'veryLow' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface CallButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof CONTROL_COLORS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CallButton({
  icon,
  label,
  accessibilityLabel = label,
  variant = 'normal',
  isDisabled,
  onPress,
}: CallButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = CONTROL_COLORS[variant];
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={[layoutStyles.centered, styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} size={28} />
      </View>
      <ThemedText variant="caption" align="center" maxScale={1.15}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 104, alignItems: 'center', gap: 6 },
  disc: { width: 62, height: 62, borderRadius: RADIUS.pill },
});
