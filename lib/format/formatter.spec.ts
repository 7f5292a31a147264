import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { buildFormatter } from '@/test/factories/formatters';

const NOW_MS = Date.parse('2027-01-08T14:05:00Z');

it.each([
  [{ uses24HourClock: false }, '2:05 PM'],
  [{ uses24HourClock: true }, '14:05'],
  [{ timezone: 'Asia/Kolkata' }, '7:35 PM'],
])('formats a time with %j as %s', (options, expectedText) => {
  expect(buildFormatter(options).formatTime(NOW_MS)).toBe(expectedText);
});

it.each([
  [{ regionCode: 'US' }, 'Friday, January 8'],
  [{ regionCode: 'GB' }, 'Friday 8 January'],
  [{ language: 'es' }, 'viernes, 8 de enero'],
] as const)('formats a date with %j as %s', (options, expectedText) => {
  expect(buildFormatter(options).formatDate('2027-01-08', 'long')).toBe(expectedText);
});

it.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-04', 'Mon, Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s relative to today as %s', (date, expectedText) => {
  expect(buildFormatter().formatRelativeDate(date, NOW_MS)).toBe(expectedText);
});

it.each([
  [-MINUTE_MS, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [6 * HOUR_MS - MINUTE_MS, '5 h 59 min ago'],
  [6 * HOUR_MS + MINUTE_MS, '6 h ago'],
  [DAY_MS, '1 day ago'],
])('formats an age of %i ms as %s', (ageMs, expectedText) => {
  expect(buildFormatter().formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
});

it("formats mmol/L with one decimal and the phone's separator", () => {
  expect(buildFormatter({ unit: 'mmoll', decimalSeparator: ',' }).formatGlucoseWithUnit(126)).toBe(
    '7,0 mmol/L',
  );
});
