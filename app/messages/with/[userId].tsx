import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationScreen } from '@/components/messages/ConversationScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useThreadId } from '@/lib/messages/useThreads';

export default function ParticipantThreadRoute(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const threadIdQuery = useThreadId(userId);
  if (threadIdQuery.data !== undefined)
    return <ConversationScreen key={userId} threadId={threadIdQuery.data} />;
  return (
    <Screen title={t('messages.title')}>
      <QueryContent query={threadIdQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
