import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../src/logger';
import { tokenPairSchema } from '../src/modules/auth/schemas';
import { extractCode, requestCode, verifyCode } from './auth/requests';
import { buildEntry, postSync } from './factories/records';
import { createPatient } from './factories/users';
import { findUnsafeLogLines } from './support/logPrivacy';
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
    context.logger.error({ error }, 'Unhandled error');
    return logLines.join('');
  }

  /** MySQL quotes the parameter in its syntax error, and Drizzle quotes it in the wrapping error. */
  function logFailedQuery() {
    return database.execute(sql`select from ${PRIVATE_TEXT}`).then(() => '', logError);
  }

  it('omits query parameters', async () => {
    expect(await logFailedQuery()).not.toContain(PRIVATE_TEXT);
  });

  it('omits the rows of a failed bulk insert', async () => {
    const patient = await createPatient();
    await database.execute(sql`alter table entries rename column note to renamed_note`);
    onTestFinished(async () => {
      await database.execute(sql`alter table entries rename column renamed_note to note`);
    });

    await sendRequest(patient, 'post', '/sync', { entries: [buildEntry({ note: PRIVATE_TEXT })] });

    expect(logLines.find((line) => line.includes('ER_BAD_FIELD_ERROR'))).not.toContain(PRIVATE_TEXT);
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

describe('the log check that follows every test', () => {
  it.each([
    ['an unknown field', { valueMgdl: 120 }, 'Request'],
    ['an interpolated message', {}, 'Request by sam@example.test'],
    ['an error under the unredacted key', { err: new Error(PRIVATE_TEXT) }, 'Unhandled error'],
    [
      'user text in an error code',
      { error: Object.assign(new Error(), { code: PRIVATE_TEXT }) },
      'Unhandled error',
    ],
  ])('reports %s', (_title, fields, message) => {
    const lines: string[] = [];

    createLogger('info', { write: (line) => lines.push(line) }).info(fields, message);

    expect(findUnsafeLogLines(lines)).toHaveLength(1);
  });
});
