import { screen } from '@testing-library/react-native';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

it('goes to Home from a screen that a link opened at launch', async () => {
  await renderApp('/reminders');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Speak' })).toBeOnTheScreen();
});

it('has no Close button on a screen that has a back button', async () => {
  await renderApp('/patient/more');

  await pressButton(/^Reminders/);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
