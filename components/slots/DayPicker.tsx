import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { PressableArea } from '@/components/ui/PressableArea';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import type { LocalDate } from '@/domain/calendar';
import { useFormatter } from '@/lib/format/useFormatter';
import type { SlotDay } from '@/lib/slots/slotDays';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface DayPickerProps {
  days: SlotDay[];
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

interface DayOptionProps {
  day: SlotDay;
  selectedDate: LocalDate;
  onPress: () => void;
}

const getMonth = (date: LocalDate): string => date.slice(0, 'YYYY-MM'.length);

function DayOption({ day: { date, openSlots }, selectedDate, onPress }: DayOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isSelected = date === selectedDate;
  const isFull = openSlots.length === 0;
  const availability = isFull ? t('slots.full') : t('slots.openCount', { count: openSlots.length });
  const textColor = isSelected ? 'onPrimary' : undefined;
  const unselectedBackground = isFull ? colors.surfaceMuted : colors.surface;
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${availability}`}
      onPress={onPress}
      style={[styles.option, { backgroundColor: isSelected ? colors.primary : unselectedBackground }]}
    >
      <ThemedText variant="caption" color={textColor}>
        {formatDate(date, 'weekday')}
      </ThemedText>
      <ThemedText variant="title" color={textColor}>
        {formatDate(date, getMonth(date) === getMonth(selectedDate) ? 'dayOfMonth' : 'short')}
      </ThemedText>
      <ThemedText variant="caption" color={textColor}>
        {availability}
      </ThemedText>
    </PressableArea>
  );
}

/** The heading names the selected day's month, and days in other months name their own. */
export function DayPicker({ days, value, onChange }: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <SectionHeader title={formatDate(value, 'month')} />
      <ChipLayout label={t('slots.day')} role="radiogroup" isScrollable>
        {days.map((day) => (
          <DayOption key={day.date} day={day} selectedDate={value} onPress={() => onChange(day.date)} />
        ))}
      </ChipLayout>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
  },
});
