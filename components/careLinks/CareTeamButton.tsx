import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** Returns from a stack screen to the team list. */
export function CareTeamButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('careLinks.member.openTeam')}
      icon="people-outline"
      variant="tonal"
      onPress={() => router.dismissTo('/patient/care?section=team')}
    />
  );
}
