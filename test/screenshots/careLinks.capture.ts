import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

test('team, consent and member details', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'), { path: '/patient/care' });
  await getText(page, 'Tom Okafor').waitFor();
  await captureScreen(page, 'careLinks/team');
  await captureSheet(page, 'careLinks/consent-sheet', page.getByRole('switch', { name: /^Tom Okafor/ }));
  await pressButton(page, 'Not now');
  await captureSheet(page, 'careLinks/withdraw-sheet', getButton(page, /^nurse@/));
  await pressButton(page, 'Keep waiting');
  await pressButton(page, /^Dr. Ana Rivera/);
  await captureScreen(page, 'careLinks/member');
  await captureSheet(page, 'careLinks/remove-sheet', getButton(page, 'Remove from my team'));
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await page.getByRole('switch').click();
  await captureScreen(page, 'careLinks/revoke-offline');
});

test('empty team and invitation form', async ({ openApp }) => {
  const patient = await createPatient();
  const page = await openApp(patient, { path: '/patient/care' });
  await getText(page, 'Bring your team together').waitFor();
  await captureScreen(page, 'careLinks/team-empty');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'careLinks/invite');
  await page.getByLabel('Their e-mail address').fill(patient.user.email);
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'careLinks/invite-rejected');
});

for (const logName of ['consent-log', 'access-log']) {
  test(logName, async ({ openApp }) => {
    const path = `/settings/${logName}`;
    const page = await openApp(await signIn('sam@evenday.test'), { path });
    await getText(page, 'Dr. Ana Rivera').first().waitFor();
    await captureScreen(page, `careLinks/${logName}`);
    const emptyPage = await openApp(await createPatient(), { path });
    await getText(emptyPage, 'Go to my care team').waitFor();
    await captureScreen(emptyPage, `careLinks/${logName}-empty`);
  });
}
