import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, onPress, isSelected, role = 'button', onLayout }: ChipProps): ReactNode {
  const { colors } = useTheme();
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }
  return (
    <PressableArea
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      onLayout={onLayout}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {isSelected && <Icon name="checkmark" color="onPrimary" size={18} />}
      <ThemedText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'onPrimary' : 'text'}
        style={layoutStyles.shrink}
      >
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_HEIGHT.minimum,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
