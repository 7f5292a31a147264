import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConversationList } from '@/components/conversation/ConversationList';
import { ConversationSkeleton } from '@/components/conversation/ConversationSkeleton';
import { MessageBubble } from '@/components/conversation/MessageBubble';
import { HelpCard } from '@/components/crisisHelp/HelpCard';
import { Footnote } from '@/components/ui/Footnote';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import type { AiChat, AiChatMessage } from '@/lib/api/generated';
import { SPACING } from '@/lib/theme/tokens';
import { AiChatWelcome } from './AiChatWelcome';
import type { AiChatComposer } from './useAiChatComposer';

interface AiChatMessagesProps {
  chatQuery: UseQueryResult<AiChat>;
  composer: AiChatComposer;
}

function MessageRow({ message: { role, text, responseType } }: { message: AiChatMessage }): ReactNode {
  const { t } = useTranslation();
  const isOwn = role === 'user';
  return (
    <View style={layoutStyles.column}>
      <MessageBubble
        text={text}
        isOwn={isOwn}
        senderName={t(isOwn ? 'conversation.you' : 'aiChat.assistant')}
      />
      {responseType !== 'reply' && <HelpCard type={responseType} />}
    </View>
  );
}

/** The list is rendered in every query state, so that a help card can appear before the history has loaded. */
export function AiChatMessages({ chatQuery, composer }: AiChatMessagesProps): ReactNode {
  const { t } = useTranslation();
  const { draft, setDraft, pendingMessage, localHelpType } = composer;
  const storedMessages = (chatQuery.data?.messages ?? []).filter(({ id }) => id !== pendingMessage?.id);
  const items = (pendingMessage ? [...storedMessages, pendingMessage] : storedMessages)
    .map((message) => ({ ...message, sentAt: message.at, isOwn: message.role === 'user' }))
    .reverse();

  const placeholder = (
    <QueryContent query={chatQuery} skeleton={<ConversationSkeleton />}>
      {({ isAvailable }) => (
        <AiChatWelcome isAvailable={isAvailable} onSelectSuggestion={draft === '' ? setDraft : undefined} />
      )}
    </QueryContent>
  );
  const footer = (
    <View style={styles.footer}>
      {localHelpType && <HelpCard type={localHelpType} />}
      {!localHelpType && pendingMessage && <Footnote icon="sparkles" text={t('aiChat.replying')} />}
    </View>
  );
  return (
    <ConversationList
      items={items}
      renderItem={(message) => <MessageRow message={message} />}
      header={items.length === 0 && !localHelpType ? placeholder : null}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACING.xs },
});
