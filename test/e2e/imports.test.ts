import { expect, type Page } from '@playwright/test';
import { getPatientReport } from '@/lib/api/generated';
import { AMBIGUOUS_LIBREVIEW_FILE, buildClarityFile, buildSensorEvents } from '@/test/factories/importFiles';
import { createPatient, postSync, signIn, type Account } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { pickFile, readSharedFile } from './support/files';
import { test } from './support/fixtures';

async function confirmImport(page: Page) {
  await pressButton(page, /^Import [\d,]+ entr/);
  await getText(page, /entr(y|ies) added$/).waitFor();
}

async function importSensorDay(page: Page) {
  await pressButton(page, /^Bring your readings/);
  await pickFile(page, buildClarityFile(buildSensorEvents(1)));
  await confirmImport(page);
}

/** Omits the profile and the moods, which the logbook export does not contain. */
async function getEntryReport({ client, user }: Account) {
  const { data } = await getPatientReport({ client, path: { patientId: user.id }, query: { dayCount: 30 } });
  const { patient, moodCounts, ...report } = data;
  return report;
}

test('a sensor file imported from the empty Home fills the report', async ({ openApp }) => {
  const page = await openApp(await createPatient({ timezone: 'UTC' }), { timezoneId: 'UTC' });

  await importSensorDay(page);
  await pressButton(page, 'See your report');

  await expect(getText(page, '288 readings')).toBeVisible();
});

test('undoing an import removes its readings from the phone', async ({ openApp }) => {
  const page = await openApp(await createPatient({ timezone: 'UTC' }), { timezoneId: 'UTC' });
  await importSensorDay(page);
  await pressButton(page, 'Done');

  await pressButton(page, /288 entries/);
  await pressButton(page, 'Undo import');
  await getText(page, 'Import undone').waitFor();
  await page.goBack();

  await expect(getText(page, 'No readings yet')).toBeVisible();
});

test('a file with ambiguous dates is imported in the chosen order', async ({ openApp }) => {
  const patient = await createPatient({ timezone: 'UTC' });
  const page = await openApp(patient, { path: '/imports', timezoneId: 'UTC' });
  await pickFile(page, AMBIGUOUS_LIBREVIEW_FILE);

  await pressButton(page, 'Mar 5, 2021');
  await confirmImport(page);

  expect(await postSync(patient)).toMatchObject({ entries: [{ occurredAt: '2021-03-05T16:59:00.000Z' }] });
});

test('an exported logbook gives the same report in a new account', async ({ openApp }) => {
  const [sourcePatient, newPatient] = await Promise.all([signIn('priya@evenday.test'), createPatient()]);
  const file = await readSharedFile(await openApp(sourcePatient, { path: '/imports' }), /^Export logbook/);
  const page = await openApp(newPatient, { path: '/imports' });

  await pickFile(page, file);
  await confirmImport(page);

  expect(await getEntryReport(newPatient)).toEqual(await getEntryReport(sourcePatient));
});
