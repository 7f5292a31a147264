import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { useAiChat, useSetAiChatAgreement } from '@/lib/aiChat/useAiChat';
import { requestAiChatAgreement } from './requestAiChatAgreement';

/** The Settings row that gives or withdraws the agreement to send chat text to the model. */
export function AiChatAgreementItem(): ReactNode {
  const { t } = useTranslation();
  const { data: chat, isError, isPaused, refetch } = useAiChat();
  const setAgreement = useSetAiChatAgreement();
  const itemProps = { icon: 'chatbubble-ellipses', title: t('aiChat.setting.title') } as const;

  async function changeAgreement(hasAgreed: boolean): Promise<void> {
    if (!hasAgreed || (await requestAiChatAgreement())) setAgreement.mutate(hasAgreed);
  }

  // A switch would have to show a state that is not known yet.
  if (!chat && isError) {
    return (
      <ListItem {...itemProps} subtitle={t('aiChat.setting.loadFailed')} onPress={() => void refetch()} />
    );
  }
  if (!chat) return <ListItem {...itemProps} subtitle={t(isPaused ? 'common.offline' : 'common.loading')} />;
  return (
    <ToggleItem
      {...itemProps}
      subtitle={t('aiChat.setting.subtitle')}
      isOn={chat.hasAgreed}
      isDisabled={setAgreement.isPending}
      onChange={(hasAgreed) => void changeAgreement(hasAgreed)}
    />
  );
}
