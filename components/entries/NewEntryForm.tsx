import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { ENTRY_TYPES, type EntryType } from '@/domain/entries';
import { createEmptyFormValues, validateEntryForm, type EntryFormValues } from '@/lib/entries/entryForm';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { EntryFieldset } from './EntryFieldset';
import { useSaveEntries } from './useSaveEntries';

interface NewEntryFormProps {
  initialType: EntryType;
  initialNote: string;
}

/** Each type keeps what was typed in it, and Save stores them all: a reading, a meal and a dose take one visit. */
export function NewEntryForm({ initialType, initialNote }: NewEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nowMs = useNow();
  const [values, setValues] = useState<EntryFormValues>({
    ...createEmptyFormValues(initialType, formatter.glucoseUnit),
    note: initialNote,
  });
  const [otherForms, setOtherForms] = useState<EntryFormValues[]>([]);
  const saveEntries = useSaveEntries('manual');

  const filledForms = values.valueText.trim() ? [...otherForms, values] : otherForms;
  const validateForm = (form: EntryFormValues): ReturnType<typeof validateEntryForm> =>
    validateEntryForm(form, nowMs, formatter, t);
  const isBlank = [values.valueText, values.name, values.note].every((text) => text.trim() === '');
  const isSkipped = isBlank && otherForms.length > 0;
  const submittedForms = isSkipped ? otherForms : [...otherForms, values];
  const fieldSets = submittedForms.flatMap((form) => validateForm(form).fields ?? []);
  const invalidOtherForm = otherForms.find((form) => !validateForm(form).fields);
  useFormExit({ hasChanges: !isBlank || otherForms.length > 0, isFinished: saveEntries.isSuccess });

  function selectType(type: EntryType): void {
    if (type === values.type) return;
    // A note stays with the value that it was typed for.
    const note = filledForms.includes(values) ? '' : values.note;
    setValues(
      otherForms.find((form) => form.type === type) ?? {
        ...createEmptyFormValues(type, formatter.glucoseUnit),
        occurredAt: values.occurredAt,
        note,
      },
    );
    setOtherForms(filledForms.filter((form) => form.type !== type));
  }

  function getTypeLabel(type: EntryType): string {
    const valueText = otherForms.find((form) => form.type === type)?.valueText;
    return [t(`entries.types.${type}`), valueText].filter(Boolean).join(' · ');
  }

  return (
    <FormScreen
      title={t('entries.addTitle')}
      submitLabel={
        filledForms.length > 1 ? t('entries.saveSeveral', { count: filledForms.length }) : t('common.save')
      }
      input={fieldSets.length === submittedForms.length ? fieldSets : null}
      mutation={saveEntries}
    >
      {(showsErrors) => (
        <>
          <ChipGroup
            isScrollable
            label={t('entries.type')}
            options={ENTRY_TYPES}
            getOptionLabel={getTypeLabel}
            value={values.type}
            onChange={selectType}
          />
          {invalidOtherForm && (
            <FieldError
              message={t('entries.errors.otherType', { type: t(`entries.types.${invalidOtherForm.type}`) })}
            />
          )}
          <EntryFieldset
            values={values}
            errors={showsErrors && !isSkipped ? validateForm(values).errors : {}}
            onChange={(changes) => setValues({ ...values, ...changes })}
          />
        </>
      )}
    </FormScreen>
  );
}
