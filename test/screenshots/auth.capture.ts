import { createEmailAddress, readSignInCode, signIn } from '@/test/e2e/support/accounts';
import { getText, pressButton, requestCode, selectOption } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('sign-in and patient onboarding', async ({ openApp }) => {
  const email = createEmailAddress();
  const page = await openApp(null);
  await page.getByLabel('E-mail address').waitFor();
  await captureScreen(page, 'auth/welcome');

  await page.context().setOffline(true);
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'auth/welcome-offline');
  await page.context().setOffline(false);

  await requestCode(page, email);
  await page.keyboard.type('000000', { delay: 50 });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/code-wrong');

  await page.keyboard.type(readSignInCode(email), { delay: 50 });
  await getText(page, 'How will you use Evenday?').waitFor();
  await captureScreen(page, 'auth/role');

  await pressButton(page, /^I have diabetes/);
  await selectOption(page, 'Gestational');
  await pressButton(page, 'Get started');
  await captureScreen(page, 'auth/patient-onboarding');
});

test('clinician onboarding', async ({ openApp }) => {
  const page = await openApp(await signIn(createEmailAddress()));
  await pressButton(page, /^I'm on a care team/);
  await selectOption(page, 'Dietitian');
  await captureScreen(page, 'auth/clinician-onboarding');
});
