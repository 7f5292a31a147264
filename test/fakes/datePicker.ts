import { useEffect } from 'react';
import type { InlineDatePickerProps } from '@/lib/device/datePicker';

/** The value that the user chooses in the next picker. */
export const pickerSelection = { date: new Date(0) };

export function openFakeDialog(): Promise<Date> {
  return Promise.resolve(pickerSelection.date);
}

export function FakeInlinePicker({ onChange }: InlineDatePickerProps): null {
  useEffect(() => onChange(pickerSelection.date), [onChange]);
  return null;
}
