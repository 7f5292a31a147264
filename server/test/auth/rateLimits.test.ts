import { beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '@domain/calendar';
import { rateLimits } from '../../src/database/schema/auth';
import { createEmailAddress } from '../factories/users';
import { getError } from '../support/requests';
import { clock, context, database, startTestServer } from '../support/testServer';
import { requestCode } from './requests';

beforeEach(async () => {
  // All tests share one IP address.
  await database.delete(rateLimits);
});

describe('the sign-in limit per e-mail address', () => {
  async function createLimitedAddress() {
    // rate-limiter-flexible reads Date.now and takes no clock parameter.
    vi.spyOn(Date, 'now').mockImplementation(() => clock.nowMs);
    const email = createEmailAddress();
    await Promise.all(
      Array.from({ length: context.config.HOURLY_SIGN_IN_LIMIT_PER_EMAIL }, () => requestCode(email)),
    );
    return email;
  }

  it('returns 429 past the limit', async () => {
    expect(getError(await requestCode(await createLimitedAddress()))).toEqual({
      status: 429,
      code: 'rate_limited',
    });
  });

  it('states the remaining seconds in Retry-After', async () => {
    expect((await requestCode(await createLimitedAddress())).headers['retry-after']).toBe('3600');
  });

  it('holds on another instance', async () => {
    const { serverUrl } = await startTestServer();

    expect((await requestCode(await createLimitedAddress(), serverUrl)).status).toBe(429);
  });

  it('does not affect another address', async () => {
    await createLimitedAddress();

    expect((await requestCode(createEmailAddress())).status).toBe(204);
  });

  it('ends after an hour', async () => {
    const email = await createLimitedAddress();
    clock.advance(HOUR_MS);

    expect((await requestCode(email)).status).toBe(204);
  });
});

describe('the sign-in limit per IP address', () => {
  it.each([
    { title: 'ignores X-Forwarded-For by default', proxyCount: 0, expectedStatus: 429 },
    { title: 'counts each client behind a trusted proxy', proxyCount: 1, expectedStatus: 204 },
  ])('$title', async ({ proxyCount, expectedStatus }) => {
    const { serverUrl } = await startTestServer({
      config: { ...context.config, HOURLY_SIGN_IN_LIMIT_PER_IP: 1, TRUSTED_PROXY_COUNT: proxyCount },
    });
    await requestCode(createEmailAddress(), serverUrl).set('X-Forwarded-For', '192.0.2.1');

    const response = await requestCode(createEmailAddress(), serverUrl).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(expectedStatus);
  });
});
