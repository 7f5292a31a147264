import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { RejectionBanner } from '@/components/sync/RejectionBanner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_REMINDER_LABEL_LENGTH, REMINDER_TYPES, type ReminderType } from '@/domain/reminders';
import type { Reminder } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { formatWeekdays } from '@/lib/reminders/reminderText';
import { createDailyReminder, useCapacityCheck, useSaveReminder } from '@/lib/reminders/useReminders';
import { useDeleteRecord } from '@/lib/sync/useRecords';
import { ReminderTimeCard } from './ReminderTimeCard';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_FIELDS = { type: 'glucose_check', label: '', time: '08:00' } as const;
const TYPE_OPTIONS: ReminderType[] = [...REMINDER_TYPES.filter((type) => type !== 'custom'), 'custom'];

export function ReminderForm({ editedReminder }: { editedReminder?: Reminder }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [initialValues] = useState(() => editedReminder ?? createDailyReminder(DEFAULT_FIELDS));
  const [values, setValues] = useState(initialValues);
  const canSchedule = useCapacityCheck();
  const saveReminder = useSaveReminder({ showsErrorInline: true });
  const deleteReminder = useDeleteRecord('reminders', t('reminders.deleted'));
  useFormExit({
    hasChanges: values !== initialValues,
    isFinished: saveReminder.isSuccess || deleteReminder.isSuccess,
  });

  function validateWeekdays(): string | undefined {
    if (values.weekdays.length === 0) return t('reminders.errors.noWeekday');
    return canSchedule(values) ? undefined : t('reminders.errors.capacity');
  }

  const weekdaysError = validateWeekdays();
  const deleteButton = editedReminder && (
    <IconButton
      icon="trash-outline"
      color="lowText"
      label={t('reminders.delete')}
      onPress={() => deleteReminder.mutate(editedReminder)}
    />
  );

  return (
    <FormScreen
      title={t(editedReminder ? 'reminders.editTitle' : 'reminders.newTitle')}
      headerAction={deleteButton}
      submitLabel={t('common.save')}
      input={weekdaysError ? null : { ...values, label: values.label.trim() }}
      mutation={saveReminder}
    >
      {(showsErrors) => (
        <>
          <RejectionBanner recordId={values.id} />
          <ReminderTimeCard time={values.time} onChange={(time) => setValues({ ...values, time })} />
          <FormField
            label={t('reminders.repeat')}
            hint={formatWeekdays(values.weekdays, formatter, t)}
            error={showsErrors ? weekdaysError : undefined}
          >
            <WeekdayPicker
              label={t('reminders.repeat')}
              weekdays={values.weekdays}
              onChange={(weekdays) => setValues({ ...values, weekdays })}
            />
          </FormField>
          <FormField label={t('reminders.type')}>
            <ChipGroup
              label={t('reminders.type')}
              options={TYPE_OPTIONS}
              getOptionLabel={(type) => t(`reminders.types.${type}`)}
              value={values.type}
              onChange={(type) => setValues({ ...values, type })}
            />
          </FormField>
          <TextField
            label={t('reminders.label')}
            hint={t('reminders.labelHint')}
            placeholder={t(`reminders.defaultTitles.${values.type}`)}
            maxLength={MAX_REMINDER_LABEL_LENGTH}
            enterKeyHint="done"
            value={values.label}
            onChangeText={(label) => setValues({ ...values, label })}
          />
        </>
      )}
    </FormScreen>
  );
}
