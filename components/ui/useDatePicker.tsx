import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DatePickerOptions, InlineDatePickerProps } from '@/lib/device/datePicker';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { SheetHeader } from './sheets';

/** `timeZoneName` defaults to the phone's zone. */
type DateRequest = Omit<DatePickerOptions, 'is24Hour' | 'timeZoneName'> & {
  title: string;
  timeZoneName?: string;
};

interface PickerSheetProps {
  title: string;
  options: DatePickerOptions;
  InlinePicker: ComponentType<InlineDatePickerProps>;
  onDone: (value: Date) => void;
}

function PickerSheet({ title, options, InlinePicker, onDone }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(options.value);
  return (
    <>
      <SheetHeader title={title} />
      <View style={layoutStyles.centered}>
        <InlinePicker {...options} value={value} onChange={setValue} />
      </View>
      <Button label={t('common.done')} onPress={() => onDone(value)} />
    </>
  );
}

/** Returns a function that opens the platform's picker and resolves with the choice, or undefined on cancel. */
export function useDatePicker(): (request: DateRequest) => Promise<Date | undefined> {
  const { datePicker } = useDeviceServices();
  const { uses24HourClock, timeZone } = useFormatOptions();
  return ({ title, ...request }) => {
    const options = { is24Hour: uses24HourClock, timeZoneName: timeZone, ...request };
    if ('openDialog' in datePicker) return datePicker.openDialog(options);
    return showSheet<Date>((close) => (
      <PickerSheet title={title} options={options} InlinePicker={datePicker.InlinePicker} onDone={close} />
    ));
  };
}
