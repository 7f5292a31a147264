import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { SendMessageRequest } from '@/lib/api/generated';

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

/** Removes the delivered text from the draft, and keeps whatever was typed after it. */
export function confirmDelivery({ threadId, text: deliveredText }: SendMessageRequest): void {
  const draftText = getDraft(threadId).text.trimStart();
  const text = draftText.startsWith(deliveredText)
    ? draftText.slice(deliveredText.length).trimStart()
    : draftText;
  updateDraft(threadId, { text, unconfirmedRequest: null });
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
