import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getUnreadMessageCount,
  listMessages,
  listThreads,
  openThread,
  type Message,
  type MessagePage,
  type Thread,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { getConversationQueryKey, INBOX_QUERY_KEY, MESSAGES_QUERY_KEY } from './messageCache';

export interface Conversation {
  thread: Thread;
  /** Newest first. */
  messages: Message[];
}

export function useThreads(): UseInfiniteQueryResult<Thread[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...INBOX_QUERY_KEY, 'threads'], (cursor) => listThreads({ query: { cursor } })),
  );
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: [...INBOX_QUERY_KEY, 'unreadCount'],
    queryFn: () => getData(getUnreadMessageCount()),
  });
  return data?.unreadCount ?? 0;
}

/** Opening is idempotent: the server creates the thread on first use. */
export function useThreadId(participantId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: [...MESSAGES_QUERY_KEY, 'threadId', participantId],
    queryFn: async () => (await getData(openThread({ body: { participantId } }))).id,
    staleTime: 'static',
  });
}

function selectConversation({ pages }: InfiniteData<MessagePage>): Conversation | undefined {
  const [newestPage] = pages;
  return newestPage && { thread: newestPage.thread, messages: pages.flatMap((page) => page.items) };
}

export function useConversation(threadId: string): UseInfiniteQueryResult<Conversation | undefined> {
  return useInfiniteQuery({
    queryKey: getConversationQueryKey(threadId),
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      getData(listMessages({ path: { id: threadId }, query: { cursor: pageParam } })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectConversation,
  });
}
