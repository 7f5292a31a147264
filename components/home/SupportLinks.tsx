import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';

export function SupportLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListItem
        icon="leaf"
        title={t('wellbeing.title')}
        subtitle={t('wellbeing.homeLinks.wellbeingSubtitle')}
        onPress={() => router.push('/wellbeing')}
      />
      <ListItem
        icon="people"
        color="carbs"
        title={t('wellbeing.homeLinks.community')}
        subtitle={t('wellbeing.homeLinks.communitySubtitle')}
        onPress={() => router.push('/community')}
      />
    </ListCard>
  );
}
