import { createClinician, createEmailAddress, createPatient, signIn } from '@/test/e2e/support/accounts';
import {
  completePatientOnboarding,
  getButton,
  getText,
  pressButton,
  signInWithCode,
} from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { addVirtualAuthenticator } from '@/test/e2e/support/virtualAuthenticator';
import { captureScreen, captureSheet } from './captureScreen';

for (const [role, email] of Object.entries({
  patient: 'sam@evenday.test',
  clinician: 'rivera@evenday.test',
})) {
  test(`settings and deletion of a ${role}`, async ({ openApp }) => {
    const page = await openApp(await signIn(email), { path: '/settings' });
    await getText(page, 'App lock').waitFor();
    await captureScreen(page, `account/settings-${role}`, { height: 3200 });
    await pressButton(page, /^Delete account/);
    await captureScreen(page, `account/delete-${role}`, { height: 1200 });
  });
}

test('deletion while offline', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/settings/delete-account' });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.context().setOffline(true);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account/delete-offline');
});

test('privacy notice', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/settings/privacy' });
  await getText(page, 'Your data is yours').waitFor();
  await captureScreen(page, 'account/privacy', { height: 3200 });
});

test('app lock', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/settings' });
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await getText(page, /^App lock is on/).waitFor();
  await page.reload();
  await getText(page, 'Evenday is locked').waitFor();
  await captureScreen(page, 'account/locked');
});

test('passkeys', async ({ openApp }) => {
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  await pressButton(page, 'Use a passkey');
  await getText(page, /^No passkey was used/).waitFor();
  await captureScreen(page, 'account/passkey-fallback');
  await signInWithCode(page, createEmailAddress());
  await completePatientOnboarding(page);
  await getText(page, 'Sign in faster next time').waitFor();
  await captureScreen(page, 'account/passkey-offer', { height: 1800 });
  await page.goto('/settings/passkeys');
  await getText(page, 'No passkeys yet').waitFor();
  await captureScreen(page, 'account/passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await getText(page, 'Browser preview').waitFor();
  await captureScreen(page, 'account/passkeys');
  await captureSheet(page, 'account/passkey-removal', getButton(page, /^Remove Browser preview/));
});

test('passkey offer to a clinician', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, (await createClinician()).user.email);
  await getText(page, 'Sign in faster next time').waitFor();
  await captureScreen(page, 'account/passkey-offer-clinician');
});

test('devices', async ({ openApp }) => {
  const patient = await createPatient();
  const page = await openApp(patient, { path: '/settings/devices' });
  await getText(page, 'Only this phone').waitFor();
  await captureScreen(page, 'account/devices-empty');
  await signIn(patient.user.email);
  await page.reload();
  await getText(page, 'Sign out all other devices').waitFor();
  await captureScreen(page, 'account/devices');
  await captureSheet(page, 'account/device-sign-out', getButton(page, /^Sign out Test phone/));
});

for (const { name, label, url } of [
  { name: 'passkeys', label: /^Passkeys/, url: '**/me/passkeys' },
  { name: 'devices', label: /^Signed-in devices/, url: '**/me/sessions' },
]) {
  test(`${name} without data`, async ({ openApp }) => {
    const page = await openApp(await createPatient(), { path: '/settings' });
    await getText(page, 'App lock').waitFor();
    await page.context().setOffline(true);
    await pressButton(page, label);
    await captureScreen(page, `account/${name}-offline`);
    await page.route(url, () => undefined);
    await page.context().setOffline(false);
    await captureScreen(page, `account/${name}-loading`);
    await getText(page, "This didn't load").waitFor();
    await captureScreen(page, `account/${name}-error`);
  });
}
