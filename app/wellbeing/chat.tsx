import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiChatMessages } from '@/components/aiChat/AiChatMessages';
import { AiChatNotice } from '@/components/aiChat/AiChatNotice';
import { AiChatStatus } from '@/components/aiChat/AiChatStatus';
import { ClearAiChatButton } from '@/components/aiChat/ClearAiChatButton';
import { useAiChatComposer } from '@/components/aiChat/useAiChatComposer';
import { Composer } from '@/components/conversation/Composer';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Screen } from '@/components/ui/Screen';
import { MAX_AI_CHAT_MESSAGE_LENGTH } from '@/domain/aiChat';
import { useAiChat } from '@/lib/aiChat/useAiChat';

/** Sending stays enabled offline and without a model, because a message is screened in both cases. */
export default function AiChatRoute(): ReactNode {
  const { t } = useTranslation();
  const chatQuery = useAiChat();
  const composer = useAiChatComposer();
  const hasMessages = Boolean(chatQuery.data?.messages.length);
  useFormExit({ hasChanges: composer.draft.trim() !== '', isFinished: false });

  const footer = (
    <>
      <AiChatStatus chat={chatQuery.data} composer={composer} />
      <Composer
        value={composer.draft}
        onChangeText={composer.setDraft}
        onSend={composer.sendMessage}
        maxLength={MAX_AI_CHAT_MESSAGE_LENGTH}
        isSending={composer.isSending}
      />
    </>
  );
  return (
    <Screen
      layout="fixed"
      title={t('aiChat.title')}
      headerAction={hasMessages && <ClearAiChatButton />}
      footer={footer}
    >
      <AiChatNotice />
      <AiChatMessages chatQuery={chatQuery} composer={composer} />
    </Screen>
  );
}
