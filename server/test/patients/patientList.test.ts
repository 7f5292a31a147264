import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import { countBands } from '@domain/timeInRange';
import { consentedGlucoseSummaries } from '../../src/database/schema/consentViews';
import { refreshGlucoseSummaries, saveSummaries } from '../../src/modules/patients/glucoseSummaries';
import { getItems, putReportConsent } from '../factories/careLinks';
import { createImport } from '../factories/imports';
import { buildDeletion, buildEntry, postSync, type RecordJson } from '../factories/records';
import { createCareLink, createCareTeam, createPatient, type TestUser } from '../factories/users';
import { createRequest, sendRequest } from '../support/requests';
import { clock, context, database } from '../support/testServer';

function buildReadings(readingCount: number, value: number, occurredAt = clock.getTimestamp()) {
  return Array.from({ length: readingCount }, () => buildEntry({ value, occurredAt }));
}

function listPatients(clinician: TestUser) {
  return getItems(clinician, '/patients');
}

/** Requests the list once, so that the patient's summary is cached. */
async function createListedPatient(entries: RecordJson[]) {
  const careTeam = await createCareTeam({ reportConsent: true });
  await postSync(careTeam.patient, { entries });
  await listPatients(careTeam.clinician);
  return careTeam;
}

function selectSummaries(clinician: TestUser) {
  return database
    .select()
    .from(consentedGlucoseSummaries)
    .where(eq(consentedGlucoseSummaries.clinicianId, clinician.id));
}

describe('GET /patients', () => {
  it('counts boundary values as countBands does', async () => {
    const valuesMgdl = [53, 54, 69, 70, 180, 181, 250, 251];
    const { clinician } = await createListedPatient(valuesMgdl.map((value) => buildEntry({ value })));

    expect(await listPatients(clinician)).toMatchObject([
      { glucose: { bandCounts: countBands(valuesMgdl, DEFAULT_TARGET_RANGE) } },
    ]);
  });

  it('ignores entries of other types', async () => {
    const { clinician } = await createListedPatient([buildEntry({ type: 'carbs', unit: 'g', value: 45 })]);

    expect(await listPatients(clinician)).toMatchObject([
      { reviewStatus: 'tooFewReadings', glucose: { lastReadingAt: null } },
    ]);
  });

  it('compares the last 14 calendar days with the 14 before them', async () => {
    const { clinician } = await createListedPatient([
      ...buildReadings(10, 120, '2026-12-25T23:59:59Z'),
      ...buildReadings(8, 120, '2026-12-26T00:00:00Z'),
      ...buildReadings(2, 200),
    ]);

    expect(await listPatients(clinician)).toMatchObject([
      { reviewStatus: 'timeInRangeDrop', glucose: { inRangeChangePoints: -20 } },
    ]);
  });

  it('returns a last reading that is older than both periods', async () => {
    const lastReadingAt = clock.getTimestamp(-100 * DAY_MS);
    const { clinician } = await createListedPatient([buildEntry({ occurredAt: lastReadingAt })]);

    expect(await listPatients(clinician)).toMatchObject([
      { reviewStatus: 'noRecentReading', glucose: { lastReadingAt } },
    ]);
  });

  it('returns patients in review order', async () => {
    const { clinician } = await createListedPatient(buildReadings(10, 120));
    await createCareLink(await createPatient({ displayName: 'Ana' }), clinician);
    const flaggedPatient = await createPatient({ displayName: 'Zoe' });
    await createCareLink(flaggedPatient, clinician, { reportConsent: true });
    await postSync(flaggedPatient, { entries: [buildEntry({ value: 50 })] });

    expect(await listPatients(clinician)).toMatchObject([
      { displayName: 'Zoe', reviewStatus: 'veryLow' },
      { displayName: 'Sam Kim', reviewStatus: 'meetingTargets' },
      { displayName: 'Ana', reviewStatus: 'notSharing' },
    ]);
  });

  it('omits a removed patient', async () => {
    const { clinician } = await createCareTeam({ status: 'removed' });

    expect(await listPatients(clinician)).toEqual([]);
  });
});

describe('a cached summary', () => {
  it('is replaced by the name alone after a revocation', async () => {
    const { patient, clinician, careLink } = await createListedPatient([buildEntry()]);

    await putReportConsent(patient, careLink.id, false);

    expect(await listPatients(clinician)).toEqual([
      {
        patientId: patient.id,
        careLinkId: careLink.id,
        displayName: 'Sam Kim',
        reviewStatus: 'notSharing',
        glucose: null,
      },
    ]);
  });

  it('is absent from its view after a revocation', async () => {
    const { patient, clinician, careLink } = await createListedPatient([buildEntry()]);

    await putReportConsent(patient, careLink.id, false);

    expect(await selectSummaries(clinician)).toEqual([]);
  });

  it('includes a newly synced reading', async () => {
    const { patient, clinician } = await createListedPatient([buildEntry()]);

    await postSync(patient, { entries: [buildEntry()] });

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { bandCounts: { inRange: 2 } } }]);
  });

  it('includes a newly imported reading', async () => {
    const { patient, clinician } = await createListedPatient([buildEntry()]);
    const csv = 'occurredAt,type,value,unit,id\n2027-01-08T10:00:00Z,glucose,200,mg/dL,\n';

    await createRequest(patient, 'post', '/imports').attach('file', Buffer.from(csv), 'logbook.csv');

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { bandCounts: { high: 1 } } }]);
  });

  it('excludes a deleted reading', async () => {
    const entry = buildEntry();
    const { patient, clinician } = await createListedPatient([entry]);
    clock.advance(MINUTE_MS);

    await postSync(patient, { entries: [buildDeletion(entry.id)] });

    expect(await listPatients(clinician)).toMatchObject([
      { glucose: { bandCounts: { inRange: 0 }, lastReadingAt: null } },
    ]);
  });

  it.each([
    [{ rangeLow: 130 }, { low: 1 }],
    [{ rangeHigh: 110 }, { high: 1 }],
  ])('applies the target range change %j', async (patientProfile, bandCounts) => {
    const { patient, clinician } = await createListedPatient([buildEntry({ value: 120 })]);

    await sendRequest(patient, 'patch', '/me', { patientProfile });

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { bandCounts } }]);
  });

  it('applies a time zone change', async () => {
    const { patient, clinician } = await createListedPatient([
      buildEntry({ occurredAt: '2026-12-26T02:00:00Z' }),
    ]);

    await sendRequest(patient, 'patch', '/me', { timezone: 'America/New_York' });

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { bandCounts: { inRange: 0 } } }]);
  });

  it('excludes the oldest day when a new day starts', async () => {
    const { clinician } = await createListedPatient([buildEntry({ occurredAt: '2026-12-26T02:00:00Z' })]);

    clock.advance(DAY_MS);

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { bandCounts: { inRange: 0 } } }]);
  });

  it('is not overwritten by an earlier calculation that finishes later', async () => {
    const { patient, clinician } = await createListedPatient([buildEntry()]);
    const earlierSummaries = await selectSummaries(clinician);
    await postSync(patient, { entries: [buildEntry()] });
    await refreshGlucoseSummaries(context, clinician.id);

    await saveSummaries(database, earlierSummaries);

    expect(await selectSummaries(clinician)).toMatchObject([{ bandCounts: { inRange: 2 } }]);
  });

  it('excludes the readings of an undone import', async () => {
    const { patient, clinician } = await createCareTeam({ reportConsent: true });
    const { id } = await createImport(patient);
    await listPatients(clinician);

    await sendRequest(patient, 'delete', `/imports/${id}`);

    expect(await listPatients(clinician)).toMatchObject([{ glucose: { lastReadingAt: null } }]);
  });

  it('is calculated by the job before any request', async () => {
    const { patient, clinician } = await createCareTeam({ reportConsent: true });
    await postSync(patient, { entries: [buildEntry()] });

    await refreshGlucoseSummaries(context);

    expect(await selectSummaries(clinician)).toMatchObject([{ bandCounts: { inRange: 1 } }]);
  });
});
