import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocketStatus } from '@/lib/api/useSocket';
import { Banner } from './Banner';

/** Renders only while the socket is disconnected. */
export function ConnectionBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useSocketStatus() !== 'disconnected') return null;
  return <Banner icon="cloud-offline-outline" message={message ?? t('messages.disconnected')} />;
}
