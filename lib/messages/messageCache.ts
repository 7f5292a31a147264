import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Message, MessagePage, ReadReceipt } from '@/lib/api/generated';
import { restartQueries } from '@/lib/api/restartQueries';

export const MESSAGES_QUERY_KEY = ['messages'];
/** The thread list and the unread count. */
export const INBOX_QUERY_KEY = [...MESSAGES_QUERY_KEY, 'inbox'];

export function getConversationQueryKey(threadId: string): QueryKey {
  return [...MESSAGES_QUERY_KEY, 'conversation', threadId];
}

function getLastSequenceNumber(pages: MessagePage[]): number {
  return pages[0]?.items[0]?.sequenceNumber ?? 0;
}

/** Ignores a message that is not next in sequence: a duplicate, or one after a gap that only a refetch can fill. */
function addMessage(pages: MessagePage[], message: Message): MessagePage[] {
  if (message.sequenceNumber !== getLastSequenceNumber(pages) + 1) return pages;
  return pages.map((page, index) => (index === 0 ? { ...page, items: [message, ...page.items] } : page));
}

function applyReadReceipt(
  pages: MessagePage[],
  { readerId, throughSequenceNumber, readAt }: ReadReceipt,
): MessagePage[] {
  const isNewlyRead = (message: Message): boolean =>
    message.readAt === null &&
    message.senderId !== readerId &&
    message.sequenceNumber <= throughSequenceNumber;
  return pages.map((page) => ({
    ...page,
    items: page.items.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
  }));
}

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

export function cacheReadReceipt(queryClient: QueryClient, receipt: ReadReceipt): void {
  updateConversation(queryClient, receipt.threadId, receipt.throughSequenceNumber, (pages) =>
    applyReadReceipt(pages, receipt),
  );
}
