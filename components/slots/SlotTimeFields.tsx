import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldButton } from '@/components/ui/FieldButton';
import { FormField } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useDatePicker } from '@/components/ui/useDatePicker';
import { getMinuteOfDay, resolveLocalTime } from '@/domain/calendar';
import type { SlotSchedule } from '@/domain/slots';
import { useFormatter } from '@/lib/format/useFormatter';
import { getLatestSlotStart } from '@/lib/slots/slotPlan';

interface SlotTimeFieldsProps {
  schedule: SlotSchedule;
  onChange: (changes: Partial<SlotSchedule>) => void;
}

const TIME_FIELDS = ['startMinuteOfDay', 'endMinuteOfDay'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

export function SlotTimeFields({ schedule, onChange }: SlotTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone, getDate, formatDate, formatMinuteOfDay } = useFormatter();
  const pickDate = useDatePicker();
  const getFieldTime = (field: TimeField): Date =>
    new Date(resolveLocalTime(schedule.date, schedule[field], timeZone));

  async function changeDate(): Promise<void> {
    const now = new Date();
    const value = await pickDate({
      title: t('slots.day'),
      mode: 'date',
      value: getFieldTime('startMinuteOfDay'),
      minimumDate: now,
      maximumDate: getLatestSlotStart(now.getTime()),
    });
    if (value) onChange({ date: getDate(value.getTime()) });
  }

  async function changeTime(field: TimeField): Promise<void> {
    const value = await pickDate({ title: t(`slots.${field}`), mode: 'time', value: getFieldTime(field) });
    if (value) onChange({ [field]: getMinuteOfDay(value.getTime(), timeZone) });
  }

  return (
    <>
      <FormField label={t('slots.day')}>
        <FieldButton
          label={t('slots.day')}
          icon="calendar-outline"
          value={formatDate(schedule.date, 'long')}
          onPress={() => void changeDate()}
        />
      </FormField>
      <View style={layoutStyles.wrappingRow}>
        {TIME_FIELDS.map((field) => (
          <View key={field} style={styles.timeField}>
            <FormField label={t(`slots.${field}`)}>
              <FieldButton
                label={t(`slots.${field}`)}
                icon="time-outline"
                value={formatMinuteOfDay(schedule[field])}
                onPress={() => void changeTime(field)}
              />
            </FormField>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { flexGrow: 1, minWidth: '45%' },
});
