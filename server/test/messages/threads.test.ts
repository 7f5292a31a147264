import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createMessage, createThread, markCareLinkRemoved } from '../factories/messages';
import { createCareLink, createCareTeam, createClinician, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

function postThread(caller: TestUser, participant: TestUser) {
  return sendRequest(caller, 'post', '/threads', { participantId: participant.id });
}

describe('POST /threads', () => {
  it('gives a patient an empty thread with a linked clinician', async () => {
    const { patient, clinician } = await createCareTeam();

    const response = await postThread(patient, clinician);

    expect(response.body).toMatchObject({
      participant: { id: clinician.id, displayName: 'Dr. Ana Rivera', specialty: 'physician' },
      isReadOnly: false,
      unreadCount: 0,
      lastMessage: null,
    });
  });

  it('gives a clinician the thread with a linked patient', async () => {
    const { patient, clinician } = await createCareTeam();

    const response = await postThread(clinician, patient);

    expect(response.body).toMatchObject({
      participant: { id: patient.id, displayName: 'Sam Kim', specialty: null },
    });
  });

  it('creates one thread when both members open it concurrently', async () => {
    const { patient, clinician } = await createCareTeam();

    const [first, second] = await Promise.all([
      postThread(patient, clinician),
      postThread(clinician, patient),
    ]);

    expect(second.body).toMatchObject(z.object({ id: z.string() }).parse(first.body));
  });

  it.each(['invited', 'revoked', 'removed'] as const)(
    'creates no thread for a link that is %s',
    async (status) => {
      const { patient, clinician } = await createCareTeam({ status });

      expect(getError(await postThread(patient, clinician))).toEqual({
        status: 403,
        code: 'care_link_required',
      });
    },
  );

  it("refuses the caller's own ID", async () => {
    const { patient } = await createThread();

    expect(getError(await postThread(patient, patient)).code).toBe('care_link_required');
  });

  it('returns the thread as read-only after the link is removed', async () => {
    const { patient, clinician, careLinkId, threadId } = await createThread();
    await markCareLinkRemoved(careLinkId);

    expect((await postThread(clinician, patient)).body).toMatchObject({ id: threadId, isReadOnly: true });
  });

  it('continues the same thread after a second invitation', async () => {
    const { patient, clinician, careLinkId, threadId } = await createThread();
    await markCareLinkRemoved(careLinkId);
    await createCareLink(patient, clinician);

    expect((await postThread(patient, clinician)).body).toMatchObject({ id: threadId, isReadOnly: false });
  });
});

describe('GET /threads', () => {
  async function createInbox() {
    const clinician = await createClinician();
    const [older, newer] = await Promise.all([createThread({ clinician }), createThread({ clinician })]);
    await createMessage(older.patient, older.threadId);
    clock.advance(1);
    await createMessage(newer.patient, newer.threadId);
    return { clinician, older, newer };
  }

  it('lists the most recent thread first', async () => {
    const { clinician, older, newer } = await createInbox();

    const response = await sendRequest(clinician, 'get', '/threads');

    expect(response.body).toMatchObject({ items: [{ id: newer.threadId }, { id: older.threadId }] });
  });

  it('continues at nextCursor', async () => {
    const { clinician, older } = await createInbox();
    const firstPage = await sendRequest(clinician, 'get', '/threads?limit=1');
    const { nextCursor } = z.object({ nextCursor: z.string() }).parse(firstPage.body);

    const response = await sendRequest(clinician, 'get', `/threads?limit=1&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: older.threadId }], nextCursor: null });
  });

  it("omits another patient's thread with the same clinician", async () => {
    const { older } = await createInbox();

    expect((await sendRequest(older.patient, 'get', '/threads')).body).toMatchObject({
      items: [{ id: older.threadId }],
    });
  });

  it('omits a thread without messages', async () => {
    const { patient } = await createThread();

    expect((await sendRequest(patient, 'get', '/threads')).body).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    ['shows the last message', { lastMessage: { text: 'Thank you' } }],
    ['counts only received messages as unread', { unreadCount: 2 }],
  ])('%s', async (_title, expectedFields) => {
    const { patient, clinician, threadId } = await createThread();
    await createMessage(clinician, threadId);
    await createMessage(clinician, threadId);
    await createMessage(patient, threadId, 'Thank you');

    const response = await sendRequest(patient, 'get', '/threads');

    expect(response.body).toMatchObject({ items: [expectedFields] });
  });

  describe('GET /messages/unread-count', () => {
    it('adds up all threads', async () => {
      const { clinician } = await createInbox();

      expect((await sendRequest(clinician, 'get', '/messages/unread-count')).body).toEqual({
        unreadCount: 2,
      });
    });

    it('excludes a read-only thread', async () => {
      const { clinician, older } = await createInbox();
      await markCareLinkRemoved(older.careLinkId);

      expect((await sendRequest(clinician, 'get', '/messages/unread-count')).body).toEqual({
        unreadCount: 1,
      });
    });
  });
});
