import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('community.title')} />
      <ListCard>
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
      </ListCard>
    </>
  );
}
