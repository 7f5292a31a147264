import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';

export function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('community.title')}>
      <ListItem
        icon="at"
        color="carbs"
        title={t('community.membership.title')}
        onPress={() => router.push('/community/alias')}
      />
      <ListItem
        icon="ban"
        color="activity"
        title={t('community.blocks.title')}
        onPress={() => router.push('/settings/blocked-users')}
      />
    </ListSection>
  );
}
