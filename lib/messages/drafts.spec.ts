import { renderHook } from '@testing-library/react-native';
import { clearDrafts, confirmDelivery, prepareSendRequest, updateDraft, useDraft } from './drafts';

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

describe('confirmDelivery', () => {
  it.each([
    [' Hello\n', ''],
    ['Hello and one more thing', 'and one more thing'],
    ['Rewritten', 'Rewritten'],
  ])('reduces the draft %j to %j after delivering "Hello"', (text, expectedText) => {
    const request = prepareSendRequest(THREAD_ID, 'Hello');
    updateDraft(THREAD_ID, { text });

    confirmDelivery(request);

    expect(renderHook(() => useDraft(THREAD_ID)).result.current.text).toBe(expectedText);
  });
});
