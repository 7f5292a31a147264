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
  const mutation = useSendMessage(conversation);
  const isConnected = useSocketStatus() === 'connected';

  return (
    <>
      {isReadOnly ? (
        <Banner icon="lock-closed-outline" message={t('messages.readOnly')} />
      ) : (
        <ConnectionBanner message={t('messages.disconnectedDraft')} />
      )}
      {isConnected && !isReadOnly && unconfirmedRequest?.text === text.trim() && (
        <ErrorBanner error={mutation.error} onRetry={() => mutation.mutate(unconfirmedRequest.text)} />
      )}
      <Composer
        value={text}
        onChangeText={(newText) => updateDraft(threadId, { text: newText })}
        onSend={mutation.mutate}
        maxLength={MAX_MESSAGE_LENGTH}
        isSending={mutation.isPending}
        isSendDisabled={!isConnected}
        isClosed={isReadOnly}
      />
    </>
  );
}
