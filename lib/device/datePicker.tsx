import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DatePickerOptions {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
  is24Hour: boolean;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  onChange: (value: Date) => void;
}

/** Android shows its own dialogs. The iOS picker is a view, which the app puts in a sheet. */
export type DatePickerService =
  | { openDialog: (options: DatePickerOptions) => Promise<Date | undefined> }
  | { InlinePicker: ComponentType<InlineDatePickerProps> };

function openAndroidDialog(
  options: DatePickerOptions & { mode: 'date' | 'time' },
): Promise<Date | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(undefined),
    });
  });
}

/** Android has no combined mode, so `datetime` opens the two dialogs in sequence. */
async function openDialog({ mode, ...options }: DatePickerOptions): Promise<Date | undefined> {
  if (mode !== 'datetime') return openAndroidDialog({ ...options, mode });
  const date = await openAndroidDialog({ ...options, mode: 'date' });
  return date && openAndroidDialog({ ...options, mode: 'time', value: date });
}

/** iOS takes the clock format from the system and has no is24Hour option. */
function InlinePicker({ onChange, is24Hour, ...options }: InlineDatePickerProps): ReactNode {
  return <DateTimePicker {...options} display="spinner" onValueChange={(_event, value) => onChange(value)} />;
}

export const datePicker: DatePickerService = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
