import { signIn } from '@/test/e2e/support/accounts';
import { getButton, openTab, pressButton } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

test('settings', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@evenday.test'));
  await openTab(page, 'More');
  await captureScreen(page, 'settings/more');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings/index');
  for (const [name, label] of Object.entries({
    profile: /^Priya Shah/,
    glucose: /^Unit and target range/,
    'care-plan': /^Care plan/,
  })) {
    await pressButton(page, label);
    await captureScreen(page, `settings/${name}`);
    await pressButton(page, 'Close');
  }
  await captureSheet(page, 'settings/appearance', getButton(page, /^Appearance/));
});
