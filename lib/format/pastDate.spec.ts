import { i18n } from '@/lib/i18n/i18n';
import { buildFormatter } from '@/test/factories/formatters';
import { formatPastDate } from './pastDate';

const NOW_MS = Date.parse('2027-01-08T14:00:00Z');

it.each([
  ['2027-01-08T00:00:00Z', 'en', 'today'],
  ['2027-01-07T23:59:00Z', 'en', 'yesterday'],
  ['2027-01-06T12:00:00Z', 'en', 'Jan 6'],
  ['2026-12-31T12:00:00Z', 'en', 'Dec 31, 2026'],
  ['2027-01-07T12:00:00Z', 'es', 'ayer'],
  ['2027-01-06T12:00:00Z', 'es', 'el 6 ene'],
] as const)('formats %s in %s as "%s"', (timestamp, language, expectedText) => {
  expect(formatPastDate(timestamp, NOW_MS, buildFormatter({ language }), i18n.getFixedT(language))).toBe(
    expectedText,
  );
});
