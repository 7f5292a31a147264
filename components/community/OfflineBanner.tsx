import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/lib/api/useIsOnline';

/** For a screen that keeps showing its loaded posts without a connection. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return !isOnline && <Banner icon="cloud-offline-outline" message={t('community.offline')} />;
}
