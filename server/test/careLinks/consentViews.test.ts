import { describe, expect, it } from 'vitest';
import {
  consentedEntries,
  consentedMoodLogs,
  consentedPatientProfiles,
} from '../../src/database/schema/consentViews';
import { matchParties } from '../../src/modules/careLinks/clinicianAccess';
import type { CareLinkRow } from '../../src/modules/careLinks/repository';
import { buildEntry, buildMoodLog, postSync } from '../factories/records';
import { createCareLink, createCareTeam, createClinician } from '../factories/users';
import { context, database } from '../support/testServer';

/** The patient also shares with a second clinician, whose consent must not extend to the first. */
async function createPartiesWithRecords(careLink: Partial<CareLinkRow>) {
  const { patient, clinician } = await createCareTeam(careLink);
  await createCareLink(patient, await createClinician(), { reportConsent: true });
  await postSync(patient, {
    entries: [buildEntry()],
    moodLogs: [buildMoodLog({ score: 2, note: 'Private', tags: ['tired'] })],
  });
  return { patientId: patient.id, clinicianId: clinician.id };
}

describe.each([
  ['consented_entries', consentedEntries],
  ['consented_mood_logs', consentedMoodLogs],
  ['consented_patient_profiles', consentedPatientProfiles],
])('%s', (_name, view) => {
  it.each([
    { status: 'active', reportConsent: true, expectedRowCount: 1 },
    { status: 'active', reportConsent: false, expectedRowCount: 0 },
    { status: 'invited', reportConsent: true, expectedRowCount: 0 },
    { status: 'revoked', reportConsent: true, expectedRowCount: 0 },
    { status: 'removed', reportConsent: true, expectedRowCount: 0 },
  ] as const)(
    'has $expectedRowCount rows for status $status and reportConsent $reportConsent',
    async ({ expectedRowCount, ...careLink }) => {
      const parties = await createPartiesWithRecords(careLink);

      const rows = await database.select().from(view).where(matchParties(view, parties));

      expect(rows).toHaveLength(expectedRowCount);
    },
  );
});

it('exposes neither mood notes nor mood tags', async () => {
  const parties = await createPartiesWithRecords({ reportConsent: true });

  const [rows] = await database.$client.query('select * from consented_mood_logs where clinician_id = ?', [
    parties.clinicianId,
  ]);

  expect(rows).toEqual([
    {
      clinician_id: parties.clinicianId,
      patient_id: parties.patientId,
      score: 2,
      occurred_at: context.getNow(),
    },
  ]);
});
