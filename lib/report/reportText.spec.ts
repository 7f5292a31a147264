import type { Finding } from '@/domain/report/findings/listFindings';
import { i18n } from '@/lib/i18n/i18n';
import { buildFormatter } from '@/test/factories/formatters';
import { describeFinding } from './findingText';
import { listBandRows } from './reportText';

const BAND_COUNTS = { veryLow: 1, low: 0, inRange: 999, high: 0, veryHigh: 0 };
const DATES = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
const NIGHT_LOWS = {
  kind: 'recurring_lows',
  dayPart: 'night',
  startHour: 2,
  endHour: 4,
  dates: DATES,
} as const;

describe('listBandRows', () => {
  it.each([
    ['mgdl', ['over 250', '181–250', '70–180', '54–69', 'under 54']],
    ['mmoll', ['over 13.9', '10.1–13.9', '3.9–10.0', '3.0–3.8', 'under 3.0']],
  ] as const)('lists bounds in %s that do not overlap', (unit, expectedBounds) => {
    const rows = listBandRows(BAND_COUNTS, buildFormatter({ unit }), i18n.t);

    expect(rows.map((row) => row.bounds)).toEqual(expectedBounds);
  });

  it('omits the bands that the widest target range leaves empty', () => {
    const rows = listBandRows(BAND_COUNTS, buildFormatter({ rangeLow: 54, rangeHigh: 250 }), i18n.t);

    expect(rows.map((row) => row.band)).toEqual(['veryHigh', 'inRange', 'veryLow']);
  });

  it('shows a rare low as <1%', () => {
    expect(listBandRows(BAND_COUNTS, buildFormatter(), i18n.t).at(-1)?.percent).toBe('<1%');
  });
});

describe('describeFinding', () => {
  it.each<[string, Finding]>([
    ['On 4 of the last 14 nights, between 2 AM and 4 AM', { ...NIGHT_LOWS, observedDayCount: 14 }],
    ['On 4 of 6 nights with readings, between 2 AM and 4 AM', { ...NIGHT_LOWS, observedDayCount: 6 }],
    [
      'On 4 of 7 days with readings, around 8 PM',
      { kind: 'highs_after_meal', meal: 'dinner', peakMinuteOfDay: 1190, dates: DATES, observedDayCount: 7 },
    ],
    [
      'Average 130 mg/dL on 4 active days, 150 on the other 10',
      {
        kind: 'activity_difference',
        activeAverageMgdl: 130,
        inactiveAverageMgdl: 150,
        dates: DATES,
        observedDayCount: 14,
      },
    ],
  ])('gives the evidence "%s"', (expectedEvidence, finding) => {
    expect(describeFinding(finding, 14, buildFormatter(), i18n.t).evidence).toBe(expectedEvidence);
  });
});
