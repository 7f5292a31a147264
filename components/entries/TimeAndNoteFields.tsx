import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldError } from '@/components/ui/FormField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextField } from '@/components/ui/TextField';
import { useDatePicker } from '@/components/ui/useDatePicker';
import { EARLIEST_RECORD_TIME_MS, MAX_NOTE_LENGTH } from '@/domain/entries';
import type { EntryFormValues } from '@/lib/entries/entryForm';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';

type TimeAndNote = Pick<EntryFormValues, 'occurredAt' | 'note'>;

interface TimeAndNoteFieldsProps {
  values: TimeAndNote;
  errors: { occurredAt?: string };
  onChange: (changes: Partial<TimeAndNote>) => void;
}

export function TimeAndNoteFields({
  values: { occurredAt, note },
  errors,
  onChange,
}: TimeAndNoteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nowMs = useNow();
  const pickDate = useDatePicker();
  const [isNoteVisible, setIsNoteVisible] = useState(note !== '');

  async function changeTime(): Promise<void> {
    const date = await pickDate({
      title: t('entries.time'),
      mode: 'datetime',
      value: new Date(occurredAt ?? Date.now()),
      minimumDate: new Date(EARLIEST_RECORD_TIME_MS),
      maximumDate: new Date(),
      timeZoneName: formatter.timeZone,
    });
    if (date) onChange({ occurredAt: date.toISOString() });
  }

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <View style={styles.field}>
          <FieldButton
            label={t('entries.time')}
            icon="time-outline"
            value={occurredAt ? formatter.formatDateTime(occurredAt, nowMs) : t('entries.now')}
            onPress={() => void changeTime()}
          />
        </View>
        {!isNoteVisible && (
          <View style={styles.field}>
            <FieldButton
              label={t('entries.addNote')}
              icon="document-text-outline"
              onPress={() => setIsNoteVisible(true)}
            />
          </View>
        )}
      </View>
      {errors.occurredAt !== undefined && <FieldError message={errors.occurredAt} />}
      {isNoteVisible && (
        <TextField
          label={t('entries.note')}
          multiline
          lineCount={2}
          autoFocus={note === ''}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => onChange({ note: text })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
