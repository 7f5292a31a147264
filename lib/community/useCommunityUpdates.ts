import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '@/lib/api/useSocket';
import { refetchCommunity } from './communityCache';

/** Shows a new reply or moderation notice on a screen that is already open. */
export function useCommunityUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('push:new', ({ type }) => {
    if (type === 'community_reply' || type === 'community_hidden') refetchCommunity(queryClient);
  });
}
