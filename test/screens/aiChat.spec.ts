import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { AiChat, AiChatMessage } from '@/lib/api/generated';
import { getTimestamp } from '@/test/factories/records';
import { fakeApi } from '@/test/fakes/api';
import { setNetworkState } from '@/test/fakes/networkMonitor';
import { enterText, pressButton, pressControl, setOnline } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const CHAT_PATH = '/wellbeing/chat';
const CRISIS_TEXT = 'I want to kill myself';

function buildMessage(overrides: Partial<AiChatMessage> = {}): AiChatMessage {
  return {
    id: randomUUID(),
    role: 'user',
    text: 'Long day',
    responseType: 'reply',
    at: getTimestamp(),
    ...overrides,
  };
}

function serveChat(overrides: Partial<AiChat> = {}) {
  fakeApi.setResponse('GET /ai/chat', { isAvailable: true, hasAgreed: true, messages: [], ...overrides });
}

function serveReply() {
  const messages = [buildMessage(), buildMessage({ role: 'assistant', text: 'Tell me more.' })];
  fakeApi.setResponse('POST /ai/chat', { responseType: 'reply', messages });
}

async function sendText(text: string) {
  await enterText('Your message', text);
  await pressButton('Send');
}

beforeEach(() => {
  serveChat();
  fakeApi.setResponse('PUT /ai/chat/agreement', undefined);
});

describe.each([
  { state: 'empty', arrangeState: () => serveChat() },
  { state: 'loading', arrangeState: () => fakeApi.setPending('GET /ai/chat') },
  { state: 'failed', arrangeState: () => fakeApi.setError('GET /ai/chat', 'internal_error') },
  { state: 'offline', arrangeState: () => setNetworkState(false) },
  { state: 'unavailable', arrangeState: () => serveChat({ isAvailable: false }) },
  { state: 'ongoing', arrangeState: () => serveChat({ messages: [buildMessage()] }) },
])('$state chat', ({ arrangeState }) => {
  beforeEach(async () => {
    arrangeState();
    await renderApp(CHAT_PATH);
  });

  it('opens crisis help with one tap on the notice', async () => {
    await pressButton(/not medical advice/);

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('shows the crisis card when a self-harm message fails to send', async () => {
    await sendText(CRISIS_TEXT);

    expect(screen.getByRole('button', { name: 'Text 988' })).toBeOnTheScreen();
  });
});

describe('help cards', () => {
  it('does not wait for the response', async () => {
    fakeApi.setPending('POST /ai/chat');
    await renderApp(CHAT_PATH);

    await sendText("My son is unconscious and won't wake up");

    expect(screen.getByText('This may need urgent care')).toBeOnTheScreen();
  });

  it.each([CRISIS_TEXT, 'Long day'])('shows one card when the server flags "%s"', async (text) => {
    const messages = [buildMessage({ text, responseType: 'crisis' })];
    fakeApi.setResponse('POST /ai/chat', { responseType: 'crisis', messages });
    await renderApp(CHAT_PATH);

    await sendText(text);

    expect(screen.getAllByRole('button', { name: 'Call 988' })).toHaveLength(1);
  });
});

describe('sending', () => {
  it('replaces the draft with the reply', async () => {
    serveReply();
    await renderApp(CHAT_PATH);

    await sendText('Long day');

    expect(screen.getByText('Tell me more.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });

  it.each([
    ['model_unavailable', /couldn't reply/],
    ['model_not_configured', /chat is unavailable/],
    ['rate_limited', /a lot in a short time/],
    ['timeout', /took too long/],
  ] as const)('keeps the draft and explains %s', async (code, expectedText) => {
    fakeApi.setError('POST /ai/chat', code);
    await renderApp(CHAT_PATH);

    await sendText('Long day');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Long day');
  });

  it('retries with the same ID', async () => {
    fakeApi.setError('POST /ai/chat', 'timeout');
    await renderApp(CHAT_PATH);
    await sendText('Long day');

    await pressButton(/Retry/);

    const bodies = fakeApi.listRequests('POST /ai/chat').map(({ body }) => body);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  it('says so when the phone goes offline', async () => {
    await renderApp(CHAT_PATH);

    await setOnline(false);

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });
});

describe('agreement', () => {
  beforeEach(async () => {
    serveChat({ hasAgreed: false });
    fakeApi.setError('POST /ai/chat', 'ai_agreement_required');
    await renderApp(CHAT_PATH);
    await sendText('Long day');
  });

  it('sends the message again once it is given', async () => {
    serveReply();

    await pressButton('I agree');

    expect(screen.getByText('Tell me more.')).toBeOnTheScreen();
  });

  it('is not stored when declined', async () => {
    await pressButton('Not now');

    expect(fakeApi.listRequests('PUT /ai/chat/agreement')).toEqual([]);
  });
});

it('withdraws the agreement in Settings', async () => {
  await renderApp('/settings');

  await pressControl('switch', /^AI support chat/);

  expect(fakeApi.listRequests('PUT /ai/chat/agreement')).toMatchObject([{ body: { hasAgreed: false } }]);
  expect(screen.getByRole('switch', { name: /^AI support chat/ })).not.toBeChecked();
});

it('clears the messages after a confirmation', async () => {
  serveChat({ messages: [buildMessage()] });
  fakeApi.setResponse('DELETE /ai/chat', undefined);
  await renderApp(CHAT_PATH);

  await pressButton('Clear chat');
  await pressButton('Clear messages');

  expect(screen.getByText("What's on your mind?")).toBeOnTheScreen();
});
