import { once } from 'node:events';
import { IncomingMessage, request as createHttpRequest, type ClientRequest } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_CONCURRENT_IMPORT_COUNT } from '../../src/modules/imports/routes';
import { buildClarityFile, buildClarityReading, listSyncedEntries, postImport } from '../factories/imports';
import { createPatient } from '../factories/users';
import { getError, type Caller } from '../support/requests';
import { startTestServer } from '../support/testServer';

const ROW_COUNT = 2500;
const LARGE_FILE = buildClarityFile(Array.from({ length: ROW_COUNT }, () => buildClarityReading()));
const SMALL_FILE = buildClarityFile([buildClarityReading()]);

/** Resolves when the server has accepted the headers of an upload whose body never arrives. */
async function startStalledUpload({ serverUrl, accessToken }: Required<Caller>): Promise<ClientRequest> {
  const request = createHttpRequest(`${serverUrl}/imports`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=test',
      expect: '100-continue',
    },
  });
  // Destroying a request before its response emits an error.
  request.on('error', () => undefined);
  onTestFinished(() => void request.destroy());
  await once(request, 'continue');
  return request;
}

async function startSaturatedServer() {
  const { serverUrl } = await startTestServer();
  const patient = { ...(await createPatient()), serverUrl };
  const uploads = await Promise.all(
    Array.from({ length: MAX_CONCURRENT_IMPORT_COUNT }, () => startStalledUpload(patient)),
  );
  return { patient, uploads };
}

describe('a file of several batches', () => {
  it('counts the entries of every batch', async () => {
    const response = await postImport(await createPatient(), LARGE_FILE);

    expect(response.body).toMatchObject({ entryCounts: { glucose: ROW_COUNT }, duplicateCount: 0 });
  });

  it('stores nothing when a row after the first batch is malformed', async () => {
    const patient = await createPatient();

    const response = await postImport(patient, `${LARGE_FILE}\n"unbalanced`);

    expect(getError(response).code).toBe('malformed_csv');
    expect(await listSyncedEntries(patient)).toEqual([]);
  });
});

describe('concurrent uploads', () => {
  it('are refused beyond the limit', async () => {
    const { patient } = await startSaturatedServer();

    expect(getError(await postImport(patient, SMALL_FILE))).toEqual({ status: 429, code: 'rate_limited' });
  });

  it('are accepted again after the stalled ones time out', async () => {
    // Fake timers do not affect sockets, so the timeout is shortened instead.
    vi.spyOn(IncomingMessage.prototype, 'setTimeout').mockImplementation(function (
      this: IncomingMessage,
      timeoutMs,
    ) {
      this.socket.setTimeout(timeoutMs / 100);
      return this;
    });
    const { patient } = await startSaturatedServer();

    await expect
      .poll(async () => (await postImport(patient, SMALL_FILE)).status, { timeout: 10_000 })
      .toBe(200);
  });

  it('are accepted again after a client disconnects', async () => {
    const { patient, uploads } = await startSaturatedServer();

    for (const upload of uploads) upload.destroy();

    await expect.poll(async () => (await postImport(patient, SMALL_FILE)).status).toBe(200);
  });
});
