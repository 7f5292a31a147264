import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { DELETION_CONFIRMATION } from '@/domain/account';
import { deleteAccount } from '@/lib/api/generated';
import { buildEntry } from '@/test/factories/records';
import { createPatient, postSync, signIn, type Account } from './support/accounts';
import {
  addReading,
  completePatientOnboarding,
  getText,
  openTab,
  pressButton,
  signInWithCode,
} from './support/actions';
import { test } from './support/fixtures';

const DELETED_MESSAGE = 'Your account and its data have been deleted.';

async function createPatientWithReading(): Promise<Account> {
  const patient = await createPatient();
  await postSync(patient, { entries: [buildEntry({ value: 133 })] });
  return patient;
}

async function deleteAccountInSettings(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Delete account/);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await getText(page, DELETED_MESSAGE).waitFor();
}

async function queueOfflineReading(page: Page): Promise<void> {
  await getText(page, '133').waitFor();
  await page.context().setOffline(true);
  await addReading(page, '144');
  await getText(page, 'pending').waitFor();
}

async function reconnectAfterDeletion(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await getText(page, DELETED_MESSAGE).waitFor();
}

test('acceptance 12: signing in after a deletion starts a fresh onboarding with no data', async ({
  openApp,
}) => {
  const patient = await createPatientWithReading();
  const page = await openApp(patient);
  await getText(page, '133').waitFor();
  await deleteAccountInSettings(page);

  await signInWithCode(page, patient.user.email);
  await completePatientOnboarding(page);

  await expect(getText(page, 'No readings yet')).toBeVisible();
});

test("a phone that was offline during a deletion does not upload its queue to the address's new account", async ({
  openApp,
}) => {
  const patient = await createPatientWithReading();
  const secondPage = await openApp(await signIn(patient.user.email));
  await queueOfflineReading(secondPage);
  await deleteAccount({ client: patient.client, body: { confirmation: DELETION_CONFIRMATION } });
  await reconnectAfterDeletion(secondPage);

  await signInWithCode(secondPage, patient.user.email);
  await completePatientOnboarding(secondPage);
  await getText(secondPage, 'No readings yet').waitFor();

  expect(await postSync(await signIn(patient.user.email))).toMatchObject({ entries: [] });
});

test('signing out the other devices returns them to the welcome screen', async ({ openApp }) => {
  const patient = await createPatientWithReading();
  const secondPage = await openApp(await signIn(patient.user.email));
  await getText(secondPage, '133').waitFor();
  const page = await openApp(patient, { path: '/settings/devices' });

  await pressButton(page, 'Sign out all other devices');
  await pressButton(page, 'Sign out');

  await expect(getText(secondPage, /^This phone was signed out/)).toBeVisible();
});

test('the export offered before a deletion holds the entries', async ({ openApp }) => {
  const page = await openApp(await createPatientWithReading(), { path: '/settings/delete-account' });
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, /^Export all my data/);

  const download = await pendingDownload;
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    entries: [{ value: 133 }],
  });
});
