import '@/test/support/hermesIntl';
import './intlPolyfills';
import { tzName } from '@date-fns/tz';
import { getUtcOffsetMs, HOUR_MS } from '@/domain/calendar';
import { i18n } from './i18n';

it.each([
  ['America/New_York', '2027-11-07T05:30:00Z', -4],
  ['America/New_York', '2027-11-07T06:30:00Z', -5],
  ['Europe/London', '2027-01-08T12:00:00Z', 0],
  ['Asia/Calcutta', '2027-01-08T12:00:00Z', 5.5],
  ['America/St_Johns', '2027-01-08T12:00:00Z', -3.5],
  ['UTC', '2027-01-08T12:00:00Z', 0],
  ['GMT', '2027-01-08T12:00:00Z', 0],
])('resolves %s at %s to an offset of %d hours', (timeZone, timestamp, expectedHours) => {
  expect(getUtcOffsetMs(Date.parse(timestamp), timeZone) / HOUR_MS).toBeCloseTo(expectedHours);
});

it.each([
  ['en', 1, 'unit'],
  ['en', 1.5, 'units'],
  ['es', 1, 'unidad'],
  ['es', 2, 'unidades'],
])('selects the %s plural form for %d', (lng, count, expectedText) => {
  expect(i18n.t('entries.units.units', { lng, count })).toBe(expectedText);
});

it('abbreviates a time zone name', () => {
  expect(tzName('America/New_York', new Date('2027-01-08T12:00:00Z'), 'short')).toBe('EST');
});
