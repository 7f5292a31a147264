import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createPageSchema } from '../../src/http/pagination';
import { createMessage, createThread, markCareLinkRemoved } from '../factories/messages';
import type { TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';

const pageSchema = createPageSchema(z.object({ text: z.string() }).transform((message) => message.text));

async function getHistory(caller: TestUser, threadId: string, query = '') {
  return pageSchema.parse((await sendRequest(caller, 'get', `/threads/${threadId}/messages?${query}`)).body);
}

/** The clock stands still, so all four messages have the same sentAt. */
async function createHistory() {
  const thread = await createThread();
  for (const text of ['a', 'b', 'c', 'd']) await createMessage(thread.patient, thread.threadId, text);
  return thread;
}

describe('GET /threads/{id}/messages', () => {
  it('lists messages with equal timestamps in reverse sending order', async () => {
    const { clinician, threadId } = await createHistory();

    expect(await getHistory(clinician, threadId)).toEqual({ items: ['d', 'c', 'b', 'a'], nextCursor: null });
  });

  it('neither repeats nor skips a message when one arrives between pages', async () => {
    const { patient, threadId } = await createHistory();
    const { nextCursor } = await getHistory(patient, threadId, 'limit=2');
    await createMessage(patient, threadId, 'e');

    const secondPage = await getHistory(patient, threadId, `limit=2&cursor=${String(nextCursor)}`);

    expect(secondPage).toEqual({ items: ['b', 'a'], nextCursor: null });
  });

  it('returns an empty page for a new thread', async () => {
    const { patient, threadId } = await createThread();

    expect(await getHistory(patient, threadId)).toEqual({ items: [], nextCursor: null });
  });

  it('stays readable after the link is removed', async () => {
    const { clinician, careLinkId, threadId } = await createHistory();
    await markCareLinkRemoved(careLinkId);

    expect((await getHistory(clinician, threadId)).items).toHaveLength(4);
  });

  it("returns 404 to the patient's other clinician", async () => {
    const { patient, threadId } = await createHistory();
    const { clinician: otherClinician } = await createThread({ patient });

    const response = await sendRequest(otherClinician, 'get', `/threads/${threadId}/messages`);

    expect(getError(response)).toEqual({ status: 404, code: 'not_found' });
  });

  it.each(['cursor=abc', 'cursor=-1', 'limit=0', 'limit=101'])('refuses %s', async (query) => {
    const { patient, threadId } = await createThread();

    const response = await sendRequest(patient, 'get', `/threads/${threadId}/messages?${query}`);

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });
});
