import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '@/components/brand/Logo';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDeviceServices();
  return (
    <ListSection title={t('account.aboutSection')}>
      <ListItem
        icon="document-text"
        title={t('privacyNotice.title')}
        subtitle={t('privacyNotice.description')}
        onPress={() => router.push('/settings/privacy')}
      />
      <ListItem
        leading={<Logo />}
        title={t('common.appName')}
        subtitle={appVersion && t('account.version', { version: appVersion })}
      />
    </ListSection>
  );
}
