import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Message, MessagePage } from '@/lib/api/generated';
import { restartQueries } from '@/lib/api/restartQueries';
import { useSocketEvent } from '@/lib/api/useSocket';
import { clearDrafts } from './drafts';
import { addMessage, applyReadReceipt, getLastSequenceNumber } from './messagePages';
import { getConversationQueryKey, INBOX_QUERY_KEY } from './useThreads';

/** Applies an event about the message at `sequenceNumber` to the cached conversation. */
function updateConversation(
  queryClient: QueryClient,
  threadId: string,
  sequenceNumber: number,
  updatePages: (pages: MessagePage[]) => MessagePage[],
): void {
  const queryKey = getConversationQueryKey(threadId);
  const updatedData = queryClient.setQueryData<InfiniteData<MessagePage>>(
    queryKey,
    (data) => data && { ...data, pages: updatePages(data.pages) },
  );
  const hasGap = getLastSequenceNumber(updatedData?.pages ?? []) < sequenceNumber;
  // A fetch that is in flight would overwrite the update with older pages.
  if (hasGap || queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryClient, queryKey);
  void restartQueries(queryClient, INBOX_QUERY_KEY);
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateConversation(queryClient, message.threadId, message.sequenceNumber, (pages) =>
    addMessage(pages, message),
  );
}

/** Keeps conversations and unread counts current for a session, and discards the drafts when it ends. */
export function useMessageUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('message:new', (message) => cacheMessage(queryClient, message));
  useSocketEvent('message:read', (receipt) =>
    updateConversation(queryClient, receipt.threadId, receipt.throughSequenceNumber, (pages) =>
      applyReadReceipt(pages, receipt),
    ),
  );
  useEffect(() => clearDrafts, []);
}
