import { buildEntry } from '@/test/factories/records';
import { createPatient, postSync, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { createCareTeam } from '@/test/e2e/support/careTeam';
import { printHtml, readSharedFile } from '@/test/e2e/support/files';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

const REPORT_OPTIONS = { path: '/patient/report' };
const REPORT_REQUEST_PATTERN = /\/report\?/;
const FULL_HEIGHT = 2500;

for (const name of ['sam', 'priya']) {
  test(`report of ${name}`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`), REPORT_OPTIONS);
    await getText(page, 'Daily pattern').waitFor();
    await captureScreen(page, `report/${name}`);
    await captureScreen(page, `report/${name}-full`, { height: FULL_HEIGHT });
    await selectOption(page, '90 days');
    await selectOption(page, 'Insulin');
    await page.getByRole('img', { name: /^Glucose by time of day/ }).click();
    await page.getByRole('img', { name: /^Average by day/ }).click();
    await captureScreen(page, `report/${name}-90-days-touched`, { height: FULL_HEIGHT });
  });

  test(`PDF of ${name}`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`), REPORT_OPTIONS);
    await page.getByTestId('time-in-range').waitFor();
    await page.context().setOffline(true);
    for (const language of ['en', 'es'] as const) {
      await page.evaluate((settings) => window.updatePreviewSettings(settings), { language });
      await pressButton(page, /PDF$/);
      const html = await readSharedFile(page, /^(Summary and logbook|Resumen y diario)/);
      for (const format of ['A4', 'Letter']) {
        await printHtml(page, html, { format, path: `screenshots/report/${name}-${language}-${format}.pdf` });
      }
    }
  });
}

test('report sheets and the days of a finding', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'), REPORT_OPTIONS);
  await captureSheet(page, 'report/explanation', getButton(page, /Est\. A1c/));
  await pressButton(page, 'Got it');
  await captureSheet(page, 'report/pdf-options', getButton(page, 'Share as PDF'));
  await pressButton(page, /One page/);
  await pressButton(page, /^Highs after dinner/);
  await captureScreen(page, 'report/finding-days');
});

test('report without enough data', async ({ openApp }) => {
  const patient = await createPatient();
  await postSync(patient, {
    entries: [
      ...[110, 145, 190].map((value) => buildEntry({ value })),
      buildEntry({ type: 'carbs', value: 45 }),
      buildEntry({ type: 'a1c', value: 53, unit: 'mmolmol' }),
    ],
  });
  const page = await openApp(patient, REPORT_OPTIONS);
  await getText(page, 'Not enough data').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'report/not-enough-data-offline', { height: 1300 });
});

test('report before the first sync', async ({ openApp }) => {
  const page = await openApp(await createPatient(), {
    ...REPORT_OPTIONS,
    preparePage: (newPage) => newPage.route('**/sync', (route) => route.abort()),
  });
  await getText(page, /^Can't sync/).waitFor();
  await captureScreen(page, 'report/sync-failed');
});

// A patient's own report is read from the phone, so only a clinician's request can be delayed or failed.
test('loading and failed report', async ({ openApp }) => {
  const { patient, clinician } = await createCareTeam({ reportConsent: true });
  const page = await openApp(clinician, {
    path: `/patients/${patient.user.id}`,
    preparePage: (newPage) => newPage.route(REPORT_REQUEST_PATTERN, () => undefined),
  });
  await getText(page, '14 days').waitFor();
  await captureScreen(page, 'report/loading');
  await page.route(REPORT_REQUEST_PATTERN, (route) => route.abort());
  await selectOption(page, '30 days');
  await getText(page, "This didn't load").waitFor();
  await captureScreen(page, 'report/error');
});
