import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/messages/ConnectionBanner';
import { ThreadList } from '@/components/messages/ThreadList';
import { TabScreen } from '@/components/ui/TabScreen';

export default function ClinicianMessagesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen layout="fixed" title={t('messages.title')} header={<ConnectionBanner />}>
      <ThreadList userRole="clinician" />
    </TabScreen>
  );
}
