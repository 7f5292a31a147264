import type { EntryFormErrors, EntryFormValues } from '@/lib/entries/entryForm';

export interface EntryFieldProps {
  values: EntryFormValues;
  errors: EntryFormErrors;
  /** For a voice draft, whose unit can be misheard. */
  hasGlucoseUnitControl?: boolean;
  onChange: (changes: Partial<EntryFormValues>) => void;
}
