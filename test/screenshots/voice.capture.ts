import type { Page } from '@playwright/test';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { stubTranscription } from '@/test/e2e/support/voice';
import { captureScreen, captureSheet } from './captureScreen';

async function typeSentence(page: Page, sentence: string): Promise<void> {
  await page.getByRole('textbox').fill(sentence);
  await pressButton(page, 'Continue');
}

async function setVisibilityState(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('speaking and reviewing', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { permissions: ['microphone'] });
  await stubTranscription(page, 'Ate 45 grams of carbs, took 6 units of Humalog and went for a walk');
  await pressButton(page, 'Speak');
  await getText(page, 'Agree').waitFor();
  await captureScreen(page, 'voice/agreement');
  await pressButton(page, 'Agree');
  await captureScreen(page, 'voice/recording');
  await pressButton(page, 'Stop');
  await getText(page, 'How long did you walk?').waitFor();
  await captureScreen(page, 'voice/review');
  await pressButton(page, 'Edit Carbs 45');
  await captureScreen(page, 'voice/edit');
  await pressButton(page, 'Done');
  for (const name of ['Carbs 45', 'Insulin 6', 'Activity']) await pressButton(page, `Remove ${name}`);
  await captureScreen(page, 'voice/empty');
});

test('interruption and failures', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { permissions: ['microphone'] });
  await stubTranscription(page, 'sugar 120');
  await pressButton(page, 'Speak');
  await pressButton(page, 'Agree');
  await getText(page, /^Listening/).waitFor();
  await setVisibilityState(page, 'hidden');
  await setVisibilityState(page, 'visible');
  await captureScreen(page, 'voice/interrupted');
  await page.route('**/voice/parse', (route) => route.abort());
  await pressButton(page, 'Use what I said');
  await captureScreen(page, 'voice/failed');
  await page.route('**/voice/parse', (route) => route.fulfill({ json: { transcript: '', drafts: [] } }));
  await pressButton(page, 'Retry');
  await captureScreen(page, 'voice/no-speech');
  await page.route('**/voice/parse', () => undefined);
  await pressButton(page, 'Record again');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'voice/transcribing');
});

test('typing and checking values', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'), { permissions: [] });
  await getText(page, 'Last 24 hours').waitFor();
  await pressButton(page, 'Speak');
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'voice/microphone-denied');
  await typeSentence(page, 'Sugar 5.5 and took 60 units of Humalog last night');
  await captureScreen(page, 'voice/out-of-range');
  await pressButton(page, 'Edit Glucose 5.5');
  await selectOption(page, 'mmol/L');
  await captureScreen(page, 'voice/edit-unit');
  await captureSheet(page, 'voice/high-dose', getButton(page, 'Confirm 2 entries'));
});

test('nothing recognized', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { permissions: ['microphone'] });
  await getText(page, 'No readings yet').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Speak');
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'voice/offline');
  await typeSentence(page, 'Feeling a bit shaky');
  await captureScreen(page, 'voice/unrecognized');
});
