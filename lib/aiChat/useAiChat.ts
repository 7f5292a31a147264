import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND_MS } from '@/domain/calendar';
import {
  clearAiChat,
  getAiChat,
  sendAiChatMessage,
  setAiChatAgreement,
  type AiChat,
  type AiChatResult,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';

const AI_CHAT_QUERY_KEY = ['aiChat'];
const REPLY_TIMEOUT_MS = 30 * SECOND_MS;
/** Completes the result of a message that was sent before the chat had loaded. */
const DEFAULT_CHAT: AiChat = { isAvailable: true, hasAgreed: false, messages: [] };

async function updateCachedChat(queryClient: QueryClient, changes: Partial<AiChat>): Promise<void> {
  // A response that is still in flight would overwrite `changes` with older data.
  await queryClient.cancelQueries({ queryKey: AI_CHAT_QUERY_KEY });
  // Unlike setQueryData, this creates no cache entry when a reply arrives after sign-out.
  queryClient.setQueriesData<AiChat>({ queryKey: AI_CHAT_QUERY_KEY }, (chat = DEFAULT_CHAT) => ({
    ...chat,
    ...changes,
  }));
}

export function useAiChat(): UseQueryResult<AiChat> {
  return useQuery({ queryKey: AI_CHAT_QUERY_KEY, queryFn: () => getData(getAiChat()) });
}

export function useSendAiChatMessage(): UseMutationResult<AiChatResult, Error, { id: string; text: string }> {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: (body) => getData(sendAiChatMessage({ body, timeout: REPLY_TIMEOUT_MS })),
    onSuccess: ({ messages }) => updateCachedChat(queryClient, { messages }),
    meta: { showsErrorInline: true },
  });
}

export function useSetAiChatAgreement(): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (hasAgreed) => setAiChatAgreement({ body: { hasAgreed } }),
    onSuccess: (_response, hasAgreed) => updateCachedChat(queryClient, { hasAgreed }),
  });
}

export function useClearAiChat(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearAiChat(),
    onSuccess: () => updateCachedChat(queryClient, { messages: [] }),
  });
}
