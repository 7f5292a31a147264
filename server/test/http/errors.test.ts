import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { resolveApiError } from '../../src/http/errorHandler';
import { createRequest, getError, sendRequest } from '../support/requests';
import { context, database, serverUrl } from '../support/testServer';

const OVERSIZED_JSON = JSON.stringify({ email: 'a'.repeat(2 * 1024 * 1024) });

function postJsonText(text: string) {
  return createRequest(null, 'post', '/auth/code').type('json').send(text);
}

describe('a client error', () => {
  it('is 404 for an unknown path', async () => {
    expect(getError(await sendRequest(null, 'get', '/unknown'))).toEqual({ status: 404, code: 'not_found' });
  });

  it('is 400 for a path with invalid percent-encoding', async () => {
    const response = await sendRequest(null, 'get', '/threads/%E0%A4/messages');

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it.each(['{"email":', 'null', '[]', ''])('is 400 for the body %j', async (text) => {
    expect(getError(await postJsonText(text))).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('names the invalid field', async () => {
    const response = await sendRequest(null, 'post', '/auth/code', { email: 1 });

    expect(response.body).toMatchObject({ error: { details: { issues: [{ path: 'body.email' }] } } });
  });

  it('is 413 for a body over 2 MB', async () => {
    expect(getError(await postJsonText(OVERSIZED_JSON))).toEqual({ status: 413, code: 'payload_too_large' });
  });

  it('is 413 for a compressed body that inflates to over 2 MB', async () => {
    const response = await fetch(`${serverUrl}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(OVERSIZED_JSON),
    });

    expect(response.status).toBe(413);
  });
});

describe('a server error', () => {
  function getHealthWithFailure(errorFields: object) {
    vi.spyOn(database, 'execute').mockRejectedValue(Object.assign(new Error('Private detail'), errorFields));
    return sendRequest(null, 'get', '/health');
  }

  it('reveals no detail', async () => {
    expect((await getHealthWithFailure({})).body).toEqual({
      error: { code: 'internal_error', message: 'Internal server error' },
    });
  });

  it("is 500 when a dependency's error has a 4xx status", async () => {
    expect((await getHealthWithFailure({ status: 401 })).status).toBe(500);
  });

  it('is 503 when the database refuses connections', async () => {
    const response = await getHealthWithFailure({ code: 'ECONNREFUSED', fatal: true });

    expect(getError(response)).toEqual({ status: 503, code: 'database_unavailable' });
  });

  it('is 503 when a transaction loses its connection', async () => {
    const error = await database
      .transaction(async (transaction) => {
        await Promise.allSettled([transaction.execute(sql`kill connection_id()`)]);
        await transaction.execute(sql`select 1`);
      })
      .catch((transactionError: unknown) => transactionError);

    expect(resolveApiError(error, context.logger).code).toBe('database_unavailable');
  });
});
