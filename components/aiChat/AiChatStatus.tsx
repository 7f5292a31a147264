import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import type { AiChat } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/api/useIsOnline';
import type { AiChatComposer } from './useAiChatComposer';

function describeSendError(error: Error, t: TFunction): string {
  if (hasErrorCode(error, 'model_unavailable')) return t('aiChat.errors.noReply');
  if (hasErrorCode(error, 'ai_agreement_required')) return t('aiChat.errors.agreementRequired');
  return getErrorMessage(error, t);
}

/** Explains, above the composer, why a message was not or cannot be answered. */
export function AiChatStatus({ chat, composer }: { chat?: AiChat; composer: AiChatComposer }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, sendError, sendMessage } = composer;

  // Before the chat has loaded, the list already shows the offline state.
  if (!isOnline && (chat || sendError)) {
    return <Banner icon="cloud-offline-outline" message={t('aiChat.offline')} />;
  }
  // Without messages, the list already shows that the chat is unavailable.
  if (
    hasErrorCode(sendError, 'model_not_configured') ||
    (chat?.isAvailable === false && chat.messages.length > 0)
  ) {
    return <Banner tone="warning" icon="moon-outline" message={t('aiChat.unavailable.title')} />;
  }
  if (!sendError) return null;

  const text = draft.trim();
  return (
    <Banner
      tone={hasErrorCode(sendError, 'ai_agreement_required') ? 'neutral' : 'danger'}
      icon="alert-circle"
      message={describeSendError(sendError, t)}
      action={text === '' ? undefined : { label: t('common.retry'), onPress: () => sendMessage(text) }}
    />
  );
}
