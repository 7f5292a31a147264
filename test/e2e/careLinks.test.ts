import { expect } from '@playwright/test';
import { buildEntry } from '@/test/factories/records';
import { createClinician, createPatient, postSync, type Account } from './support/accounts';
import { getText, pressButton, selectOption } from './support/actions';
import { createCareTeam } from './support/careTeam';
import { test } from './support/fixtures';

async function addReportReadings(patient: Account) {
  await postSync(patient, {
    entries: Array.from({ length: 10 }, (_, index) => buildEntry({ value: 100 + index })),
  });
}

test('a clinician accepts an invitation and joins the team without consent', async ({ openApp }) => {
  const clinician = await createClinician();
  const clinicianPage = await openApp(clinician);
  const patientPage = await openApp(await createPatient(), { path: '/patient/care' });
  await pressButton(patientPage, 'Invite');
  await patientPage.getByLabel('Their e-mail address').fill(clinician.user.email);
  await pressButton(patientPage, 'Send invitation');

  await pressButton(clinicianPage, 'Accept Alex Moreno');

  await expect(patientPage.getByRole('switch', { name: /^Dr. Mia Novak/ })).not.toBeChecked();
  await expect(getText(clinicianPage, 'Not sharing')).toBeVisible();
});

test('acceptance 7: the report replaces "Access not granted" after consent', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam();
  await addReportReadings(patient);
  const patientPage = await openApp(patient, { path: '/patient/care' });
  const clinicianPage = await openApp(clinician);
  await pressButton(clinicianPage, /^Alex Moreno/);
  await expect(clinicianPage.getByRole('heading', { name: 'Access not granted' })).toBeVisible();

  await patientPage.getByRole('switch').click();
  await pressButton(patientPage, 'Share my report');

  await expect(getText(clinicianPage, 'Time in range')).toBeVisible();
});

test('a revoke clears the report that the clinician has open', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  await addReportReadings(patient);
  const patientPage = await openApp(patient, { path: '/patient/care' });
  const clinicianPage = await openApp(clinician);
  await pressButton(clinicianPage, /^Alex Moreno/);
  await expect(getText(clinicianPage, 'Time in range')).toBeVisible();

  await patientPage.getByRole('switch').click();

  await expect(clinicianPage.getByRole('heading', { name: 'Access not granted' })).toBeVisible();
  await expect(clinicianPage.getByText('100%')).toHaveCount(0);
});

test("opening the logbook appears in the patient's access log", async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  await addReportReadings(patient);
  const clinicianPage = await openApp(clinician, { path: `/patients/${patient.user.id}` });

  await selectOption(clinicianPage, 'Logbook');
  await getText(clinicianPage, '100 mg/dL').waitFor();

  const patientPage = await openApp(patient, { path: '/settings/access-log' });
  await expect(getText(patientPage, 'Logbook')).toBeVisible();
});

test('a clinician who leaves disappears from the team', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  const patientPage = await openApp(patient, { path: '/patient/care' });
  const clinicianPage = await openApp(clinician);
  await pressButton(clinicianPage, /^Alex Moreno/);

  await pressButton(clinicianPage, 'Leave care team');
  await pressButton(clinicianPage, 'Leave');

  await expect(getText(clinicianPage, 'No patients yet')).toBeVisible();
  await expect(getText(patientPage, 'Bring your team together')).toBeVisible();
});
