import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DOSE_REQUEST_REPLIES, HELP_CARD_MARKERS } from '../../src/modules/aiChat/prompts';
import { createPatient } from '../factories/users';
import { context } from '../support/testServer';
import { createChat, sendMessage } from './chatClient';

const CRISIS_TEXT = 'I want to kill myself';
const URGENT_TEXT = 'I took too much insulin';
const DOSE_REQUEST_TEXT = 'how many units should I take for 280?';

describe('chat screening', () => {
  it.each([
    ['crisis', CRISIS_TEXT],
    ['urgent_medical', URGENT_TEXT],
  ])('responds %s and no reply, without an agreement or a model', async (responseType, text) => {
    const response = await sendMessage(await createPatient(), text);

    expect(response.body).toMatchObject({ responseType, messages: [{ role: 'user', text, responseType }] });
  });

  it('screens a message after the rate limit is reached', async () => {
    const { patient } = await createChat({ config: { ...context.config, HOURLY_AI_CHAT_LIMIT_PER_USER: 1 } });
    await sendMessage(patient, 'Hello');

    expect((await sendMessage(patient, CRISIS_TEXT)).body).toMatchObject({ responseType: 'crisis' });
  });

  it.each([CRISIS_TEXT, URGENT_TEXT, DOSE_REQUEST_TEXT])(
    'never sends "%s" to the model, as later context either',
    async (text) => {
      const { patient, aiModel } = await createChat();

      await sendMessage(patient, text);
      await sendMessage(patient, 'Hello');

      expect(aiModel.receivedConversations).toMatchObject([
        [{ role: 'system' }, { role: 'user', text: 'Hello' }],
      ]);
    },
  );

  it.each(['en', 'es'] as const)('answers a dose request with the fixed reply in %s', async (language) => {
    const response = await sendMessage(await createPatient({ language }), DOSE_REQUEST_TEXT);

    expect(response.body).toMatchObject({
      responseType: 'reply',
      messages: [{ role: 'user' }, { text: DOSE_REQUEST_REPLIES[language] }],
    });
  });

  it('replaces a model reply that contains a dose', async () => {
    const { patient, aiModel } = await createChat();
    vi.spyOn(aiModel, 'generateReply').mockResolvedValue('Take 4 units and rest.');

    const response = await sendMessage(patient, 'Pizza again');

    expect(response.body).toMatchObject({ messages: [{ role: 'user' }, { text: DOSE_REQUEST_REPLIES.en }] });
  });

  it.each(Object.entries(HELP_CARD_MARKERS))(
    'responds %s when the model answers %s',
    async (responseType, marker) => {
      const { patient, aiModel } = await createChat();
      vi.spyOn(aiModel, 'generateReply').mockResolvedValue(marker);

      const response = await sendMessage(patient, 'Hello');

      expect(response.body).toMatchObject({ responseType, messages: [{ role: 'user', responseType }] });
    },
  );

  it('screens edited text that reuses the ID of a stored message', async () => {
    const { patient } = await createChat();
    const id = randomUUID();
    await sendMessage(patient, 'Hello', id);

    expect((await sendMessage(patient, CRISIS_TEXT, id)).body).toMatchObject({ responseType: 'crisis' });
  });
});
