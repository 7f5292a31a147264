import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createReportPeriod } from '@domain/report/period';
import { accessEvents } from '../../src/database/schema/careLinks';
import { getConsentedSources, loadReportRecords } from '../../src/modules/report/repository';
import { buildEntry, buildMoodLog, postSync } from '../factories/records';
import { createCareLink, createCareTeam, createClinician, createPatient } from '../factories/users';
import { getError } from '../support/requests';
import { database } from '../support/testServer';
import { getReport, requestReport } from './requests';

describe('report access', () => {
  it("gives one of two consenting clinicians the patient's own report", async () => {
    const { patient } = await createCareTeam({ reportConsent: true });
    const clinician = await createClinician({ timezone: 'Pacific/Auckland' });
    await createCareLink(patient, clinician, { reportConsent: true });
    const entries = [buildEntry(), buildEntry({ type: 'carbs', unit: 'g', value: 45.5 })];
    await postSync(patient, { entries, moodLogs: [buildMoodLog()] });

    expect(await getReport(clinician, patient.id)).toEqual(await getReport(patient, patient.id));
  });

  it.each([
    { status: 'active', reportConsent: false },
    { status: 'removed', reportConsent: true },
  ] as const)('refuses a clinician whose link is %o', async (careLink) => {
    const { patient, clinician } = await createCareTeam(careLink);

    expect(getError(await requestReport(clinician, patient.id))).toEqual({
      status: 403,
      code: 'access_not_granted',
    });
  });

  it('refuses another patient', async () => {
    const [patient, otherPatient] = await Promise.all([createPatient(), createPatient()]);

    expect(getError(await requestReport(otherPatient, patient.id))).toEqual({
      status: 403,
      code: 'forbidden',
    });
  });

  it('reads no rows for a clinician without consent, even without the service check', async () => {
    const { patient, clinician } = await createCareTeam();
    const entries = [
      buildEntry(),
      buildEntry({ occurredAt: '2026-12-30T12:00:00Z' }),
      buildEntry({ type: 'a1c', unit: 'percent', value: 7 }),
    ];
    await postSync(patient, { entries, moodLogs: [buildMoodLog()] });
    const sources = getConsentedSources({ patientId: patient.id, clinicianId: clinician.id });

    const records = await loadReportRecords(database, sources, createReportPeriod('2027-01-08', 7, 'UTC'));

    expect(records).toEqual({ readings: [], previousHistogram: [], entries: [], moodLogs: [] });
  });

  it.each([
    ['clinician', [{ resource: 'report' }]],
    ['patient', []],
  ] as const)('logs a read by the %s as %j', async (role, expectedEvents) => {
    const careTeam = await createCareTeam({ reportConsent: true });

    await getReport(careTeam[role], careTeam.patient.id);

    const events = await database
      .select()
      .from(accessEvents)
      .where(eq(accessEvents.patientId, careTeam.patient.id));
    expect(events).toMatchObject([...expectedEvents]);
  });
});
