import { focusManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { use, useEffect, useSyncExternalStore } from 'react';
import { isConnectionError } from '@/lib/api/errors';
import type { ReadMessagesRequest } from '@/lib/api/generated';
import { useSocket, useSocketStatus } from '@/lib/api/useSocket';
import { ContentHiddenContext } from '@/lib/appLock/contentHiddenContext';
import type { Conversation } from './useThreads';

const MAX_RETRY_COUNT = 3;

const subscribeToAppFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks received messages as read while the conversation is visible to the user. */
export function useReadReceipts({ thread, messages }: Conversation): void {
  const socket = useSocket();
  const isConnected = useSocketStatus() === 'connected';
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isHiddenByLock = use(ContentHiddenContext);
  const { mutate: markAsRead } = useMutation({
    // A failure shows as an unread badge that stays.
    meta: { showsErrorInline: true },
    mutationFn: (request: ReadMessagesRequest) => socket.emit('message:read', request),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isConnectionError(error),
  });

  const isVisible = isScreenFocused && isAppFocused && !isHiddenByLock;
  const canMarkAsRead = isConnected && isVisible && !thread.isReadOnly;
  const throughSequenceNumber = messages.find(
    ({ senderId, readAt }) => senderId === thread.participant.id && readAt === null,
  )?.sequenceNumber;

  useEffect(() => {
    if (canMarkAsRead && throughSequenceNumber !== undefined) {
      markAsRead({ threadId: thread.id, throughSequenceNumber });
    }
  }, [canMarkAsRead, thread.id, throughSequenceNumber, markAsRead]);
}
