import { createServer, type IncomingHttpHeaders } from 'node:http';
import express, { type Response } from 'express';
import multer from 'multer';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  AudioDecodingError,
  type AiModel,
  type AudioRecording,
  type ChatMessage,
} from '../../src/integrations/aiModel';
import { createHttpAiModel } from '../../src/integrations/httpAiModel';
import { startListening } from '../../src/lifecycle';
import { createWavFile } from './audioFactories';

const MODEL_NAMES = { AI_CHAT_MODEL: 'chat-model', AI_TRANSCRIPTION_MODEL: 'speech-model' };
const RECORDING: AudioRecording = { data: createWavFile(), fileExtension: 'wav', language: 'es' };
const MESSAGES: ChatMessage[] = [{ role: 'user', text: 'Hello' }];
const TRANSCRIPTION = { text: ' seis unidades\n' };
const COMPLETION = {
  id: 'chatcmpl-1',
  object: 'chat.completion',
  created: 0,
  model: 'chat-model',
  choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content: 'Hi there' } }],
};

interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
  file: unknown;
}

/** Starts a loopback model server for one test, and returns a client that is configured for it. */
async function startModelServer(
  sendResponse: (response: Response) => unknown,
  options: { apiKey?: string; timeoutMs?: number } = {},
) {
  const requests: ReceivedRequest[] = [];
  const app = express().use(express.json(), multer().single('file'), (request, response) => {
    requests.push({ path: request.path, headers: request.headers, body: request.body, file: request.file });
    sendResponse(response);
  });
  const server = createServer(app);
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${await startListening(server, 0, '127.0.0.1')}/v1`;
  const aiModel = createHttpAiModel(
    { ...MODEL_NAMES, AI_BASE_URL: baseUrl, AI_API_KEY: options.apiKey },
    options.timeoutMs,
  );
  if (!aiModel) throw new Error('createHttpAiModel returned null although AI_BASE_URL is set');
  return { aiModel, requests, baseUrl };
}

afterEach(() => vi.unstubAllEnvs());

it('creates no model without AI_BASE_URL', () => {
  vi.stubEnv('OPENAI_API_KEY', 'environment-key');

  expect(createHttpAiModel({ ...MODEL_NAMES, AI_API_KEY: 'operator-key' })).toBeNull();
});

it('uploads the recording with its language and the transcription model name', async () => {
  const { aiModel, requests } = await startModelServer((response) => response.json(TRANSCRIPTION));

  await aiModel.transcribeAudio(RECORDING);

  expect(requests).toMatchObject([
    {
      path: '/v1/audio/transcriptions',
      body: { model: 'speech-model', language: 'es', response_format: 'json' },
      file: { originalname: 'recording.wav', buffer: RECORDING.data },
    },
  ]);
});

it('sends the conversation with the chat model name', async () => {
  const { aiModel, requests } = await startModelServer((response) => response.json(COMPLETION));

  await aiModel.generateReply(MESSAGES);

  expect(requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      body: { model: 'chat-model', messages: [{ role: 'user', content: 'Hello' }] },
    },
  ]);
});

it('throws AudioDecodingError when the server rejects the recording', async () => {
  const { aiModel } = await startModelServer((response) =>
    response.status(400).json({ error: { type: 'invalid_request_error', message: 'Invalid file format.' } }),
  );

  await expect(aiModel.transcribeAudio(RECORDING)).rejects.toThrow(AudioDecodingError);
});

describe.each([
  {
    name: 'transcribeAudio',
    callModel: (aiModel: Required<AiModel>) => aiModel.transcribeAudio(RECORDING),
    responseBody: TRANSCRIPTION,
    expectedText: 'seis unidades',
  },
  {
    name: 'generateReply',
    callModel: (aiModel: Required<AiModel>) => aiModel.generateReply(MESSAGES),
    responseBody: COMPLETION,
    expectedText: 'Hi there',
  },
])('$name', ({ callModel, responseBody, expectedText }) => {
  const sendSuccess = (response: Response) => response.json(responseBody);

  it('returns the text of the response', async () => {
    const { aiModel } = await startModelServer(sendSuccess);

    expect(await callModel(aiModel)).toBe(expectedText);
  });

  it.each([
    ['operator-key', 'Bearer operator-key'],
    [undefined, undefined],
  ])('with AI_API_KEY %s sends Authorization %s', async (apiKey, expectedHeader) => {
    const { aiModel, requests } = await startModelServer(sendSuccess, { apiKey });

    await callModel(aiModel);

    expect(requests.map(({ headers }) => headers.authorization)).toEqual([expectedHeader]);
  });

  it('sends no value of an OPENAI_* environment variable', async () => {
    for (const name of ['OPENAI_API_KEY', 'OPENAI_ADMIN_KEY', 'OPENAI_ORG_ID', 'OPENAI_PROJECT_ID']) {
      vi.stubEnv(name, 'from-environment');
    }
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Custom: from-environment');
    const { aiModel, requests } = await startModelServer(sendSuccess);

    await callModel(aiModel);

    expect(JSON.stringify(requests[0]?.headers)).not.toContain('from-environment');
  });

  it('ignores OPENAI_BASE_URL', async () => {
    const otherServer = await startModelServer(sendSuccess);
    vi.stubEnv('OPENAI_BASE_URL', otherServer.baseUrl);
    const { aiModel } = await startModelServer(sendSuccess);

    await callModel(aiModel);

    expect(otherServer.requests).toEqual([]);
  });

  it('does not follow a redirect', async () => {
    const otherServer = await startModelServer(sendSuccess);
    const { aiModel } = await startModelServer((response) => response.redirect(307, otherServer.baseUrl));

    await expect(callModel(aiModel)).rejects.toThrow();

    expect(otherServer.requests).toEqual([]);
  });

  it.each([401, 429, 500, 503])('fails on status %i without a retry', async (status) => {
    const { aiModel, requests } = await startModelServer((response) =>
      response.status(status).json({ error: { message: 'Request failed' } }),
    );

    await expect(callModel(aiModel)).rejects.toMatchObject({ status });

    expect(requests).toHaveLength(1);
  });

  it('fails on a response that does not follow the protocol', async () => {
    const { aiModel } = await startModelServer((response) => response.send('<html>Sign in</html>'));

    await expect(callModel(aiModel)).rejects.toThrow();
  });

  it.each([
    ['sends no response', () => undefined],
    ['stalls in the response body', (response: Response) => response.type('json').write('{')],
  ])('times out when the server %s', async (_description, sendResponse) => {
    const { aiModel } = await startModelServer(sendResponse, { timeoutMs: 100 });

    await expect(callModel(aiModel)).rejects.toThrow(/aborted/);
  });
});
