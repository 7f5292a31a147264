import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';

export function SharingSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('careLinks.sharingSection')}>
      <ListItem
        icon="shield-checkmark"
        title={t('careLinks.consentLog.title')}
        subtitle={t('careLinks.consentLog.description')}
        onPress={() => router.push('/settings/consent-log')}
      />
      <ListItem
        icon="eye"
        color="insulin"
        title={t('careLinks.accessLog.title')}
        subtitle={t('careLinks.accessLog.description')}
        onPress={() => router.push('/settings/access-log')}
      />
    </ListSection>
  );
}
