import { i18n } from '@/lib/i18n/i18n';
import { buildFormatter } from '@/test/factories/formatters';
import { buildEntry } from '@/test/factories/records';
import { formatDayTotals } from './dayTotals';

it('lists a total for each type that has entries', () => {
  const entries = [
    buildEntry({ value: 120 }),
    buildEntry({ type: 'carbs', unit: 'g', value: 45 }),
    buildEntry({ type: 'insulin', unit: 'units', value: 6 }),
    buildEntry({ type: 'activity', unit: 'min', value: 30 }),
  ];

  expect(formatDayTotals(entries, buildFormatter(), i18n.t)).toBe('100% in range · 45 g · 6 units · 30 min');
});
