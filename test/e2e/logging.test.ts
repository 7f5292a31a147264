import { expect } from '@playwright/test';
import { HOUR_MS } from '@/domain/calendar';
import { buildEntry, getTimestamp } from '@/test/factories/records';
import { createEmailAddress, createPatient, postSync, signIn } from './support/accounts';
import {
  addReading,
  completePatientOnboarding,
  getBounds,
  getText,
  openTab,
  pressButton,
  signInWithCode,
} from './support/actions';
import { test } from './support/fixtures';

test('acceptance 1: a new patient adds 120 and sees 100% in range', async ({ openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, createEmailAddress());
  await completePatientOnboarding(page);
  await expect(getText(page, 'No readings yet')).toBeVisible();

  await addReading(page, '120');

  await expect(getText(page, '120')).toBeVisible();
  await expect(getText(page, '100%')).toBeVisible();
});

test('acceptance 2: 7.0 mmol/L is stored as 126 mg/dL and displayed as 7.0', async ({ openApp }) => {
  const patient = await createPatient({ unit: 'mmoll' });
  const page = await openApp(patient);

  await addReading(page, '7.0');

  await expect(getText(page, '7.0')).toBeVisible();
  await expect.poll(() => postSync(patient)).toMatchObject({ entries: [{ value: 126, unit: 'mgdl' }] });
});

test('acceptance 5: a reading of 700 is rejected with a range message', async ({ openApp }) => {
  const page = await openApp(await createPatient());

  await addReading(page, '700');

  await expect(page.getByRole('alert')).toHaveText('Enter a value between 20 and 600 mg/dL');
});

test('acceptance 11: an offline entry is pending until the connection returns', async ({ openApp }) => {
  const patient = await createPatient();
  const page = await openApp(patient);
  await openTab(page, 'Logbook');
  await page.context().setOffline(true);
  await addReading(page, '140');
  await expect(getText(page, 'pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getText(page, 'pending')).toBeHidden();
  expect(await postSync(patient)).toMatchObject({ entries: [{ value: 140 }] });
});

test('an entry appears on a second phone', async ({ openApp }) => {
  const patient = await createPatient();
  await addReading(await openApp(patient), '133');
  await expect.poll(async () => (await postSync(patient)).entries).toHaveLength(1);

  const secondPage = await openApp(await signIn(patient.user.email));

  await expect(getText(secondPage, '133')).toBeVisible();
});

test('Undo restores a deleted entry under its ID after the deletion has synced', async ({ openApp }) => {
  const patient = await createPatient();
  const entry = buildEntry();
  await postSync(patient, { entries: [entry] });
  const page = await openApp(patient, { path: '/patient/logbook' });
  await pressButton(page, /^120 mg\/dL/);
  await pressButton(page, 'Delete entry');
  await expect.poll(async () => (await postSync(patient)).entries[0]).toHaveProperty('deletedAt');

  await pressButton(page, 'Undo');

  await expect.poll(() => postSync(patient)).toMatchObject({ entries: [{ id: entry.id, value: 120 }] });
});

test('the chart draws readings on the same scale as the target band and the marks', async ({ openApp }) => {
  const patient = await createPatient();
  const occurredAt = getTimestamp(-5 * HOUR_MS);
  const earlierReading = buildEntry({ value: 260, occurredAt: getTimestamp(-19 * HOUR_MS) });
  await postSync(patient, {
    entries: [
      earlierReading,
      buildEntry({ value: 180, occurredAt }),
      buildEntry({ type: 'carbs', occurredAt }),
    ],
  });
  const page = await openApp(patient);

  const point = await getBounds(page.getByTestId('glucose-trace').locator('circle').last());
  const band = await getBounds(page.getByTestId('target-band'));
  const mark = await getBounds(page.getByTestId('carbs-mark'));

  expect(point.y + point.height / 2).toBeCloseTo(band.top, 0);
  expect(point.x + point.width / 2).toBeCloseTo(mark.x + mark.width / 2, 0);
});
