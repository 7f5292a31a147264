import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '@/components/brand/Logo';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDeviceServices();
  return (
    <>
      <SectionHeader title={t('account.aboutSection')} />
      <ListCard>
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
      </ListCard>
    </>
  );
}
