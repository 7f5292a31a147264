import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyLogbookState } from '@/components/logbook/EmptyLogbookState';
import { EntryTypeFilter } from '@/components/logbook/EntryTypeFilter';
import { LogbookList } from '@/components/logbook/LogbookList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import type { EntryType } from '@/domain/entries';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { useLogbookEntries } from '@/lib/logbook/useLogbookEntries';
import { useUser } from '@/lib/session/useSession';
import { useRecordStore, useSyncState } from '@/lib/sync/useRecords';

export default function LogbookRoute(): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<EntryType>();
  const recordStore = useRecordStore();
  const syncQueue = useSyncState((state) => state.queue);
  const entriesQuery = useLogbookEntries(type, useUser().timezone);

  return (
    <TabScreen
      layout="fixed"
      title={t('logbook.title')}
      headerAction={
        <Button
          label={t('common.add')}
          icon="add"
          size="header"
          onPress={() => router.push({ pathname: '/entries/new', params: { type } })}
        />
      }
      header={
        <>
          <EntryTypeFilter value={type} onChange={setType} />
          <SyncBanner />
        </>
      }
    >
      <QueryContent query={entriesQuery} isFullScreen>
        {(entries) => (
          <LogbookList
            key={type}
            entries={entries}
            syncQueue={syncQueue}
            emptyState={<EmptyLogbookState type={type} />}
            onPressEntry={(entry) => router.push(`/entries/${entry.id}`)}
            onEndReached={() => void fetchNextPage(entriesQuery)}
            onRefresh={recordStore.sync}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
