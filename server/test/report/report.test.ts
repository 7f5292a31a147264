import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { buildDeletion, buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { clock } from '../support/testServer';
import { getReport, requestReport } from './requests';

function buildReadings(count: number, value: number, occurredAt = clock.getTimestamp()) {
  return Array.from({ length: count }, () => buildEntry({ value, occurredAt }));
}

describe('GET /patients/{patientId}/report', () => {
  it('shows 70% in range for 7 of 10 readings', async () => {
    const patient = await createPatient();
    await postSync(patient, { entries: [...buildReadings(7, 120), ...buildReadings(3, 200)] });

    const { glucose } = await getReport(patient, patient.id);

    expect(glucose).toMatchObject({ readingCount: 10, inRangePercent: 70, aboveRangePercent: 30 });
  });

  it('returns null statistics for 9 readings', async () => {
    const patient = await createPatient();
    await postSync(patient, { entries: buildReadings(9, 120) });

    expect(await getReport(patient, patient.id)).toMatchObject({ readingCount: 9, glucose: null });
  });

  it("ends today in the patient's time zone by default", async () => {
    const patient = await createPatient({ timezone: 'Pacific/Auckland' });

    const { period } = await getReport(patient, patient.id);

    expect(period).toMatchObject({ startDate: '2027-01-03', endDate: '2027-01-09' });
  });

  it('includes all 25 hours of an endDate on which the clocks go back', async () => {
    const patient = await createPatient({ timezone: 'America/New_York' });
    const times = ['2026-11-01T04:00:00Z', '2026-11-02T04:59:59.999Z', '2026-11-02T05:00:00Z'];
    await postSync(patient, { entries: times.map((occurredAt) => buildEntry({ occurredAt })) });

    const { days } = await getReport(patient, patient.id, 'dayCount=7&endDate=2026-11-01');

    expect(days.at(-1)).toMatchObject({ date: '2026-11-01', readingCount: 2 });
  });

  it('compares with the period of equal length before it', async () => {
    const patient = await createPatient();
    const entries = [
      ...buildReadings(10, 120, clock.getTimestamp(-6 * DAY_MS)),
      ...buildReadings(10, 200, clock.getTimestamp(-7 * DAY_MS)),
      ...buildReadings(10, 400, clock.getTimestamp(-14 * DAY_MS)),
    ];
    await postSync(patient, { entries });

    expect((await getReport(patient, patient.id)).change).toEqual({ inRangePoints: 100, averageMgdl: -80 });
  });

  it('leaves out a deleted reading', async () => {
    const patient = await createPatient();
    const entry = buildEntry();
    await postSync(patient, { entries: [entry] });
    clock.advance(1000);
    await postSync(patient, { entries: [buildDeletion(entry.id)] });

    expect((await getReport(patient, patient.id)).readingCount).toBe(0);
  });

  it.each([
    '',
    'dayCount=0',
    'dayCount=8',
    'dayCount=100000',
    'dayCount=week',
    'dayCount=7&dayCount=14',
    'dayCount=7&endDate=2027-02-30',
    'dayCount=7&endDate=0000-01-01',
    'dayCount=7&endDate=9999-12-31',
  ])('returns 400 for the query "%s"', async (query) => {
    const patient = await createPatient();

    expect((await requestReport(patient, patient.id, query)).status).toBe(400);
  });
});
