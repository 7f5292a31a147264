import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFormatter } from '@/lib/format/useFormatter';
import { ALL_WEEKDAYS } from '@/lib/reminders/occurrences';
import { formatWeekday } from '@/lib/reminders/reminderText';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface WeekdayPickerProps {
  /** Read by screen readers. */
  label: string;
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { colors, isNarrow } = useTheme();
  const formatter = useFormatter();

  function toggleWeekday(weekday: number): void {
    void selectionAsync();
    onChange(weekdays.includes(weekday) ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday]);
  }

  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {ALL_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <PressableArea
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'weekdayLong', formatter)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.cell, isNarrow && styles.narrowCell]}
          >
            <View
              style={[
                layoutStyles.centered,
                styles.disc,
                isSelected
                  ? { backgroundColor: colors.primary, borderColor: colors.primary }
                  : { backgroundColor: colors.surface, borderColor: colors.outline },
              ]}
            >
              <ThemedText variant="caption" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'weekday', formatter)}
              </ThemedText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { width: '14.28%', minWidth: 44, padding: 2 },
  narrowCell: { width: '25%' },
  disc: { minHeight: 46, borderRadius: RADIUS.pill, borderWidth: 1 },
});
