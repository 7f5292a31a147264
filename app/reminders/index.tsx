import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RestrictionBanners } from '@/components/notifications/RestrictionBanners';
import { OneOffReminderList } from '@/components/reminders/OneOffReminderList';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { ReminderSuggestions } from '@/components/reminders/ReminderSuggestions';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useNow } from '@/lib/format/useNow';
import { useReminders } from '@/lib/reminders/useReminders';
import { useOneOffReminders } from '@/lib/reminders/useUpcomingReminders';
import { useRecordStore } from '@/lib/sync/useRecords';

export default function RemindersRoute(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const recordStore = useRecordStore();
  const remindersQuery = useReminders();
  const oneOffReminders = useOneOffReminders(nowMs);

  return (
    <Screen
      title={t('reminders.title')}
      onRefresh={recordStore.sync}
      footer={<Button label={t('reminders.add')} icon="add" onPress={() => router.push('/reminders/new')} />}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('reminders.offlineBanner')} />}
      <QueryContent query={remindersQuery}>
        {({ reminders, isComplete }) => (
          <>
            {reminders.length + oneOffReminders.length > 0 ? (
              <RestrictionBanners />
            ) : (
              <EmptyState
                icon={isComplete ? 'alarm' : 'cloud-download-outline'}
                title={t(isComplete ? 'reminders.emptyTitle' : 'reminders.firstSyncTitle')}
                message={t(isComplete ? 'reminders.emptyMessage' : 'reminders.firstSyncMessage')}
              />
            )}
            <OneOffReminderList oneOffReminders={oneOffReminders} />
            {reminders.map((reminder) => (
              <ReminderCard key={reminder.id} reminder={reminder} nowMs={nowMs} />
            ))}
            {isComplete && <ReminderSuggestions reminders={reminders} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
