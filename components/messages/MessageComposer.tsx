import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/conversation/Composer';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { MAX_MESSAGE_LENGTH } from '@/domain/messages';
import { useSocketStatus } from '@/lib/api/useSocket';
import { updateDraft, useDraft } from '@/lib/messages/drafts';
import { useSendMessage } from '@/lib/messages/useSendMessage';
import type { Conversation } from '@/lib/messages/useThreads';

export function MessageComposer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { id: threadId, isReadOnly } = conversation.thread;
  const { text, unconfirmedRequest } = useDraft(threadId);
  const sendMessage = useSendMessage(conversation);
  const isConnected = useSocketStatus() === 'connected';

  if (isReadOnly) return <Banner icon="lock-closed-outline" message={t('messages.readOnly')} />;
  return (
    <>
      <ConnectionBanner message={t('messages.disconnectedDraft')} />
      {isConnected && unconfirmedRequest?.text === text.trim() && (
        <ErrorBanner error={sendMessage.error} onRetry={() => sendMessage.mutate(unconfirmedRequest.text)} />
      )}
      <Composer
        value={text}
        onChangeText={(newText) => updateDraft(threadId, { text: newText })}
        onSend={sendMessage.mutate}
        maxLength={MAX_MESSAGE_LENGTH}
        isSending={sendMessage.isPending}
        isSendDisabled={!isConnected}
      />
    </>
  );
}
