import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../calendar';
import { GLUCOSE_CONTEXTS, INSULIN_ACTION_CLASSES } from '../entries';
import { createReportPeriod } from './period';
import { buildReading, buildReadings, buildTestReport, END_DATE, repeatValue } from './test/factories';

describe('buildReport', () => {
  it.each([
    ['2027-01-01T14:59:59.999', 0],
    ['2027-01-01T15:00', 1],
    ['2027-01-08T14:59:59.999', 1],
    ['2027-01-08T15:00', 0],
  ])('counts a reading at %sZ %d times in the Tokyo week that ends on 8 January', (time, expectedCount) => {
    const period = createReportPeriod('2027-01-08', 7, 'Asia/Tokyo');

    expect(buildTestReport({ period, readings: [buildReading(time, 120)] }).readingCount).toBe(expectedCount);
  });

  it.each([
    [25, '2027-11-07', ['2027-11-07T05:30', '2027-11-07T06:30', '2027-11-08T04:30']],
    [23, '2027-03-14', ['2027-03-14T05:00', '2027-03-14T07:30', '2027-03-15T03:59', '2027-03-15T04:00']],
  ])('treats a %d-hour day as one day', (_hourCount, date, times) => {
    const { days } = buildTestReport({
      period: createReportPeriod(date, 7, 'America/New_York'),
      readings: times.map((time) => buildReading(time, 120)),
    });

    expect(days.at(-1)).toMatchObject({ date, readingCount: 3 });
  });

  it('counts the days that have readings', () => {
    const readings = [...buildReadings([100, 110]), buildReading('2027-01-03T08:00', 120)];

    expect(buildTestReport({ readings }).readingDayCount).toBe(2);
  });

  it('averages the readings of each context in use', () => {
    const readings = [
      ...buildReadings(repeatValue(300, 7)),
      buildReading('2027-01-07T22:00', 150, 'bedtime'),
      buildReading('2027-01-07T07:00', 100, 'fasting'),
      buildReading('2027-01-08T07:00', 111, 'fasting'),
    ];

    expect(buildTestReport({ readings }).contextAverages).toEqual([
      { glucoseContext: 'fasting', readingCount: 2, averageMgdl: 105.5 },
      { glucoseContext: 'bedtime', readingCount: 1, averageMgdl: 150 },
    ]);
  });

  it('counts moods by score without any reading', () => {
    const moodLogs = ([2, 4, 4] as const).map((score) => ({ score, occurredAtMs: Date.parse(END_DATE) }));

    expect(buildTestReport({ moodLogs }).moodCounts.map(({ count }) => count)).toEqual([0, 1, 0, 2, 0]);
  });

  it('does not depend on the order of the records', () => {
    // Few distinct times and values make ties likely.
    const occurredAtMs = fc.nat(47).map((index) => Date.parse(END_DATE) - 3 * DAY_MS + index * 2 * HOUR_MS);
    const reading = fc.record({
      occurredAtMs,
      valueMgdl: fc.constantFrom(60, 121, 203, 260),
      glucoseContext: fc.constantFrom(null, ...GLUCOSE_CONTEXTS),
    });
    const entry = fc.record({
      occurredAtMs,
      type: fc.constantFrom('carbs', 'insulin', 'activity', 'medication', 'a1c'),
      value: fc.constantFrom(0.1, 1.1, 2.2),
      unit: fc.constantFrom('mg', 'percent'),
      insulinActionClass: fc.constantFrom(null, ...INSULIN_ACTION_CLASSES),
      medicationName: fc.constantFrom(null, 'Metformin', 'metformin', 'Gliclazide'),
    });
    const length = { minLength: 100 };

    fc.assert(
      fc.property(fc.array(reading, length), fc.array(entry, length), (readings, entries) => {
        const reversedInput = { readings: [...readings].reverse(), entries: [...entries].reverse() };

        expect(buildTestReport(reversedInput)).toEqual(buildTestReport({ readings, entries }));
      }),
      { seed: 1 },
    );
  });
});
