import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { signInCodes } from '../../src/database/schema/auth';
import { createKeyedHash } from '../../src/modules/auth/keyedHash';
import { tokenPairSchema } from '../../src/modules/auth/schemas';
import { createEmailAddress, createPatient } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock, context, database, sentEmails } from '../support/testServer';
import { extractCode, requestCode, verifyCode } from './requests';

async function createCode(email = createEmailAddress()) {
  await requestCode(email);
  return { email, code: extractCode(sentEmails) };
}

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/code', () => {
  it('responds alike for an address with and without an account', async () => {
    const { email } = await createPatient();

    const responses = [await requestCode(email), await requestCode(createEmailAddress())];

    expect(responses.map((response) => response.status)).toEqual([204, 204]);
  });

  it('writes the e-mail in the requested language', async () => {
    await sendRequest(null, 'post', '/auth/code', { email: createEmailAddress(), language: 'es' });

    expect(sentEmails).toMatchObject([{ subject: 'Tu código de acceso a Evenday' }]);
  });

  it('stores the code as a keyed hash', async () => {
    const { email, code } = await createCode();

    const rows = await database.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(rows).toMatchObject([{ codeHash: createKeyedHash(context.config, `${email}:${code}`) }]);
  });

  it.each([
    '',
    'sam',
    'a@example.test,b@example.test',
    'a@example.test\nb',
    `${'a'.repeat(250)}@example.test`,
  ])('refuses invalid address %#', async (email) => {
    expect(getError(await requestCode(email))).toEqual({ status: 400, code: 'invalid_request' });
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a role on first use', async () => {
    const { email, code } = await createCode();

    expect((await verifyCode(email, code)).body).toMatchObject({ user: { email, role: null } });
  });

  it('returns an access token that authenticates requests', async () => {
    const { email, code } = await createCode();
    const tokens = tokenPairSchema.parse((await verifyCode(email, code)).body);

    expect((await sendRequest(tokens, 'get', '/me')).body).toMatchObject({ email });
  });

  it('finds the account by the trimmed, lower-cased address', async () => {
    const patient = await createPatient();
    const { email, code } = await createCode(` ${patient.email.toUpperCase()} `);

    expect((await verifyCode(email, code)).body).toMatchObject({ user: { id: patient.id } });
  });

  it('returns 401 for a wrong code', async () => {
    const { email, code } = await createCode();

    expect(getError(await verifyCode(email, createWrongCode(code)))).toEqual({
      status: 401,
      code: 'invalid_code',
    });
  });

  it("refuses another address's code", async () => {
    const { code } = await createCode();

    expect((await verifyCode(createEmailAddress(), code)).status).toBe(401);
  });

  it('accepts a code once, from concurrent requests too', async () => {
    const { email, code } = await createCode();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 401]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { ageMs: 10 * MINUTE_MS, expectedStatus: 401 },
  ])('returns $expectedStatus for a code that is $ageMs ms old', async ({ ageMs, expectedStatus }) => {
    const { email, code } = await createCode();
    clock.advance(ageMs);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  describe('after wrong attempts', () => {
    async function createCodeWithFailures(failureCount: number) {
      const { email, code } = await createCode();
      await Promise.all(Array.from({ length: failureCount }, () => verifyCode(email, createWrongCode(code))));
      return { email, code };
    }

    it.each([
      { failureCount: 4, expectedStatus: 200 },
      { failureCount: 5, expectedStatus: 401 },
    ])(
      'returns $expectedStatus for the right code after $failureCount',
      async ({ failureCount, expectedStatus }) => {
        const { email, code } = await createCodeWithFailures(failureCount);

        expect((await verifyCode(email, code)).status).toBe(expectedStatus);
      },
    );

    it('accepts a newly requested code', async () => {
      const { email } = await createCodeWithFailures(5);
      const { code } = await createCode(email);

      expect((await verifyCode(email, code)).status).toBe(200);
    });
  });
});
