import type { EntryFormErrors, EntryFormValues } from '@/lib/entries/entryForm';

export interface EntryFieldProps {
  values: EntryFormValues;
  errors: EntryFormErrors;
  onChange: (changes: Partial<EntryFormValues>) => void;
}
