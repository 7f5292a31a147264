import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/session/SignOutButton';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { useUser } from '@/lib/session/useSession';

export default function RoleChoiceRoute(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <Screen title={t('profile.welcome')} footer={<SignOutButton variant="plain" />}>
      <ThemedText role="heading" variant="heading">
        {t('profile.roleTitle')}
      </ThemedText>
      <ThemedText color="textSecondary">{t('profile.roleMessage', { email })}</ThemedText>
      <FeatureCard
        icon="water"
        title={t('profile.patientRole')}
        description={t('profile.patientRoleDescription')}
        onPress={() => router.push('/onboarding/patient')}
      />
      <FeatureCard
        icon="medkit"
        color="insulin"
        title={t('profile.clinicianRole')}
        description={t('profile.clinicianRoleDescription')}
        onPress={() => router.push('/onboarding/clinician')}
      />
      <Button
        label={t('privacyNotice.title')}
        icon="shield-checkmark-outline"
        variant="plain"
        size="small"
        onPress={() => router.push('/settings/privacy')}
      />
    </Screen>
  );
}
