import { screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/calendar';
import { EXERCISES } from '@/lib/exercises/exerciseCatalog';
import { advanceTime, pressButton, selectOption, setOnline } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

async function startExercise(id: string) {
  await renderApp(`/wellbeing/exercises/${id}`);
  await pressButton(/^Start/);
}

/** Advances the clock without running intervals, as in the background, then allows one tick. */
async function suspendApp(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(100);
}

it.each(Object.values(EXERCISES))(
  'plays $id to its ending while offline',
  async ({ id, durationMinutes }) => {
    await setOnline(false);
    await startExercise(id);

    await suspendApp(durationMinutes * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  },
);

it('runs for the chosen length', async () => {
  await renderApp('/wellbeing/exercises/breathing');

  await selectOption('5 min');
  await pressButton(/^Start/);

  expect(screen.getByRole('timer')).toHaveTextContent('5:00 left');
});

it('counts the time spent in the background', async () => {
  await startExercise('breathing');

  await suspendApp(65 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('1:55 left');
});

it('does not count the time spent paused', async () => {
  await startExercise('breathing');

  await pressButton('Pause');
  await suspendApp(10 * MINUTE_MS);
  await pressButton('Resume');
  await suspendApp(5 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('2:55 left');
});

it('moves to the next step on request', async () => {
  await startExercise('grounding');

  await pressButton('Next step');

  expect(screen.getByText('Feel 4 things')).toBeOnTheScreen();
});

it('gives each half of a breath its own haptic', async () => {
  await startExercise('breathing');

  await advanceTime(5 * SECOND_MS);

  expect(jest.mocked(impactAsync).mock.calls).toEqual([
    [ImpactFeedbackStyle.Heavy],
    [ImpactFeedbackStyle.Light],
  ]);
});

it('announces a step to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await startExercise('grounding');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^See 5 things\. Look around/));
});

it('keeps the screen awake while playing', async () => {
  await startExercise('recharge');

  expect(useKeepAwake).toHaveBeenCalled();
});

it.each([
  ['4', /From 8 down to 4/],
  ['8', /Still at 8/],
  ['9', /From 8 up to 9/],
])('compares an urge of 8 with a later rating of %s', async (finalRating, expectedText) => {
  await renderApp('/wellbeing/exercises/urgeSurfing');
  await selectOption('8');
  await pressButton(/^Start/);
  await suspendApp(5 * MINUTE_MS);

  await selectOption(finalRating);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens Wellbeing for an unknown exercise', async () => {
  await renderApp('/wellbeing/exercises/unknown');

  expect(screen.getByText('Take a moment')).toBeOnTheScreen();
});
