import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Message } from '@/lib/api/generated';
import { useSocket } from '@/lib/api/useSocket';
import { confirmDelivery, prepareSendRequest, useDraft } from './drafts';
import { cacheMessage } from './messageCache';
import type { Conversation } from './useThreads';

export function useSendMessage({
  thread,
  messages,
}: Conversation): UseMutationResult<Message, Error, string> {
  const queryClient = useQueryClient();
  const socket = useSocket();
  const { unconfirmedRequest } = useDraft(thread.id);

  // Delivery is read from the conversation, which also reveals a message whose acknowledgement was lost.
  useEffect(() => {
    if (unconfirmedRequest && messages.some(({ id }) => id === unconfirmedRequest.id)) {
      confirmDelivery(unconfirmedRequest);
    }
  }, [unconfirmedRequest, messages]);

  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (text) => socket.emit('message:send', prepareSendRequest(thread.id, text)),
    onSuccess: (message) => cacheMessage(queryClient, message),
  });
}
