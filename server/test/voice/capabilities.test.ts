import { expect, it } from 'vitest';
import { createPatient } from '../factories/users';
import { createFakeAiModel } from '../fakes/aiModel';
import { sendRequest } from '../support/requests';
import { startTestServer } from '../support/testServer';

it.each([
  ['no model', null, { canTranscribe: false, canChat: false }],
  [
    'a chat-only model',
    { generateReply: createFakeAiModel().generateReply },
    { canTranscribe: false, canChat: true },
  ],
  ['a complete model', createFakeAiModel(), { canTranscribe: true, canChat: true }],
])('reports the capabilities of a server with %s', async (_description, aiModel, expectedCapabilities) => {
  const { serverUrl } = await startTestServer({ aiModel });

  const response = await sendRequest({ ...(await createPatient()), serverUrl }, 'get', '/ai/capabilities');

  expect(response.body).toEqual(expectedCapabilities);
});
