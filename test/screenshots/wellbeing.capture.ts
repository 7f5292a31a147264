import { MINUTE_MS, SECOND_MS } from '@/domain/calendar';
import { EXERCISES } from '@/lib/exercises/exerciseCatalog';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('overview and crisis help', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@evenday.test'));
  await getText(page, 'Last 24 hours').waitFor();
  await pressButton(page, /^Wellbeing/);
  await captureScreen(page, 'wellbeing/overview', { height: 1000 });
  await pressButton(page, 'Get crisis help now');
  await captureScreen(page, 'wellbeing/crisis-help');
});

test('mood history', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@evenday.test'), { path: '/moods' });
  await getText(page, 'What came up most').waitFor();
  await captureScreen(page, 'wellbeing/history-7-days', { height: 1200 });
  await selectOption(page, '30 days');
  await captureScreen(page, 'wellbeing/history-30-days');
});

test('first check-in, offline', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/wellbeing' });
  await getText(page, 'No check-ins').waitFor();
  await captureScreen(page, 'wellbeing/overview-empty');
  await pressButton(page, /^Your week/);
  await captureScreen(page, 'wellbeing/history-empty');
  await page.context().setOffline(true);
  await pressButton(page, 'Check in');
  await selectOption(page, 'Bad');
  await page.getByRole('checkbox', { name: 'Burned out' }).click();
  await captureScreen(page, 'wellbeing/check-in');
  await pressButton(page, 'Save');
  await captureScreen(page, 'wellbeing/exercise-offer');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'wellbeing/history-offline');
  await pressButton(page, /^Bad/);
  await captureScreen(page, 'wellbeing/edit-check-in');
});

for (const { id, durationMinutes, hasIntensityRating } of Object.values(EXERCISES)) {
  test(`${id} exercise`, async ({ openApp }) => {
    const page = await openApp(await createPatient(), {
      path: `/wellbeing/exercises/${id}`,
      reducedMotion: 'no-preference',
      preparePage: (newPage) => newPage.clock.install(),
    });
    await getText(page, /^Start/).waitFor();
    if (hasIntensityRating) await selectOption(page, '8');
    await captureScreen(page, `exercises/${id}-introduction`);
    await pressButton(page, /^Start/);
    await page.clock.fastForward(90 * SECOND_MS);
    await page.clock.runFor(2 * SECOND_MS);
    await captureScreen(page, `exercises/${id}-playing`);
    await page.clock.fastForward(durationMinutes * MINUTE_MS);
    if (hasIntensityRating) await selectOption(page, '4');
    await captureScreen(page, `exercises/${id}-ending`);
  });
}

test('paused exercise with reduced motion', async ({ openApp }) => {
  const page = await openApp(await createPatient(), {
    path: '/wellbeing/exercises/breathing',
    reducedMotion: 'reduce',
  });
  await pressButton(page, /^Start/);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'exercises/paused');
});
