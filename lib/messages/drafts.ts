import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { SendMessageRequest } from '@/lib/api/generated';
import { removeSentText } from '@/lib/conversation/removeSentText';

interface Draft {
  text: string;
  /** The last request, until its message shows up in the conversation. */
  unconfirmedRequest: SendMessageRequest | null;
}

const EMPTY_DRAFT: Draft = { text: '', unconfirmedRequest: null };

/** By thread ID. Drafts stay in memory, because a clinician's phone must not store health data. */
const useDraftStore = create<Record<string, Draft>>(() => ({}));

function getDraft(threadId: string): Draft {
  return useDraftStore.getState()[threadId] ?? EMPTY_DRAFT;
}

export function useDraft(threadId: string): Draft {
  return useDraftStore((drafts) => drafts[threadId] ?? EMPTY_DRAFT);
}

export function updateDraft(threadId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({ [threadId]: { ...getDraft(threadId), ...changes } });
}

/** A retry of the same `text` reuses its message ID, which the server stores only once. */
export function prepareSendRequest(threadId: string, text: string): SendMessageRequest {
  const { unconfirmedRequest } = getDraft(threadId);
  if (unconfirmedRequest?.text === text) return unconfirmedRequest;
  const request = { id: randomUUID(), threadId, text };
  updateDraft(threadId, { unconfirmedRequest: request });
  return request;
}

export function confirmDelivery({ threadId, text }: SendMessageRequest): void {
  updateDraft(threadId, { text: removeSentText(getDraft(threadId).text, text), unconfirmedRequest: null });
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
