import { beforeAll, expect, it } from 'vitest';
import { REVIEW_STATUSES } from '@domain/patientReview';
import { seedAccount } from '../../dev/seed/accounts';
import { seedCareLinks } from '../../dev/seed/careLinks';
import { PHYSICIAN, TEST_LOGINS } from '../../dev/seed/testLogins';
import { consentEvents } from '../../src/database/schema/careLinks';
import { listPatients } from '../../src/modules/patients/patientList';
import { context, database } from '../support/testServer';

beforeAll(async () => {
  for (const account of TEST_LOGINS) await seedAccount(context, account);
  await seedCareLinks(context);
});

it('gives the physician a patient of every review status', async () => {
  const patients = await listPatients(context, PHYSICIAN.id);

  expect([...new Set(patients.map((patient) => patient.reviewStatus))]).toEqual(REVIEW_STATUSES);
});

it('adds no consent event on a second run', async () => {
  const expectedCount = await database.$count(consentEvents);

  await seedCareLinks(context);

  expect(await database.$count(consentEvents)).toBe(expectedCount);
});
