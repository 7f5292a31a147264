import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { confirmAction } from '@/components/ui/sheets';
import { useClearAiChat } from '@/lib/aiChat/useAiChat';

export function ClearAiChatButton(): ReactNode {
  const { t } = useTranslation();
  const clearChat = useClearAiChat();

  function confirmClearing(): void {
    confirmAction({
      title: t('aiChat.clear.title'),
      message: t('aiChat.clear.message'),
      confirmLabel: t('aiChat.clear.confirm'),
      isDestructive: true,
      onConfirm: () => clearChat.mutate(),
    });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('aiChat.clear.label')}
      isDisabled={clearChat.isPending}
      onPress={confirmClearing}
    />
  );
}
