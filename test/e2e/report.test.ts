import { expect } from '@playwright/test';
import initSqlJs from 'sql.js';
import { DAY_MS } from '@/domain/calendar';
import { REPORT_DAY_COUNTS } from '@/domain/report/period';
import { getPatientReport } from '@/lib/api/generated';
import { loadReport } from '@/lib/report/loadReport';
import { openRecordStore } from '@/lib/sync/recordStore';
import { buildEntry, getTimestamp } from '@/test/factories/records';
import { createMemorySqlite } from '@/test/fakes/memorySqlite';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import { createPatient, postSync, signIn, type Account } from './support/accounts';
import { getBounds, openTab, pressButton, selectOption } from './support/actions';
import { printHtml, readSharedFile } from './support/files';
import { test } from './support/fixtures';

async function openSyncedStore(patient: Account) {
  const recordStore = await openRecordStore({
    userId: patient.user.id,
    keyValueStorage: createMemoryStorage(),
    sqlite: createMemorySqlite(await initSqlJs()),
    postSync: (request) => postSync(patient, request),
    getNowMs: Date.now,
  });
  await recordStore.sync();
  return recordStore;
}

test('acceptance 6: 7 of 10 readings in range give 70% in the 7-day report', async ({ openApp }) => {
  const patient = await createPatient();
  const valuesMgdl = [70, 95, 110, 125, 140, 165, 180, 69, 181, 260];
  await postSync(patient, { entries: valuesMgdl.map((value) => buildEntry({ value })) });
  const page = await openApp(patient);

  await openTab(page, 'Report');
  await selectOption(page, '7 days');

  await expect(page.getByRole('button', { name: /of 7 Days with data/ })).toBeVisible();
  await expect(page.getByTestId('time-in-range')).toHaveText('70%');
});

test('a daily bar is drawn on the same scale as the axes', async ({ openApp }) => {
  const patient = await createPatient();
  await postSync(patient, {
    entries: Array.from({ length: 10 }, () =>
      buildEntry({ value: 180, occurredAt: getTimestamp(-2 * DAY_MS) }),
    ),
  });
  const page = await openApp(patient, { path: '/patient/report' });
  const chart = page.getByRole('img', { name: /^Average by day/ });

  const bar = chart
    .getByTestId('daily-bars')
    .locator('[style*="background-color: rgb("]')
    .filter({ visible: true });
  const barBounds = await getBounds(bar);
  const lineBounds = await getBounds(chart.locator('line[stroke-dasharray]').last());

  expect(barBounds.top).toBeCloseTo(lineBounds.top, 0);
  // The bar is the 12th of 14.
  expect(barBounds.x + barBounds.width / 2).toBeCloseTo(lineBounds.x + (lineBounds.width * 11.5) / 14, 0);
});

for (const name of ['sam', 'priya']) {
  test(`the phone and the server build identical reports for ${name}`, async () => {
    const patient = await signIn(`${name}@evenday.test`);
    const recordStore = await openSyncedStore(patient);

    for (const dayCount of REPORT_DAY_COUNTS) {
      const request = { client: patient.client, path: { patientId: patient.user.id }, query: { dayCount } };
      const { patient: profile, ...serverReport } = (await getPatientReport(request)).data;

      expect(await loadReport(recordStore, serverReport.period, serverReport.targetRange)).toEqual(
        serverReport,
      );
    }
  });

  test(`the Spanish PDF summary of ${name} is one page on A4 and Letter`, async ({ openApp }) => {
    const page = await openApp(await signIn(`${name}@evenday.test`), { path: '/patient/report' });
    await page.getByTestId('time-in-range').waitFor();
    // Offline, the change of language does not reach the seeded account.
    await page.context().setOffline(true);
    await page.evaluate(() => window.updatePreviewSettings({ language: 'es' }));

    await pressButton(page, 'Compartir en PDF');
    const html = await readSharedFile(page, /Una página/);

    for (const format of ['A4', 'Letter']) {
      const pdf = await printHtml(page, html, { format });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
}
