import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import { buildReport } from '@domain/report/buildReport';
import { createReportPeriod, getPeriodWindow } from '@domain/report/period';
import { buildHistogram } from '@domain/report/statistics';
import { defineSeedAccount, seedAccount } from '../../dev/seed/accounts';
import { generateFingerStickDay, generateSensorDay } from '../../dev/seed/entryGenerators';
import { seedDailyRecords } from '../../dev/seed/records';
import { entries } from '../../src/database/schema/records';
import { buildMoodLog, postSync } from '../factories/records';
import { createEmailAddress, createUserSession } from '../factories/users';
import { clock, context, database } from '../support/testServer';
import { requestReport } from './requests';

const PERIOD = createReportPeriod('2027-01-08', 14, 'Asia/Kolkata');
const PATIENT = { displayName: 'Sam Kim', diabetesType: 'type1', unit: 'mgdl' } as const;
const PROFILE = { role: 'patient', timezone: PERIOD.timeZone, ...PATIENT, ...DEFAULT_TARGET_RANGE } as const;

/** Builds the report from whole records, without the server's report queries. */
async function buildExpectedReport(patientId: string) {
  const rows = await database.select().from(entries).where(eq(entries.patientId, patientId));
  const records = rows.map((row) => ({
    ...row,
    occurredAtMs: Date.parse(row.occurredAt),
    valueMgdl: row.value,
  }));
  const readings = records.filter((record) => record.type === 'glucose');
  const { startMs } = getPeriodWindow(PERIOD);
  return buildReport({
    period: PERIOD,
    targetRange: DEFAULT_TARGET_RANGE,
    readings,
    entries: records.filter((record) => record.type !== 'glucose'),
    moodLogs: [{ occurredAtMs: clock.nowMs, score: 2 }],
    previousHistogram: buildHistogram(readings.filter((reading) => reading.occurredAtMs < startMs)),
  });
}

it.each([
  ['sensor', generateSensorDay],
  ['meter', generateFingerStickDay],
])('responds with the result of buildReport for four weeks of %s records', async (_device, generateDay) => {
  const account = defineSeedAccount(createEmailAddress(), 'Patient', PROFILE);
  await seedAccount(context, account);
  const patient = await createUserSession(account);
  await postSync(patient, { moodLogs: [buildMoodLog({ score: 2 })] });
  await seedDailyRecords(context, account, 'entries', 28, generateDay);

  const response = await requestReport(patient, patient.id, 'dayCount=14');

  expect(response.body).toEqual({ patient: PATIENT, ...(await buildExpectedReport(patient.id)) });
});
