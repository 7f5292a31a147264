import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';

interface MessageButtonProps extends Partial<Omit<ButtonProps, 'icon' | 'onPress'>> {
  /** Null for a deleted account, for which nothing is rendered. */
  recipientId: string | null;
}

export function MessageButton({ recipientId, ...buttonProps }: MessageButtonProps): ReactNode {
  const { t } = useTranslation();
  if (recipientId === null) return null;
  return (
    <Button
      label={t('messages.write')}
      variant="tonal"
      {...buttonProps}
      icon="chatbubble-outline"
      onPress={() => router.push(`/messages/with/${recipientId}`)}
    />
  );
}
