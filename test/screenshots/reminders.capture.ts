import { MINUTE_MS } from '@/domain/calendar';
import { NOTIFICATION_RESTRICTIONS_STORAGE_KEY } from '@/dev/previewControls';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { addReading, getText, pressButton } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('reminder list and form', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'));
  await pressButton(page, /Reminder ·/);
  await captureScreen(page, 'reminders/list');
  await pressButton(page, /^Edit Run after work/);
  await captureScreen(page, 'reminders/edit');
  for (const name of ['Monday', 'Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminders/edit-error');
});

test('first reminders', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/reminders' });
  await getText(page, 'No reminders yet').waitFor();
  await captureScreen(page, 'reminders/empty');
  await page.context().setOffline(true);
  await pressButton(page, /^Morning check/);
  await captureScreen(page, 'reminders/offline');
  await pressButton(page, 'Add reminder');
  await captureScreen(page, 'reminders/new');
});

test('reminders before the first sync', async ({ openApp }) => {
  const page = await openApp(await createPatient(), {
    path: '/reminders',
    preparePage: (newPage) => newPage.route('**/sync', (route) => route.abort()),
  });
  await getText(page, 'Fetching your reminders').waitFor();
  await captureScreen(page, 'reminders/first-sync');
});

test('notification restrictions', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@evenday.test'), {
    path: '/reminders',
    preparePage: (newPage) =>
      newPage.addInitScript(
        (key) => localStorage.setItem(key, '["permission","exactAlarms","battery"]'),
        NOTIFICATION_RESTRICTIONS_STORAGE_KEY,
      ),
  });
  await getText(page, 'Morning check').waitFor();
  await captureScreen(page, 'reminders/restrictions');
  await page.goto('/settings');
  await getText(page, 'Notifications').waitFor();
  await captureScreen(page, 'reminders/settings', { height: 1400 });
});

test('rechecks', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { preparePage: (newPage) => newPage.clock.install() });
  await addReading(page, '65');
  await captureScreen(page, 'reminders/recheck-toast');
  await addReading(page, '50');
  await captureScreen(page, 'reminders/recheck-alert');
  await pressButton(page, 'Remind me in 15 minutes');
  await captureScreen(page, 'reminders/recheck-scheduled');
  await pressButton(page, 'Got it');
  await pressButton(page, /Reminder ·/);
  await captureScreen(page, 'reminders/recheck-list');
  await page.clock.fastForward(15 * MINUTE_MS);
  await captureScreen(page, 'reminders/notification', { showsNotifications: true });
});
