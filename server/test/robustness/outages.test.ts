import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpAiModel } from '../../src/integrations/httpAiModel';
import { createSmtpMailer } from '../../src/integrations/mailer';
import { startListening } from '../../src/lifecycle';
import { createSlot, postBooking } from '../factories/appointments';
import { buildMessageRequest, createThread } from '../factories/messages';
import { buildEntry } from '../factories/records';
import { createEmailAddress, createPatient } from '../factories/users';
import { startFailingServer } from '../support/ports';
import { createRequest, getError, sendRequest } from '../support/requests';
import { connectSocket, emitEvent } from '../support/sockets';
import { context, startTestServer } from '../support/testServer';
import { createWavFile } from '../voice/audioFactories';

/** Closes the connection after the request, because a process's first `fetch` in Node 20 misses an earlier close. */
function startFailingModelServer(): Promise<number> {
  const server = createServer((request) => request.socket.destroy());
  onTestFinished(() => void server.close());
  return startListening(server, 0, '127.0.0.1');
}

async function createOutage() {
  const config = {
    ...context.config,
    SMTP_URL: `smtp://127.0.0.1:${await startFailingServer()}`,
    AI_BASE_URL: `http://127.0.0.1:${await startFailingModelServer()}/v1`,
  };
  const { serverUrl } = await startTestServer({
    mailer: createSmtpMailer(config),
    aiModel: createHttpAiModel(config),
  });
  const patient = { ...(await createPatient()), serverUrl };
  await sendRequest(patient, 'put', '/ai/chat/agreement', { hasAgreed: true });
  return createThread({ patient });
}

describe('with SMTP and the model down', () => {
  it.each([
    { path: '/auth/code', body: { email: createEmailAddress() }, code: 'email_unavailable' },
    { path: '/care-links', body: { inviteEmail: createEmailAddress() }, code: 'email_unavailable' },
    { path: '/ai/chat', body: { text: 'Hello' }, code: 'model_unavailable' },
  ])('POST $path returns $code', async ({ path, body, code }) => {
    const { patient } = await createOutage();

    expect(getError(await sendRequest(patient, 'post', path, body))).toEqual({ status: 503, code });
  });

  it('transcription returns model_unavailable', async () => {
    const { patient } = await createOutage();

    const response = await createRequest(patient, 'post', '/voice/parse').attach(
      'audio',
      createWavFile(),
      'recording.wav',
    );

    expect(getError(response)).toEqual({ status: 503, code: 'model_unavailable' });
  });

  it.each([
    { feature: 'sync', path: '/sync', body: { entries: [buildEntry()] } },
    { feature: 'text parsing', path: '/voice/parse', body: { text: '6 units' } },
    { feature: 'crisis screening', path: '/ai/chat', body: { text: 'I want to die' } },
    { feature: 'posting', path: '/posts', body: { text: 'Hello' } },
  ])('$feature succeeds', async ({ path, body }) => {
    const { patient } = await createOutage();

    expect((await sendRequest(patient, 'post', path, body)).status).toBe(200);
  });

  it('a token refresh succeeds', async () => {
    const { patient } = await createOutage();

    const response = await sendRequest(patient, 'post', '/auth/refresh', {
      refreshToken: patient.refreshToken,
    });

    expect(response.status).toBe(200);
  });

  it('booking succeeds', async () => {
    const { patient, clinician } = await createOutage();
    const slot = await createSlot(clinician);

    expect((await postBooking(patient, slot.id)).status).toBe(200);
  });

  it('messaging succeeds', async () => {
    const { patient, threadId } = await createOutage();
    const socket = await connectSocket(patient);

    expect(await emitEvent(socket, 'message:send', buildMessageRequest(threadId))).toHaveProperty('data');
  });
});
