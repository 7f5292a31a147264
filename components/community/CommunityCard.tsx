import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/components/ui/FeatureCard';

export function CommunityCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard
      icon="people"
      color="carbs"
      title={t('community.title')}
      description={t('community.description')}
      onPress={() => router.push('/community')}
    />
  );
}
