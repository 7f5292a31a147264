import { updateProfile } from '@/lib/api/generated';
import { createClinician, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { createCareTeam } from '@/test/e2e/support/careTeam';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

test('patient list', async ({ openApp }) => {
  const page = await openApp(await signIn('rivera@evenday.test'));
  await getText(page, 'Review first').waitFor();
  await captureScreen(page, 'patients/list');
  await captureScreen(page, 'patients/list-full', { height: 2000 });
  await page.getByLabel('Search patients').fill('zoe');
  await captureScreen(page, 'patients/list-no-match');
  await page.getByLabel('Search patients').fill('diaz');
  await pressButton(page, /^Pat Diaz/);
  await captureScreen(page, 'patients/access-not-granted');
  await captureSheet(page, 'patients/leave-sheet', getButton(page, 'Leave care team'));
});

test('one patient', async ({ openApp }) => {
  const page = await openApp(await signIn('rivera@evenday.test'), { timezoneId: 'Europe/Madrid' });
  await page.getByLabel('Search patients').fill('sam');
  await pressButton(page, /^Sam Kim/);
  await getText(page, 'Time in range').waitFor();
  await captureScreen(page, 'patients/report');
  await selectOption(page, 'Logbook');
  await captureScreen(page, 'patients/logbook');
  await selectOption(page, 'Care plan');
  await captureScreen(page, 'patients/care-plan-empty');
  await page.context().setOffline(true);
  await selectOption(page, 'Report');
  await captureScreen(page, 'patients/report-offline');
});

test('loading, failed and empty list', async ({ openApp }) => {
  const page = await openApp(await createClinician());
  await getText(page, 'No patients yet').waitFor();
  await captureScreen(page, 'patients/list-empty');
  await page.route('**/patients', () => undefined);
  await page.reload();
  await getText(page, 'Last 14 days').waitFor();
  await captureScreen(page, 'patients/list-loading');
  await getText(page, "This didn't load").waitFor();
  await captureScreen(page, 'patients/list-error');
});

test('patient with a care plan and no entries', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  const patientProfile = { carePlan: 'Under 70: take three glucose tablets and check again in 15 minutes.' };
  await updateProfile({ client: patient.client, body: { patientProfile } });
  const page = await openApp(clinician);
  await pressButton(page, /^Alex Moreno/);
  await getText(page, 'Not enough data').waitFor();
  await captureScreen(page, 'patients/report-empty');
  await selectOption(page, 'Logbook');
  await captureScreen(page, 'patients/logbook-empty');
  await selectOption(page, 'Care plan');
  await captureScreen(page, 'patients/care-plan');
});
