import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationSkeleton } from '@/components/conversation/ConversationSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useThreadId } from '@/lib/messages/useThreads';

/** Redirects, because notifications recognize the open conversation by its thread path. */
export default function ParticipantThreadRoute(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const threadIdQuery = useThreadId(userId);
  return (
    <Screen title={t('messages.title')}>
      <QueryContent query={threadIdQuery} skeleton={<ConversationSkeleton />}>
        {(threadId) => <Redirect href={`/messages/${threadId}`} />}
      </QueryContent>
    </Screen>
  );
}
