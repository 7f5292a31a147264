import { updateProfile } from '@/lib/api/generated';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import {
  addReading,
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
} from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

for (const name of ['sam', 'priya']) {
  test(`home and logbook of ${name}`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`));
    // Reminders arrive after the entries in the first sync.
    await getText(page, /^Reminder ·/).waitFor();
    await captureScreen(page, `logging/home-${name}`);
    await page.getByRole('img', { name: /last 24 hours/ }).click();
    await captureScreen(page, `logging/home-${name}-touched`, { height: 1400 });
    await openTab(page, 'Logbook');
    await captureScreen(page, `logging/logbook-${name}`);
  });
}

test('entry forms', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@evenday.test'));
  await pressButton(page, /Last insulin/);
  await captureScreen(page, 'logging/edit-entry');
  await pressButton(page, 'Close');
  await addReading(page, '142');
  await captureScreen(page, 'logging/add-glucose-invalid');
  await pressButton(page, /^Use 142/);
  await captureScreen(page, 'logging/add-glucose');
  await selectOption(page, 'Insulin');
  await page.getByLabel('Units of insulin').fill('4.5');
  await page.getByLabel('Insulin name').fill('hum');
  await captureScreen(page, 'logging/add-insulin');
  for (const type of ['Carbs', 'Activity', 'Medication', 'Lab A1c']) {
    await selectOption(page, type);
    await captureScreen(page, `logging/add-${type.toLowerCase().replace(' ', '-')}`);
  }
  await captureSheet(page, 'logging/discard', getButton(page, 'Close'));
});

test('empty, offline and alert states', async ({ openApp }) => {
  const patient = await createPatient();
  const patientProfile = {
    carePlan: 'Drink one juice box, wait 15 minutes, then check again.',
    emergencyContactName: 'Dani',
    emergencyContactPhone: '555 0100',
  };
  await updateProfile({ client: patient.client, body: { patientProfile } });
  const page = await openApp(patient);
  await getText(page, 'No readings yet').waitFor();
  await captureScreen(page, 'logging/home-empty');
  await openTab(page, 'Logbook');
  await captureScreen(page, 'logging/logbook-empty');
  await page.context().setOffline(true);
  await addReading(page, '48');
  await captureScreen(page, 'logging/low-alert');
  await pressButton(page, 'Got it');
  await captureScreen(page, 'logging/logbook-offline');
});

test('failed first sync', async ({ openApp }) => {
  const page = await openApp(await createPatient(), {
    preparePage: (newPage) => newPage.route('**/sync', (route) => route.abort()),
  });
  await getText(page, /^Can't sync/).waitFor();
  await captureScreen(page, 'logging/home-sync-failed');
});
