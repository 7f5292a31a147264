import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { triggerEvent } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

it('goes back to Home from a screen that a link opened at launch', async () => {
  await renderApp('/reminders');

  await triggerEvent(() => router.back());

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});
