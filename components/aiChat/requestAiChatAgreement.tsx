import { Footnote } from '@/components/ui/Footnote';
import { requestConfirmation } from '@/components/ui/sheets';
import { MAX_AI_CHAT_MESSAGE_COUNT } from '@/domain/aiChat';
import { i18n } from '@/lib/i18n/i18n';

/** Explains where chat text goes. Resolves with true when the user agrees. */
export function requestAiChatAgreement(): Promise<boolean> {
  const { t } = i18n;
  return requestConfirmation({
    title: t('aiChat.agreement.title'),
    message: t('aiChat.agreement.message'),
    confirmLabel: t('aiChat.agreement.confirm'),
    cancelLabel: t('common.notNow'),
    details: (
      <>
        <Footnote icon="eye-off-outline" text={t('aiChat.agreement.noHealthData')} />
        <Footnote
          icon="lock-closed-outline"
          text={t('aiChat.agreement.retention', { messageCount: MAX_AI_CHAT_MESSAGE_COUNT })}
        />
        <Footnote icon="medkit-outline" text={t('aiChat.agreement.noAdvice')} />
        <Footnote icon="settings-outline" text={t('aiChat.agreement.withdrawal')} />
      </>
    ),
  });
}
