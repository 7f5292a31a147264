import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '@/components/navigation/closeScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { CardSkeleton } from '@/components/ui/Skeleton';
import type { CollectionName } from '@/domain/sync';
import { findLatestRecord } from '@/lib/sync/recordQueries';
import type { RecordTypes } from '@/lib/sync/syncQueue';
import { useRecordStore } from '@/lib/sync/useRecords';

interface RecordLoaderProps<Name extends CollectionName> {
  collection: Name;
  id: string;
  /** The header title until the record has loaded. */
  title: string;
  children: (record: RecordTypes[Name]) => ReactNode;
}

/** Loads a record once for an edit screen, so that a sync or a deletion cannot replace the form while it is open. */
export function RecordLoader<Name extends CollectionName>({
  collection,
  id,
  title,
  children,
}: RecordLoaderProps<Name>): ReactNode {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  const recordQuery = useQuery({
    queryKey: ['recordSnapshot', collection, id],
    queryFn: () => findLatestRecord(recordStore, collection, { id }),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  if (recordQuery.data) return children(recordQuery.data);
  return (
    <Screen title={title}>
      <QueryContent query={recordQuery} skeleton={<CardSkeleton />}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('sync.missingTitle')}
            message={t('sync.missingMessage')}
          >
            <Button label={t('common.gotIt')} variant="tonal" onPress={closeScreen} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
