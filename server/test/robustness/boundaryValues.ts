import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '@domain/calendar';
import { clock } from '../support/testServer';

const BOUNDARY_TEXTS = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  '😀',
  'ñandú',
  '\u202e',
  '\'"\\`',
  '%_?',
  '\r\n',
  '=1+1',
  '<b>',
  '__proto__',
  'constructor',
  'true',
  'NaN',
];

export const boundaryTextArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.lorem(),
);

export const BOUNDARY_NUMBERS = [0, 1, -1, 0.005, 7, 120, 2 ** 31, 2 ** 32, Number.MAX_SAFE_INTEGER, 1e308];

/** Values that match a JSON Schema `format`. */
export const TEXTS_BY_FORMAT: Record<string, string[]> = {
  'date-time': [
    ...[0, -DAY_MS, 2 * DAY_MS, 2 * DAY_MS + HOUR_MS].map((offsetMs) => clock.getTimestamp(offsetMs)),
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59.999999Z',
    '2027-01-08T00:00:00+23:59',
  ],
  date: ['2027-01-08', '2028-02-29', '0000-01-01', '0099-12-31', '1970-01-01', '2999-12-31', '9999-12-31'],
  email: ['a@example.test', 'Ñ+😀@example.test', "o'neil@example.test", `${'a'.repeat(241)}@example.test`],
};

/** Values for properties whose rule JSON Schema does not express. */
export const TEXTS_BY_PROPERTY_NAME: Record<string, string[]> = {
  dryRun: ['true', 'false'],
  excludedTypes: ['', 'carbs,insulin'],
  start: [clock.getTimestamp(2 * DAY_MS)],
  end: [clock.getTimestamp(2 * DAY_MS + HOUR_MS), clock.getTimestamp(2 * DAY_MS)],
  timezone: ['UTC', 'Pacific/Kiritimati', 'america/new_york', 'EST5EDT', 'Mars/Olympus'],
};

export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], [null], {}, { toString: 1 }),
  fc.constantFrom('2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', 'x'.repeat(70_000)),
  fc.constantFrom(...BOUNDARY_NUMBERS),
  boundaryTextArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);
