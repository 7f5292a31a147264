import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { MAX_AI_CHAT_MESSAGE_COUNT, MAX_AI_CHAT_MESSAGE_LENGTH } from '@domain/aiChat';
import { createPatient } from '../factories/users';
import { CANNED_REPLY } from '../fakes/aiModel';
import { getError, sendRequest } from '../support/requests';
import { context, logLines } from '../support/testServer';
import { createChat, getChat, sendMessage, setAgreement } from './chatClient';

describe('POST /ai/chat', () => {
  it('sends the model the system prompt and the history only', async () => {
    const { patient, aiModel } = await createChat();
    await sendMessage(patient, 'carb counting is killing me');

    await sendMessage(patient, 'Thanks');

    expect(aiModel.receivedConversations.at(-1)).toMatchObject([
      { role: 'system' },
      { role: 'user', text: 'carb counting is killing me' },
      { role: 'assistant', text: CANNED_REPLY },
      { role: 'user', text: 'Thanks' },
    ]);
  });

  it('refuses to call the model after the agreement is withdrawn', async () => {
    const { patient, aiModel } = await createChat();
    await setAgreement(patient, false);

    const response = await sendMessage(patient, 'Hello');

    expect(getError(response)).toEqual({ status: 403, code: 'ai_agreement_required' });
    expect(aiModel.receivedConversations).toEqual([]);
  });

  it('responds model_not_configured without a model', async () => {
    const response = await sendMessage(await createPatient(), 'Hello');

    expect(getError(response)).toEqual({ status: 503, code: 'model_not_configured' });
  });

  it('limits the model calls of a user', async () => {
    const { patient } = await createChat({ config: { ...context.config, HOURLY_AI_CHAT_LIMIT_PER_USER: 1 } });
    await sendMessage(patient, 'Hello');

    expect(getError(await sendMessage(patient, 'Hello'))).toEqual({ status: 429, code: 'rate_limited' });
  });

  it.each([
    ['blank text', ' '],
    ['text over the limit', 'w'.repeat(MAX_AI_CHAT_MESSAGE_LENGTH + 1)],
  ])('refuses %s', async (_title, text) => {
    expect((await sendMessage(await createPatient(), text)).status).toBe(400);
  });
});

describe('a model failure', () => {
  async function sendFailingMessage() {
    const { patient, aiModel } = await createChat();
    vi.spyOn(aiModel, 'generateReply').mockRejectedValue(new Error('Rejected: a hard week'));
    return { patient, response: await sendMessage(patient, 'a hard week') };
  }

  it('responds model_unavailable', async () => {
    const { response } = await sendFailingMessage();

    expect(getError(response)).toEqual({ status: 503, code: 'model_unavailable' });
  });

  it('stores no message', async () => {
    const { patient } = await sendFailingMessage();

    expect((await getChat(patient)).messages).toEqual([]);
  });

  it('logs no message text', async () => {
    await sendFailingMessage();

    expect(logLines.join('')).not.toContain('a hard week');
  });
});

describe('chat history', () => {
  it('starts without an agreement', async () => {
    expect((await getChat(await createPatient())).hasAgreed).toBe(false);
  });

  it("omits another patient's messages", async () => {
    const { patient } = await createChat();
    await sendMessage(patient, 'Hello');

    expect((await getChat(await createPatient())).messages).toEqual([]);
  });

  it('drops the first message when the 31st arrives', async () => {
    const { patient } = await createChat();
    for (let index = 0; index < MAX_AI_CHAT_MESSAGE_COUNT / 2; index++) {
      await sendMessage(patient, `Day ${index}`);
    }
    const fullHistory = (await getChat(patient)).messages;

    await sendMessage(patient, 'I want to die');

    expect((await getChat(patient)).messages).toMatchObject([
      ...fullHistory.slice(1),
      { text: 'I want to die' },
    ]);
  });

  it('keeps the limit under concurrent messages', async () => {
    const { patient } = await createChat();

    await Promise.all(Array.from({ length: 18 }, () => sendMessage(patient, 'Hello')));

    expect((await getChat(patient)).messages).toHaveLength(MAX_AI_CHAT_MESSAGE_COUNT);
  });

  it('stores a retried message once', async () => {
    const { patient } = await createChat();
    const id = randomUUID();

    await Promise.all([sendMessage(patient, 'Hello', id), sendMessage(patient, 'Hello', id)]);

    expect((await getChat(patient)).messages).toMatchObject([{ id }, { text: CANNED_REPLY }]);
  });

  it('clears the messages and keeps the agreement', async () => {
    const { patient } = await createChat();
    await sendMessage(patient, 'Hello');

    await sendRequest(patient, 'delete', '/ai/chat');

    expect(await getChat(patient)).toEqual({ isAvailable: true, hasAgreed: true, messages: [] });
  });
});
