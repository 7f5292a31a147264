import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DAY_MS } from '@/domain/calendar';
import type { Message, SendMessageRequest, Thread } from '@/lib/api/generated';
import { createSettingsStore } from '@/lib/settings/settingsStore';
import { buildCareTeamMember } from '@/test/factories/careLinks';
import { buildMessage, buildThread } from '@/test/factories/messages';
import { getTimestamp } from '@/test/factories/records';
import { fakeApi } from '@/test/fakes/api';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { advanceTime, enterText, pressButton, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

const HISTORY_ROUTE = 'GET /threads/thread-1/messages';
const INPUT_LABEL = 'Your message';

function serveHistory(items: Message[], thread: Partial<Thread> = {}) {
  fakeApi.setResponse(HISTORY_ROUTE, { thread: buildThread(thread), items, nextCursor: null });
}

async function renderConversation(items: Message[] = [], thread: Partial<Thread> = {}) {
  serveHistory(items, thread);
  await renderApp('/messages/thread-1');
}

function listPayloads(eventName: string) {
  return fakeSocketServer.receivedEvents
    .filter(({ name }) => name === eventName)
    .map(({ payload }) => payload);
}

function buildSentMessage(payload: unknown) {
  return buildMessage({ ...(payload as SendMessageRequest), senderId: 'patient-1' });
}

async function sendWithFailure(text: string) {
  fakeSocketServer.handlers.set('message:send', () => ({ error: { code: 'database_unavailable' } }));
  await enterText(INPUT_LABEL, text);
  await pressButton('Send');
}

const receiveMessage = (message: Message) =>
  triggerEvent(() => fakeSocketServer.emit('message:new', message));

beforeEach(() => focusManager.setFocused(true));

describe('sending', () => {
  it('shows a message once although the event and the acknowledgement both carry it', async () => {
    await renderConversation();
    fakeSocketServer.handlers.set('message:send', (payload) => {
      fakeSocketServer.emit('message:new', buildSentMessage(payload));
      return { data: buildSentMessage(payload) };
    });
    await enterText(INPUT_LABEL, 'Hello');

    await pressButton('Send');

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('retries with the same message ID', async () => {
    await renderConversation();
    await sendWithFailure('Hello');
    const [firstPayload] = listPayloads('message:send');

    await pressButton(/Retry/);

    expect(listPayloads('message:send')).toEqual([firstPayload, firstPayload]);
  });

  it('clears the draft when catch-up shows that a failed send was stored', async () => {
    await renderConversation();
    await sendWithFailure('Hello');
    await setOnline(false);
    serveHistory(listPayloads('message:send').map(buildSentMessage));

    await setOnline(true);

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
  });

  it('does not queue a message while offline', async () => {
    await renderConversation();
    await setOnline(false);
    await enterText(INPUT_LABEL, 'Hello');

    await pressButton('Send');
    await setOnline(true);

    expect(listPayloads('message:send')).toEqual([]);
  });

  it('keeps a draft when the conversation is closed and reopened', async () => {
    await renderConversation();
    await enterText(INPUT_LABEL, 'Hello');

    await triggerEvent(() => router.replace('/settings'));
    await triggerEvent(() => router.push('/messages/thread-1'));

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Hello');
  });

  it.each([
    [0, true],
    [2000, false],
    [2001, true],
  ])('with %i characters has Send disabled: %s', async (length, disabled) => {
    await renderConversation();

    await enterText(INPUT_LABEL, ` ${'a'.repeat(length)} `);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it('keeps a draft when the thread becomes read-only', async () => {
    await renderConversation();
    await enterText(INPUT_LABEL, 'Hello');
    serveHistory([], { isReadOnly: true });

    await triggerEvent(() =>
      fakeSocketServer.emit('careLink:changed', buildCareTeamMember({ status: 'removed' })),
    );

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Hello');
  });

  it('is replaced by a notice in a read-only thread', async () => {
    await renderConversation([], { isReadOnly: true });

    expect(screen.getByText(/conversation is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(INPUT_LABEL)).not.toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('has one separator for each day', async () => {
    await renderConversation(
      [0, 0, -DAY_MS].map((offsetMs) => buildMessage({ sentAt: getTimestamp(offsetMs) })),
    );

    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  it('is refetched when a sequence number is skipped', async () => {
    await renderConversation();
    const newestMessage = buildMessage({ sequenceNumber: 2 });
    serveHistory([newestMessage, buildMessage({ text: 'Missed' })]);

    await receiveMessage(newestMessage);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('loads the previous page at the oldest message', async () => {
    fakeApi.setResponse(HISTORY_ROUTE, { thread: buildThread(), items: [buildMessage()], nextCursor: '2' });
    await renderApp('/messages/thread-1');
    serveHistory([buildMessage({ text: 'Older' })]);

    fireEvent(screen.getByText('How are you?'), 'endReached');
    await advanceTime(100);

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  it('are marked as read through the newest one', async () => {
    await renderConversation([buildMessage({ sequenceNumber: 2 }), buildMessage()]);

    expect(listPayloads('message:read')).toEqual([{ threadId: 'thread-1', throughSequenceNumber: 2 }]);
  });

  it.each([
    ['another screen is on top', () => router.push('/settings')],
    ['the app is in the background', () => focusManager.setFocused(false)],
  ])('stay unread while %s', async (_condition, hideConversation) => {
    await renderConversation();
    await triggerEvent(hideConversation);

    await receiveMessage(buildMessage());

    expect(listPayloads('message:read')).toEqual([]);
  });

  it('stay unread behind the app lock', async () => {
    await createSettingsStore(device.keyValueStorage).update({ isAppLockEnabled: true });
    device.appLock.authenticateOwner.mockResolvedValue('failed');

    await renderConversation([buildMessage()]);

    expect(listPayloads('message:read')).toEqual([]);
  });

  it('raise no notification in a conversation that was opened by participant', async () => {
    fakeApi.setResponse('POST /threads', buildThread());
    serveHistory([]);
    await renderApp('/messages/with/clinician-1');

    await triggerEvent(() => fakeSocketServer.emit('push:new', { type: 'message', resourceId: 'thread-1' }));

    expect(device.notifications.getDisplayedNotifications()).toEqual([]);
  });

  it('are counted on the Care tab as they arrive', async () => {
    await renderApp();
    fakeApi.setResponse('GET /messages/unread-count', { unreadCount: 1 });

    await receiveMessage(buildMessage());

    expect(screen.getByLabelText('Care, 1 unread')).toBeOnTheScreen();
  });
});
