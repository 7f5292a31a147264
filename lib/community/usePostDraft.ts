import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { PostTopic } from '@/domain/community';
import { removeSentText } from '@/lib/conversation/removeSentText';

export interface PostDraft {
  /** Changes with each edit. A retry reuses it, so the server stores the post only once. */
  id: string;
  text: string;
  topic?: PostTopic;
}

interface PostDraftState {
  draft: PostDraft;
  editDraft: (changes: Partial<Omit<PostDraft, 'id'>>) => void;
  /** Keeps whatever was typed while `sentText` was being sent. */
  confirmDelivery: (sentText: string) => void;
}

export function usePostDraft(initialTopic?: PostTopic): PostDraftState {
  const [draft, setDraft] = useState<PostDraft>(() => ({ id: randomUUID(), text: '', topic: initialTopic }));
  return {
    draft,
    editDraft: (changes) => setDraft({ ...draft, ...changes, id: randomUUID() }),
    confirmDelivery(sentText) {
      const id = randomUUID();
      setDraft(({ text }) => ({ id, text: removeSentText(text, sentText) }));
    },
  };
}
