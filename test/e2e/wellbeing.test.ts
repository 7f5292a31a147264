import { expect } from '@playwright/test';
import { getAiChat } from '@/lib/api/generated';
import { createPatient, postSync, signIn } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { sendMessage } from './support/careTeam';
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
