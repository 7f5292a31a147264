import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSocketEvent } from '@/lib/api/useSocket';
import { clearDrafts } from './drafts';
import { cacheMessage, cacheReadReceipt } from './messageCache';

/** Keeps conversations and unread counts current for a session, and discards the drafts when it ends. */
export function useMessageUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('message:new', (message) => cacheMessage(queryClient, message));
  useSocketEvent('message:read', (receipt) => cacheReadReceipt(queryClient, receipt));
  useEffect(() => clearDrafts, []);
}
