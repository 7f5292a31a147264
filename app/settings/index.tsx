import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingSection } from '@/components/careLinks/SharingSection';
import { NotificationSection } from '@/components/notifications/NotificationSection';
import { SignOutButton } from '@/components/session/SignOutButton';
import { DiabetesSection } from '@/components/settings/DiabetesSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/lib/session/useSession';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  return (
    <Screen title={t('settings.title')}>
      <ProfileSection />
      {isPatient && <DiabetesSection />}
      <NotificationSection />
      <DisplaySection />
      {isPatient && <SharingSection />}
      <SignOutButton />
    </Screen>
  );
}
