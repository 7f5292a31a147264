import type { Route } from '@playwright/test';
import { createPatient } from '@/test/e2e/support/accounts';
import { getText, pressButton } from '@/test/e2e/support/actions';
import { sendMessage } from '@/test/e2e/support/careTeam';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const CHAT_PATH = '/wellbeing/chat';

test('conversation', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: CHAT_PATH });
  await getText(page, "What's on your mind?").waitFor();
  await captureScreen(page, 'ai-chat/empty');
  await page.getByLabel('Your message').fill('Carb counting is killing me this week.');
  const openSheet = () => pressButton(page, /^(Send|Enviar)$/);
  await captureScreen(page, 'ai-chat/agreement', { openSheet });
  await openSheet();
  await pressButton(page, 'I agree');
  await page.getByLabel(/^AI assistant/).waitFor();
  await captureScreen(page, 'ai-chat/reply');
  await sendMessage(page, "I don't want to be alive anymore");
  await captureScreen(page, 'ai-chat/crisis');
});

test('failed messages', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: CHAT_PATH });
  await getText(page, "What's on your mind?").waitFor();
  const heldRoutes: Route[] = [];
  await page.route('**/ai/chat', (route) => void heldRoutes.push(route), { times: 1 });
  await sendMessage(page, 'Three nights of alarms in a row.');
  await captureScreen(page, 'ai-chat/sending');
  await heldRoutes[0]?.abort();
  await captureScreen(page, 'ai-chat/send-failed');
  await page.context().setOffline(true);
  await sendMessage(page, "My son is unconscious and won't wake up");
  await captureScreen(page, 'ai-chat/offline-urgent');
});

const LOAD_HANDLERS: Record<string, (route: Route) => unknown> = {
  loading: () => undefined,
  error: (route) => route.abort(),
  unavailable: (route) => route.fulfill({ json: { isAvailable: false, hasAgreed: false, messages: [] } }),
};

for (const [state, handleRoute] of Object.entries(LOAD_HANDLERS)) {
  test(`${state} chat`, async ({ openApp }) => {
    const page = await openApp(await createPatient(), {
      path: CHAT_PATH,
      preparePage: (newPage) => newPage.route('**/ai/chat', handleRoute),
    });
    await getText(page, 'Get crisis help now').waitFor();
    await captureScreen(page, `ai-chat/${state}`);
  });
}
