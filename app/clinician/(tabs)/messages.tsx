import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadList } from '@/components/messages/ThreadList';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { TabScreen } from '@/components/ui/TabScreen';

export default function ClinicianMessagesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen layout="fixed" title={t('messages.title')} header={<ConnectionBanner />}>
      <ThreadList userRole="clinician" />
    </TabScreen>
  );
}
