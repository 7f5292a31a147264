import type { GlucoseContext } from '../../entries';
import type { ReportEntry, ReportReading } from '../input';
import { createReportPeriod } from '../period';
import { buildEntry, buildReading, buildTestReport, END_DATE, repeatDaily } from '../test/factories';

const LAST_THREE_DATES = ['2027-01-06', '2027-01-07', '2027-01-08'];

function repeatReading(
  dayCount: number,
  time: string,
  valueMgdl: number,
  context: GlucoseContext | null = null,
) {
  return repeatDaily(dayCount, (date) => buildReading(`${date}T${time}`, valueMgdl, context));
}

function repeatCarbs(dayCount: number, time: string, carbsGrams = 60) {
  return repeatDaily(dayCount, (date) => buildEntry(`${date}T${time}`, 'carbs', carbsGrams));
}

/** Adds an in-range reading at 05:00 on each of the 14 days, so that the report has enough data. */
function getFindings(readings: ReportReading[], entries: ReportEntry[] = []) {
  const period = createReportPeriod(END_DATE, 14, 'UTC');
  return buildTestReport({ period, entries, readings: [...repeatReading(14, '05:00', 120), ...readings] })
    .findings;
}

describe('recurring lows', () => {
  it('reports lows on two nights with their hours and dates', () => {
    const findings = getFindings([
      buildReading('2027-01-03T02:10', 62),
      buildReading('2027-01-07T03:40', 69),
    ]);

    expect(findings).toEqual([
      {
        kind: 'recurring_lows',
        dayPart: 'night',
        startHour: 2,
        endHour: 4,
        dates: ['2027-01-03', '2027-01-07'],
        observedDayCount: 14,
      },
    ]);
  });

  it.each([
    ['two lows in one night', [...repeatReading(1, '02:00', 60), ...repeatReading(1, '03:00', 60)]],
    ['readings equal to rangeLow', repeatReading(5, '02:00', 70)],
    ['a day part with readings on only two days', repeatReading(2, '15:00', 60)],
  ])('ignores %s', (_title, readings) => {
    expect(getFindings(readings)).toEqual([]);
  });

  it('ignores lows on fewer than a tenth of the nights', () => {
    const period = createReportPeriod(END_DATE, 90, 'UTC');
    const readings = [...repeatReading(90, '05:00', 120), ...repeatReading(8, '02:00', 60)];

    expect(buildTestReport({ period, readings }).findings).toEqual([]);
  });
});

describe('recurring highs', () => {
  it('reports a day part that is high on half of its days', () => {
    const findings = getFindings([...repeatReading(6, '10:00', 150), ...repeatReading(3, '07:30', 200)]);

    expect(findings).toEqual([
      {
        kind: 'recurring_highs',
        dayPart: 'morning',
        startHour: 7,
        endHour: 8,
        dates: LAST_THREE_DATES,
        observedDayCount: 6,
      },
    ]);
  });

  it.each([
    ['highs on fewer than half of the days', repeatReading(7, '10:00', 150)],
    ['a brief daily peak', [...repeatReading(3, '09:00', 150), ...repeatReading(3, '10:00', 150)]],
  ])('ignores %s', (_title, inRangeReadings) => {
    expect(getFindings([...inRangeReadings, ...repeatReading(3, '07:30', 200)])).toEqual([]);
  });
});

describe('highs after a meal', () => {
  it('reports the meal in place of its day part', () => {
    const findings = getFindings(repeatReading(3, '20:00', 220), repeatCarbs(3, '18:30'));

    expect(findings).toEqual([
      {
        kind: 'highs_after_meal',
        meal: 'dinner',
        peakMinuteOfDay: 1200,
        dates: LAST_THREE_DATES,
        observedDayCount: 3,
      },
    ]);
  });

  it('uses after-meal readings when no carbs are logged', () => {
    expect(getFindings(repeatReading(3, '09:30', 220, 'after_meal'))).toMatchObject([{ meal: 'breakfast' }]);
  });

  it('takes the largest carbs entry as the meal', () => {
    const entries = [...repeatCarbs(3, '16:00', 10), ...repeatCarbs(3, '19:00', 70)];

    expect(getFindings(repeatReading(3, '21:00', 220), entries)).toMatchObject([{ meal: 'dinner' }]);
  });

  it('attributes a high after midnight to the dinner before it', () => {
    const findings = getFindings(repeatReading(3, '00:15', 220), repeatCarbs(4, '22:15'));

    expect(findings).toMatchObject([
      { meal: 'dinner', peakMinuteOfDay: 15, dates: ['2027-01-05', '2027-01-06', '2027-01-07'] },
    ]);
  });

  it('does not attribute a high before the meal to it', () => {
    const findings = getFindings(repeatReading(3, '18:15', 220), repeatCarbs(3, '18:30'));

    expect(findings).toMatchObject([{ kind: 'recurring_highs' }]);
  });
});

describe('activity', () => {
  function getActivityFindings(activeDayCount: number, valueMgdl: number) {
    const entries = repeatDaily(activeDayCount, (date) => buildEntry(`${date}T10:00`, 'activity', 30));
    return getFindings(repeatReading(activeDayCount, '12:00', valueMgdl), entries);
  }

  it('compares days with activity against days without', () => {
    expect(getActivityFindings(3, 100)).toEqual([
      {
        kind: 'activity_difference',
        activeAverageMgdl: 110,
        inactiveAverageMgdl: 120,
        dates: LAST_THREE_DATES,
        observedDayCount: 14,
      },
    ]);
  });

  it.each([
    ['a difference under 10 mg/dL', 3, 102],
    ['only two days with activity', 2, 80],
    ['only two days without activity', 12, 80],
  ])('ignores %s', (_title, activeDayCount, valueMgdl) => {
    expect(getActivityFindings(activeDayCount, valueMgdl)).toEqual([]);
  });
});

describe('selection', () => {
  it('lists lows before more frequent highs', () => {
    const findings = getFindings([...repeatReading(14, '08:00', 220), ...repeatReading(2, '02:00', 60)]);

    expect(findings.map(({ kind }) => kind)).toEqual(['recurring_lows', 'recurring_highs']);
  });

  it('keeps the three most frequent findings', () => {
    const lows = ['02:00', '08:00', '14:00', '20:00'].flatMap((time, index) =>
      repeatReading(3 + index, time, 60),
    );

    expect(getFindings(lows).map(({ dates }) => dates.length)).toEqual([6, 5, 4]);
  });

  it('gives no finding for 9 readings', () => {
    const readings = [...repeatReading(7, '02:00', 60), ...repeatReading(2, '03:00', 60)];

    expect(buildTestReport({ readings }).findings).toEqual([]);
  });
});
