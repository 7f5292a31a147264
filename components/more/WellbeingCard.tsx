import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '@/components/ui/FeatureCard';

export function WellbeingCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard
      icon="leaf"
      title={t('wellbeing.title')}
      description={t('wellbeing.description')}
      onPress={() => router.push('/wellbeing')}
    />
  );
}
