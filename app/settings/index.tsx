import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingSection } from '@/components/careLinks/SharingSection';
import { CommunitySection } from '@/components/community/CommunitySection';
import { ExportSection } from '@/components/exports/ExportSection';
import { NotificationSection } from '@/components/notifications/NotificationSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DiabetesSection } from '@/components/settings/DiabetesSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { VoiceAndAiSection } from '@/components/settings/VoiceAndAiSection';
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
      <SecuritySection />
      {isPatient && <SharingSection />}
      {isPatient && <VoiceAndAiSection />}
      <CommunitySection />
      <ExportSection title={t('account.dataSection')} />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
