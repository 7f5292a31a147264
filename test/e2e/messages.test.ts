import { expect } from '@playwright/test';
import { getText, openTab, pressButton } from './support/actions';
import { createCareTeam, sendMessage } from './support/careTeam';
import { test } from './support/fixtures';

test('a patient and a clinician exchange messages with read receipts', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam();
  const clinicianPage = await openApp(clinician);
  const patientPage = await openApp(patient, { path: '/patient/care' });
  await pressButton(patientPage, 'Message Dr. Mia Novak');
  await sendMessage(patientPage, 'Can we talk about my nights?');
  await expect(getText(patientPage, /· Sent$/)).toBeVisible();

  await openTab(clinicianPage, 'Messages, 1 unread');
  await pressButton(clinicianPage, /Can we talk about my nights/);
  await sendMessage(clinicianPage, 'Of course.');

  await expect(getText(patientPage, 'Of course.')).toBeVisible();
  await expect(getText(patientPage, /· Read$/)).toBeVisible();
  await expect(getText(clinicianPage, /· Read$/)).toBeVisible();
});

test('a phone that reconnects catches up and keeps its unsent draft', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam();
  const clinicianPage = await openApp(clinician, { path: `/messages/with/${patient.user.id}` });
  const patientPage = await openApp(patient, { path: `/messages/with/${clinician.user.id}` });
  await patientPage.getByLabel('Your message').fill('One more question');
  await patientPage.context().setOffline(true);
  await expect(getText(patientPage, /^You're offline/)).toBeVisible();
  await sendMessage(clinicianPage, 'Your results are in.');
  await expect(getText(clinicianPage, /· Sent$/)).toBeVisible();

  await patientPage.context().setOffline(false);

  await expect(getText(patientPage, 'Your results are in.')).toBeVisible();
  await expect(patientPage.getByLabel('Your message')).toHaveValue('One more question');
});

test("removing a member makes the clinician's open thread read-only", async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam();
  const clinicianPage = await openApp(clinician, { path: `/messages/with/${patient.user.id}` });
  await clinicianPage.getByLabel('Your message').waitFor();
  const patientPage = await openApp(patient, { path: '/patient/care' });
  await pressButton(patientPage, /^Dr. Mia Novak/);

  await pressButton(patientPage, 'Remove from my team');
  await pressButton(patientPage, 'Remove');

  await expect(getText(clinicianPage, /conversation is read-only/)).toBeVisible();
  await expect(clinicianPage.getByLabel('Your message')).toHaveCount(0);
});
