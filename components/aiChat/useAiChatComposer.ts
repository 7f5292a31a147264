import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { HelpType } from '@/components/crisisHelp/HelpActions';
import { getResponseType } from '@/domain/screening/categories';
import { screenMessage } from '@/domain/screening/screenMessage';
import { useSendAiChatMessage, useSetAiChatAgreement } from '@/lib/aiChat/useAiChat';
import { hasErrorCode } from '@/lib/api/errors';
import type { AiChatMessage, AiChatResult } from '@/lib/api/generated';
import { requestAiChatAgreement } from './requestAiChatAgreement';

export interface AiChatComposer {
  draft: string;
  setDraft: (text: string) => void;
  sendMessage: (text: string) => void;
  isSending: boolean;
  sendError: Error | null;
  /** The message whose request is in flight. */
  pendingMessage: AiChatMessage | null;
  /** The result of screening on the phone. It stays until the server accepts a message. */
  localHelpType: HelpType | null;
}

export function useAiChatComposer(): AiChatComposer {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  // A retry reuses the ID, so that the server stores no duplicate after a lost response.
  const [messageId, setMessageId] = useState(() => randomUUID());
  const [localHelpType, setLocalHelpType] = useState<HelpType | null>(null);
  const sendMutation = useSendAiChatMessage();
  const agreementMutation = useSetAiChatAgreement();

  function announceHelpCard(helpType: HelpType): void {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t(`crisisHelp.${helpType}.message`));
  }

  function handleResult({ responseType, messages }: AiChatResult): void {
    setMessageId(randomUUID());
    setLocalHelpType(null);
    if (responseType === 'reply') AccessibilityInfo.announceForAccessibility(messages.at(-1)?.text ?? '');
    else announceHelpCard(responseType);
  }

  async function handleFailure(error: Error, text: string): Promise<void> {
    setDraft((newerText) => (newerText === '' ? text : `${text}\n${newerText}`));
    if (hasErrorCode(error, 'ai_agreement_required') && (await requestAiChatAgreement())) {
      agreementMutation.mutate(true, { onSuccess: () => sendMessage(text) });
    }
  }

  function sendMessage(text: string): void {
    // Screening precedes the request, so that help never waits for a timeout.
    const responseType = getResponseType(screenMessage(text));
    if (responseType !== 'reply') {
      setLocalHelpType(responseType);
      announceHelpCard(responseType);
    }
    setDraft((currentDraft) => currentDraft.replace(text, '').trim());
    sendMutation.mutate(
      { id: messageId, text },
      { onSuccess: handleResult, onError: (error) => void handleFailure(error, text) },
    );
  }

  const pendingMessage: AiChatMessage | null = sendMutation.isPending
    ? {
        ...sendMutation.variables,
        role: 'user',
        responseType: 'reply',
        at: new Date(sendMutation.submittedAt).toISOString(),
      }
    : null;
  return {
    draft,
    setDraft,
    sendMessage,
    isSending: sendMutation.isPending || agreementMutation.isPending,
    sendError: sendMutation.error,
    pendingMessage,
    localHelpType,
  };
}
