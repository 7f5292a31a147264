import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookVisitButton } from '@/components/appointments/BookVisitButton';
import { VisitsSection } from '@/components/appointments/VisitsSection';
import { TeamSection } from '@/components/careLinks/TeamSection';
import { ThreadList } from '@/components/messages/ThreadList';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useUnreadMessageCount } from '@/lib/messages/useThreads';

const SECTIONS = ['team', 'messages', 'visits'] as const;

export default function CareRoute(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'team';

  return (
    <TabScreen
      layout="fixed"
      title={t('careLinks.title')}
      headerAction={
        section === 'visits' ? (
          <BookVisitButton label={t('appointments.book')} size="header" />
        ) : (
          <Button
            label={t('careLinks.invite')}
            icon="person-add"
            size="header"
            onPress={() => router.push('/care-team/invite')}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            label={t('careLinks.title')}
            options={SECTIONS}
            getOptionLabel={(option) => t(`careLinks.sections.${option}`)}
            getOptionBadgeCount={(option) => (option === 'messages' ? unreadCount : 0)}
            value={section}
            onChange={(option) => router.setParams({ section: option })}
          />
          <ConnectionBanner />
        </>
      }
    >
      {section === 'team' && <TeamSection />}
      {section === 'messages' && <ThreadList userRole="patient" />}
      {section === 'visits' && <VisitsSection />}
    </TabScreen>
  );
}
