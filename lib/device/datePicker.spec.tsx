import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { datePicker, type DatePickerOptions } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS: DatePickerOptions = {
  mode: 'datetime',
  value: new Date(0),
  timeZoneName: 'UTC',
  is24Hour: true,
};
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

/** Chooses `date` in whichever picker the platform uses. */
function chooseDate(date: Date): Promise<Date | undefined> {
  if ('openDialog' in datePicker) {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, date));
    return datePicker.openDialog(OPTIONS);
  }
  const { InlinePicker } = datePicker;
  return new Promise((resolve) => {
    render(<InlinePicker {...OPTIONS} onChange={resolve} />);
    jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, date);
  });
}

it('returns the date and time chosen in the native picker', async () => {
  const date = new Date('2027-01-07T08:30:00Z');

  expect(await chooseDate(date)).toEqual(date);
});
