import { expect } from '@playwright/test';
import {
  getAiChat,
  getPatient,
  getPatientLogbook,
  getPatientReport,
  listPatients,
} from '@/lib/api/generated';
import { buildMoodLog } from '@/test/factories/moodLogs';
import { createPatient, postSync, signIn } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { createCareTeam, sendMessage } from './support/careTeam';
import { test } from './support/fixtures';

test("an offline check-in syncs and appears in the Report's counts on a second phone", async ({
  openApp,
}) => {
  const patient = await createPatient();
  const page = await openApp(patient);
  await getText(page, 'No readings yet').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Good');
  await pressButton(page, 'Save');
  await expect(getText(page, 'pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => postSync(patient)).toMatchObject({ moodLogs: [{ score: 4 }] });
  const reportPage = await openApp(await signIn(patient.user.email), { path: '/patient/report' });
  await expect(getText(reportPage, '1 check-in')).toBeVisible();
});

test('a clinician with consent receives the count of a check-in, but not its note or tags', async () => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  await postSync(patient, {
    moodLogs: [buildMoodLog({ score: 2, tags: ['lonely'], note: 'Argument at home' })],
  });
  const request = { client: clinician.client, path: { patientId: patient.user.id } };

  const responses = await Promise.all([
    listPatients({ client: clinician.client }),
    getPatient(request),
    getPatientLogbook(request),
    getPatientReport({ ...request, query: { dayCount: 7 } }),
  ]);

  const responseText = JSON.stringify(responses.map(({ data }) => data));
  expect(responseText).toContain('{"score":2,"count":1}');
  expect(responseText).not.toMatch(/lonely|Argument/);
});

test('everyday diabetes talk gets a reply after the agreement', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/wellbeing/chat' });

  await sendMessage(page, 'carb counting is killing me');
  await pressButton(page, 'I agree');

  await expect(page.getByLabel(/^AI assistant/)).toBeVisible();
});

test('a self-harm message gets the crisis card in place of a reply, without the agreement', async ({
  openApp,
}) => {
  const patient = await createPatient();
  const page = await openApp(patient, { path: '/wellbeing/chat' });

  await sendMessage(page, 'I want to kill myself');

  await expect
    .poll(async () => (await getAiChat({ client: patient.client })).data)
    .toMatchObject({ hasAgreed: false, messages: [{ role: 'user', responseType: 'crisis' }] });
  await expect(page.getByRole('button', { name: 'Call 988' })).toBeInViewport();
});
