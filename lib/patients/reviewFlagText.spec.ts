import { i18n } from '@/lib/i18n/i18n';
import { buildGlucoseSummary } from '@/test/factories/careLinks';
import { buildFormatter } from '@/test/factories/formatters';
import { formatReviewFlag } from './reviewFlagText';

it.each([
  ['veryLow', '3% very low', { veryLow: 3, inRange: 97 }],
  ['veryLow', '1 very low reading', { veryLow: 1, inRange: 2 }],
  ['belowRange', '5% below range', { low: 5, inRange: 95 }],
  ['veryHigh', '21% very high', { veryHigh: 21, inRange: 79 }],
  ['aboveRange', '30% above range', { high: 28, veryHigh: 2, inRange: 70 }],
  ['timeInRangeDrop', 'Time in range down 18 points', { high: 20, inRange: 80 }],
  ['noRecentReading', 'No reading for a week or more', {}],
] as const)('explains the flag %s as "%s"', (reviewStatus, expectedText, bandCounts) => {
  const flag = { reviewStatus, glucose: buildGlucoseSummary(bandCounts) };

  expect(formatReviewFlag(flag, buildFormatter(), i18n.t)).toBe(expectedText);
});
