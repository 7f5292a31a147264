import { MINUTE_MS } from '@/domain/calendar';
import type { EntryType } from '@/domain/entries';
import type { GlucoseUnit } from '@/domain/glucose';
import { i18n } from '@/lib/i18n/i18n';
import { buildFormatter } from '@/test/factories/formatters';
import { createEmptyFormValues, validateEntryForm, type EntryFormValues } from './entryForm';

const NOW_MS = Date.parse('2027-01-08T14:00:00Z');

function validateForm(type: EntryType, values: Partial<EntryFormValues>, unit: GlucoseUnit = 'mgdl') {
  return validateEntryForm(
    { ...createEmptyFormValues(type, unit), ...values },
    NOW_MS,
    buildFormatter({ unit }),
    i18n.t,
  );
}

it.each([
  ['7.0', 126],
  ['11,8', 212],
  [' 3.9 ', 70],
  ['1.1', 20],
  ['33.3', 599],
])('stores "%s" mmol/L as %i mg/dL', (valueText, expectedValue) => {
  expect(validateForm('glucose', { valueText }, 'mmoll').fields?.value).toBe(expectedValue);
});

it.each(['', '12abc', '1,2,3', '1e2', '-5'])('refuses "%s" as not a number', (valueText) => {
  expect(validateForm('glucose', { valueText }).errors.value).toBe('Enter a number');
});

it.each([
  ['glucose', '19', '20 and 600 mg/dL'],
  ['carbs', '301', '0 and 300 g'],
  ['insulin', '0.299', '0.5 and 100 units'],
  ['activity', '0', '1 and 600 min'],
] as const)('refuses %s of %s with its range', (type, valueText, expectedRange) => {
  expect(validateForm(type, { valueText }).errors.value).toBe(`Enter a value between ${expectedRange}`);
});

it('keeps two decimals of a dose', () => {
  expect(validateForm('insulin', { valueText: '0,75' }).fields?.value).toBe(0.75);
});

it('refuses a third decimal instead of rounding a dose', () => {
  expect(validateForm('medication', { valueText: '0.125' }).errors.value).toBe('Use at most two decimals');
});

it('refuses "1,000" instead of reading it as 1', () => {
  expect(validateForm('medication', { valueText: '1,000' }).errors.value).toMatch(/can be read two ways/);
});

it.each([
  [5 * MINUTE_MS, true],
  [5 * MINUTE_MS + 1, false],
])('treats a time %i ms ahead as valid: %s', (offsetMs, isValid) => {
  const occurredAt = new Date(NOW_MS + offsetMs).toISOString();

  expect(validateForm('carbs', { valueText: '30', occurredAt }).fields !== null).toBe(isValid);
});
