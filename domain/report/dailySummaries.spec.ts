import { buildEntry, buildReadings, buildTestReport } from './test/factories';

const NOON = '2027-01-08T12:00';

describe('daily summaries', () => {
  it('averages glucose by day, with null for a day without readings', () => {
    const { days } = buildTestReport({ readings: buildReadings([100, 125]) });

    expect(days.map((day) => day.averageMgdl)).toEqual([null, null, null, null, null, null, 112.5]);
  });

  it('adds doses of 1.1 and 2.2 units to 3.3', () => {
    const entries = [buildEntry(NOON, 'insulin', 1.1), buildEntry(NOON, 'insulin', 2.2)];

    expect(buildTestReport({ entries }).days.at(-1)?.insulinUnits).toBe(3.3);
  });

  it.each([
    ['rapid', 'mealtimeInsulinUnits'],
    ['short', 'mealtimeInsulinUnits'],
    ['intermediate', 'longActingInsulinUnits'],
    ['long', 'longActingInsulinUnits'],
    ['premixed', 'otherInsulinUnits'],
    ['unknown', 'otherInsulinUnits'],
    [null, 'otherInsulinUnits'],
  ] as const)('totals insulin of action class %s only under %s', (insulinActionClass, expectedField) => {
    const entries = [buildEntry(NOON, 'insulin', 0.75, { insulinActionClass })];

    expect(buildTestReport({ entries }).days.at(-1)).toMatchObject({
      mealtimeInsulinUnits: null,
      longActingInsulinUnits: null,
      otherInsulinUnits: null,
      [expectedField]: 0.75,
    });
  });

  it.each([
    ['carbs', 'carbsGrams'],
    ['insulin', 'insulinUnits'],
    ['activity', 'activityMinutes'],
  ] as const)('divides the %s average by the days that have such an entry', (type, field) => {
    const entries = [
      buildEntry('2027-01-03T12:00', type, 10),
      buildEntry(NOON, type, 20),
      buildEntry(NOON, type, 30),
    ];

    expect(buildTestReport({ entries }).dailyAverages[field]).toBe(30);
  });

  it('includes a day with 0 g of carbs in the average', () => {
    const entries = [buildEntry('2027-01-07T12:00', 'carbs', 0), buildEntry(NOON, 'carbs', 100)];

    expect(buildTestReport({ entries }).dailyAverages.carbsGrams).toBe(50);
  });

  it('has no average for a type without entries', () => {
    expect(buildTestReport({}).dailyAverages.activityMinutes).toBeNull();
  });
});
