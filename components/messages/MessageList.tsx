import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationList } from '@/components/conversation/ConversationList';
import { MessageBubble } from '@/components/conversation/MessageBubble';
import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import type { Message } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { useReadReceipts } from '@/lib/messages/useReadReceipts';
import type { Conversation } from '@/lib/messages/useThreads';
import { ConversationStart } from './ConversationStart';

interface MessageListProps {
  conversation: Conversation;
  query: UseInfiniteQueryResult;
}

export function MessageList({ conversation, query }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { participant } = conversation.thread;
  useReadReceipts(conversation);

  function renderMessage({ text, sentAt, readAt, isOwn }: Message & { isOwn: boolean }): ReactNode {
    const time = formatTime(sentAt);
    if (!isOwn) {
      return <MessageBubble text={text} isOwn={false} senderName={participant.displayName} caption={time} />;
    }
    return (
      <MessageBubble
        text={text}
        isOwn
        senderName={t('conversation.you')}
        caption={`${time} · ${t(readAt === null ? 'messages.sent' : 'messages.read')}`}
        captionIcon={readAt === null ? 'checkmark' : 'checkmark-done'}
      />
    );
  }

  return (
    <ConversationList
      items={conversation.messages.map((message) => ({
        ...message,
        isOwn: message.senderId !== participant.id,
      }))}
      renderItem={renderMessage}
      header={
        query.hasNextPage ? <NextPageStatus query={query} /> : <ConversationStart participant={participant} />
      }
      onOldestReached={() => void fetchNextPage(query)}
    />
  );
}
