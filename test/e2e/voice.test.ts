import { expect } from '@playwright/test';
import { createPatient, postSync } from './support/accounts';
import { getText, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { stubTranscription } from './support/voice';

test('acceptance 3: a spoken meal and dose become two voice entries in the Logbook', async ({ openApp }) => {
  const patient = await createPatient();
  const page = await openApp(patient, { permissions: ['microphone'] });
  await stubTranscription(page, 'ate 45 grams of carbs and took 6 units of insulin');

  await pressButton(page, 'Speak');
  await pressButton(page, 'Agree');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Confirm 2 entries');
  await openTab(page, 'Logbook');

  await expect(page.getByRole('button', { name: /45 g carbs.*By voice/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /6 units insulin.*By voice/ })).toBeVisible();
  await expect
    .poll(() => postSync(patient))
    .toMatchObject({ entries: [{ source: 'voice' }, { source: 'voice' }] });
});

test('acceptance 4: with the microphone denied, Speak opens the text fallback', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { permissions: [] });

  await pressButton(page, 'Speak');

  await expect(getText(page, /needs the microphone/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'What would you like to log?' })).toBeFocused();
});
