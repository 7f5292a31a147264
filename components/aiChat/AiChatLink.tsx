import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { useTheme } from '@/lib/theme/useTheme';

export function AiChatLink(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={{ paddingVertical: 0, backgroundColor: colors.primaryContainer }}>
      <ListItem
        icon="chatbubble-ellipses"
        color="onPrimaryContainer"
        title={t('aiChat.title')}
        subtitle={t('aiChat.notice')}
        onPress={() => router.push('/wellbeing/chat')}
      />
    </Card>
  );
}
