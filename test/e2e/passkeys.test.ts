import { expect, type Page } from '@playwright/test';
import { createPasskeySignInOptions, signInWithPasskey, type PasskeyAssertion } from '@/lib/api/generated';
import { createEmailAddress, createPatient } from './support/accounts';
import { completePatientOnboarding, getText, pressButton, signInWithCode } from './support/actions';
import { getServiceUrl } from './support/environment';
import { test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

const PASSKEY_SETTINGS = { path: '/settings/passkeys', preparePage: addVirtualAuthenticator };

async function addPasskey(page: Page, buttonName = 'Add a passkey'): Promise<void> {
  await pressButton(page, buttonName);
  await getText(page, 'Passkey added').waitFor();
}

async function signOut(page: Page): Promise<void> {
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
}

test('the passkey offered after the first sign-in signs in without a code', async ({ openApp }) => {
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  await signInWithCode(page, createEmailAddress());
  await completePatientOnboarding(page);
  await addPasskey(page, 'Set up a passkey');
  await signOut(page);

  await pressButton(page, 'Use a passkey');

  await expect(getText(page, /, Alex$/)).toBeVisible();
});

test('a replayed assertion is refused', async ({ openApp }) => {
  const page = await openApp(await createPatient(), PASSKEY_SETTINGS);
  await addPasskey(page);
  await signOut(page);
  const pendingRequest = page.waitForRequest('**/auth/passkey/sign-in');
  await pressButton(page, 'Use a passkey');
  const request = await pendingRequest;
  await getText(page, 'No readings yet').waitFor();

  const response = await page.request.fetch(request);

  expect(await response.json()).toMatchObject({ error: { code: 'invalid_passkey' } });
});

test('an assertion made on another origin is refused', async ({ openApp }) => {
  const patient = await createPatient();
  const page = await openApp(patient, PASSKEY_SETTINGS);
  await addPasskey(page);
  const { data: options } = await createPasskeySignInOptions({ client: patient.client });
  // The test server's port on localhost has the preview's relying party ID, but not its origin.
  await page.goto(`http://localhost:${new URL(getServiceUrl('E2E_API_URL')).port}/health`);
  const credential = await page.evaluate(async (optionsJson) => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(optionsJson);
    return JSON.parse(JSON.stringify(await navigator.credentials.get({ publicKey }))) as PasskeyAssertion;
  }, options);

  const { error } = await signInWithPasskey({
    client: patient.client,
    body: { credential },
    throwOnError: false,
  });

  expect(error).toMatchObject({ error: { code: 'invalid_passkey' } });
});
