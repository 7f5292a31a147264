import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { InlineDatePickerProps } from '@/lib/device/datePicker';
import { FONT_FAMILIES } from '@/lib/theme/tokens';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({ mode, value, timeZoneName, onChange }: InlineDatePickerProps): ReactNode {
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const options = { in: tz(timeZoneName) };
  return (
    <input
      type={type}
      aria-label="Date picker"
      defaultValue={format(value, pattern, options)}
      onChange={({ target }) => {
        if (target.value) onChange(new Date(parse(target.value, pattern, value, options).getTime()));
      }}
      style={{
        font: `20px ${FONT_FAMILIES.regular}`,
        maxWidth: '85%',
        margin: '16px 0',
        padding: 14,
        border: '1px solid gray',
        borderRadius: 18,
      }}
    />
  );
}
