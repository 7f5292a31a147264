import { clearDrafts, confirmDelivery, prepareSendRequest } from './drafts';

const THREAD_ID = 'thread-1';

beforeEach(clearDrafts);

describe('prepareSendRequest', () => {
  it('reuses the ID of an unconfirmed request with the same text', () => {
    const { id } = prepareSendRequest(THREAD_ID, 'Hello');

    expect(prepareSendRequest(THREAD_ID, 'Hello').id).toBe(id);
  });

  it('takes a new ID after the text changes', () => {
    const { id } = prepareSendRequest(THREAD_ID, 'Hello');

    expect(prepareSendRequest(THREAD_ID, 'Hello again').id).not.toBe(id);
  });

  it('takes a new ID for a repeat of a delivered text', () => {
    const request = prepareSendRequest(THREAD_ID, 'OK');
    confirmDelivery(request);

    expect(prepareSendRequest(THREAD_ID, 'OK').id).not.toBe(request.id);
  });
});
