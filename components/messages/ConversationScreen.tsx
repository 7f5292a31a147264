import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationSkeleton } from '@/components/conversation/ConversationSkeleton';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Thread } from '@/lib/api/generated';
import { useConversation } from '@/lib/messages/useThreads';
import { SPACING } from '@/lib/theme/tokens';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

function ParticipantShortcut({ thread: { participant, patientId } }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  return participant.id === patientId ? (
    <IconButton
      icon="stats-chart-outline"
      label={t('appointments.openReport')}
      onPress={() => router.push(`/patients/${patientId}`)}
    />
  ) : (
    <IconButton
      icon="calendar-outline"
      label={t('careLinks.bookMember', { name: participant.displayName })}
      onPress={() => router.push(`/appointments/book/${participant.id}`)}
    />
  );
}

export function ConversationScreen({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useConversation(threadId);
  const thread = query.data?.thread;
  return (
    <Screen
      layout="fixed"
      title={thread?.participant.displayName ?? t('messages.title')}
      headerAction={thread && !thread.isReadOnly && <ParticipantShortcut thread={thread} />}
      footer={query.data && <MessageComposer conversation={query.data} />}
    >
      <ThemedText variant="caption" align="center" maxScale={1.25} style={styles.notice}>
        {t('messages.emergencyNotice')}
      </ThemedText>
      <Divider />
      <QueryContent query={query} skeleton={<ConversationSkeleton />} isFullScreen>
        {(conversation) => <MessageList conversation={conversation} query={query} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
});
