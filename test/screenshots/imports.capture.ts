import { HOUR_MS } from '@/domain/calendar';
import { createPatient, postSync } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton } from '@/test/e2e/support/actions';
import { pickFile } from '@/test/e2e/support/files';
import { test } from '@/test/e2e/support/fixtures';
import { AMBIGUOUS_LIBREVIEW_FILE, buildClarityFile, buildSensorEvents } from '@/test/factories/importFiles';
import { buildEntry } from '@/test/factories/records';
import { captureScreen, captureSheet } from './captureScreen';

test('import from preview to undo', async ({ openApp }) => {
  const patient = await createPatient({ timezone: 'UTC' });
  await postSync(patient, { entries: [buildEntry({ type: 'carbs', value: 45 })] });
  const file = buildClarityFile([
    ...buildSensorEvents(7),
    { timeMs: Date.now(), carbsGrams: 45 },
    ...[48, 320, 700, 5].map((valueMgdl) => ({ timeMs: Date.now() - HOUR_MS, valueMgdl })),
  ]);
  const page = await openApp(patient, { path: '/imports' });
  await pickFile(page, file, 'Clarity_Export_Moreno_Alex.csv');
  await getText(page, 'What to import').waitFor();
  await captureScreen(page, 'imports/preview', { height: 1100 });

  await page.route(
    '**/imports',
    async (route) => {
      await captureScreen(page, 'imports/progress');
      await route.continue();
    },
    { times: 1 },
  );
  await pressButton(page, /^Import [\d,]+ entries/);
  await getText(page, /^Some readings were/).waitFor();
  await captureScreen(page, 'imports/alert');
  await pressButton(page, 'Got it');
  await captureScreen(page, 'imports/complete');
  await pressButton(page, 'Done');
  await captureScreen(page, 'imports/overview', { height: 1400 });
  await captureSheet(page, 'imports/undo', getButton(page, /Undo$/));
});

test('import questions and errors', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/imports' });
  await pickFile(page, 'Name,Phone\nAlex,555 0100', 'contacts.csv');
  await getText(page, 'Nothing was imported').waitFor();
  await captureScreen(page, 'imports/unknown-format');
  await pickFile(page, AMBIGUOUS_LIBREVIEW_FILE);
  await getText(page, 'Which date is this?').waitFor();
  await captureScreen(page, 'imports/date-order');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await captureScreen(page, 'imports/offline');
});
