import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { tokenPairSchema } from '../src/modules/auth/schemas';
import { extractCode, requestCode, verifyCode } from './auth/requests';
import { buildEntry, postSync } from './factories/records';
import { createPatient } from './factories/users';
import { sendRequest } from './support/requests';
import { context, database, logLines, sentEmails } from './support/testServer';

const PRIVATE_TEXT = 'Dizzy after lunch';

describe('the request log', () => {
  it('names the operation and the status', async () => {
    await sendRequest(null, 'get', '/health');

    expect(logLines.join('')).toContain('"operationId":"getHealth","status":200');
  });

  it('holds no address, token, user ID, query or note', async () => {
    const { id, email } = await createPatient();
    await requestCode(email);
    const tokens = tokenPairSchema.parse((await verifyCode(email, extractCode(sentEmails))).body);
    await postSync(tokens, { entries: [buildEntry({ note: PRIVATE_TEXT })] });
    await sendRequest(tokens, 'get', '/drugs?q=lantus');

    const privateValues = [email, tokens.accessToken, tokens.refreshToken, id, 'lantus', PRIVATE_TEXT];

    expect(privateValues.filter((value) => logLines.join('').includes(value))).toEqual([]);
  });
});

describe('the error log', () => {
  function logError(error: unknown) {
    context.logger.error({ error }, 'Failed');
    return logLines.join('');
  }

  /** MySQL quotes the parameter in its syntax error, and Drizzle quotes it in the wrapping error. */
  function logFailedQuery() {
    return database.execute(sql`select from ${PRIVATE_TEXT}`).then(() => '', logError);
  }

  it('omits query parameters', async () => {
    expect(await logFailedQuery()).not.toContain(PRIVATE_TEXT);
  });

  it.each(['ER_PARSE_ERROR', 'select from ?'])('keeps %s for a failed query', async (expectedText) => {
    expect(await logFailedQuery()).toContain(expectedText);
  });

  it('keeps stack frames', () => {
    expect(logError(new Error(PRIVATE_TEXT))).toContain('logger.test.ts');
  });

  it.each([
    ['a message line that resembles a stack frame', new Error(`Note:\n    at ${PRIVATE_TEXT}`)],
    ['a custom property', Object.assign(new Error('Failed'), { response: PRIVATE_TEXT })],
    ['a thrown string', PRIVATE_TEXT],
  ])('omits %s', (_title, error) => {
    expect(logError(error)).not.toContain(PRIVATE_TEXT);
  });
});
