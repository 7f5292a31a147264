import { expect, it } from 'vitest';
import { sendRequest } from '../support/requests';
import { context, startTestServer } from '../support/testServer';

const ALLOWED_ORIGIN = 'https://app.evenday.test';

it('forbids caching of responses', async () => {
  expect(await sendRequest(null, 'get', '/health')).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

it.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['https://other.test', null],
])('for the origin %s sets Access-Control-Allow-Origin to %s', async (origin, expectedHeader) => {
  const { serverUrl } = await startTestServer({
    config: { ...context.config, CORS_ORIGINS: [ALLOWED_ORIGIN] },
  });

  const response = await fetch(`${serverUrl}/health`, { headers: { origin } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});
