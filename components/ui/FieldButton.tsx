import type { ReactNode } from 'react';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { fieldStyles } from './TextField';
import { ThemedText } from './ThemedText';

interface FieldButtonProps {
  /** Shown as a placeholder while there is no value. */
  label: string;
  value?: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function FieldButton({ label, value, icon, onPress }: FieldButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableArea
      aria-label={value === undefined ? label : `${label}: ${value}`}
      onPress={() => onPress()}
      style={[fieldStyles.frame, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Icon name={icon} />
      <ThemedText color={value === undefined ? 'textSecondary' : 'text'} style={layoutStyles.shrink}>
        {value ?? label}
      </ThemedText>
    </PressableArea>
  );
}
