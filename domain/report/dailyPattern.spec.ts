import { createReportPeriod } from './period';
import { buildReading, buildSensorReadings, buildTestReport, END_DATE, repeatDaily } from './test/factories';

describe('daily pattern', () => {
  it('gives the percentiles of each half hour across days', () => {
    const readings = repeatDaily(5, (date, index) => buildSensorReadings(date, 100 + 10 * index));

    expect(buildTestReport({ readings }).dailyPattern.segments[0]?.[0]).toEqual({
      minuteOfDay: 15,
      p5Mgdl: 100,
      p25Mgdl: 110,
      medianMgdl: 120,
      p75Mgdl: 130,
      p95Mgdl: 140,
    });
  });

  it('interpolates the median of an even number of readings', () => {
    const readings = repeatDaily(4, (date, index) => buildSensorReadings(date, 100 + 10 * index));

    expect(buildTestReport({ readings }).dailyPattern.segments[0]?.[0]?.medianMgdl).toBe(115);
  });

  it('splits the band at a time of day without readings', () => {
    const readings = repeatDaily(3, (date) => [
      ...buildSensorReadings(date, 120, 0, 8),
      ...buildSensorReadings(date, 120, 10, 24),
    ]);

    const { segments } = buildTestReport({ readings }).dailyPattern;

    expect(segments.map((segment) => [segment[0]?.minuteOfDay, segment.at(-1)?.minuteOfDay])).toEqual([
      [15, 465],
      [615, 1425],
    ]);
  });

  it('lists only the readings outside the band as points', () => {
    const readings = [
      ...repeatDaily(3, (date) => buildSensorReadings(date, 120, 0, 8)),
      buildReading(`${END_DATE}T20:00`, 210),
    ];

    expect(buildTestReport({ readings }).dailyPattern.points).toEqual([
      { date: END_DATE, minuteOfDay: 1200, valueMgdl: 210 },
    ]);
  });

  it('has no band for two days of sensor readings', () => {
    const readings = repeatDaily(2, (date) => buildSensorReadings(date, 120));

    expect(buildTestReport({ readings }).dailyPattern.segments).toEqual([]);
  });

  it('keeps 90 days of meter readings at one time of day as points', () => {
    const period = createReportPeriod(END_DATE, 90, 'UTC');
    const readings = repeatDaily(90, (date) => buildReading(`${date}T07:00`, 120));

    expect(buildTestReport({ period, readings }).dailyPattern.points).toHaveLength(90);
  });

  it('puts both readings of a repeated hour at the same time of day', () => {
    const { dailyPattern } = buildTestReport({
      period: createReportPeriod('2027-11-07', 7, 'America/New_York'),
      readings: [buildReading('2027-11-07T05:30', 100), buildReading('2027-11-07T06:30', 110)],
    });

    expect(dailyPattern.points.map((point) => point.minuteOfDay)).toEqual([90, 90]);
  });
});
