import { buildEntry } from '@/test/factories/records';
import { createPatient, postSync, signIn } from '@/test/e2e/support/accounts';
import { getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { printHtml, readSharedFile } from '@/test/e2e/support/files';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const REPORT_OPTIONS = { path: '/patient/report' };
const FULL_HEIGHT = 2500;

for (const name of ['sam', 'priya']) {
  test(`report of ${name}`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`), REPORT_OPTIONS);
    await getText(page, 'Daily pattern').waitFor();
    await captureScreen(page, `report/${name}`, FULL_HEIGHT);
    await selectOption(page, '90 days');
    await selectOption(page, 'Insulin');
    await page.getByRole('img', { name: /^Glucose by time of day/ }).click();
    await page.getByRole('img', { name: /^Average by day/ }).click();
    await captureScreen(page, `report/${name}-90-days-touched`, FULL_HEIGHT);
  });

  test(`PDF of ${name}`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`), REPORT_OPTIONS);
    await page.getByTestId('time-in-range').waitFor();
    await page.context().setOffline(true);
    for (const language of ['en', 'es'] as const) {
      await page.evaluate((settings) => window.updatePreviewSettings(settings), { language });
      await pressButton(page, /PDF$/);
      const html = await readSharedFile(page, /^(Summary and logbook|Resumen y diario)/);
      for (const format of ['A4', 'Letter'])
        await printHtml(page, html, { format, path: `screenshots/report/${name}-${language}-${format}.pdf` });
    }
  });
}

test('report sheets and the days of a finding', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'), REPORT_OPTIONS);
  await pressButton(page, /Est\. A1c/);
  await captureScreen(page, 'report/explanation');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Share as PDF');
  await captureScreen(page, 'report/pdf-options');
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
  await captureScreen(page, 'report/not-enough-data-offline', 1300);
});
