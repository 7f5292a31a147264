import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCardRow } from '@/components/ui/ListCardRow';
import { useRefreshControl, type RefreshHandler } from '@/components/ui/useRefreshControl';
import type { LocalDate } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { buildLogbookRows, type LogbookRow } from '@/lib/logbook/logbookRows';
import type { SyncQueue } from '@/lib/sync/syncQueue';
import { getSyncStatus } from '@/lib/sync/useRecords';
import { DayHeader } from './DayHeader';
import { EntryListItem } from './EntryListItem';
import { SensorSummaryItem } from './SensorSummaryItem';

interface LogbookListProps {
  /** Whole days, newest first. */
  entries: Entry[];
  emptyState: ReactElement;
  footer?: ReactElement;
  syncQueue?: SyncQueue;
  /** Without it the list is read-only. */
  onPressEntry?: (entry: Entry) => void;
  onEndReached?: () => void;
  onRefresh?: RefreshHandler;
}

export function LogbookList({
  entries,
  emptyState,
  footer,
  syncQueue = {},
  onPressEntry,
  onEndReached,
  onRefresh,
}: LogbookListProps): ReactNode {
  const { timeZone } = usePatientFormatter();
  const nowMs = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const [expandedDates, setExpandedDates] = useState<LocalDate[]>([]);
  const rows = useMemo(
    () => buildLogbookRows(entries, timeZone, expandedDates),
    [entries, timeZone, expandedDates],
  );

  function toggleDate(date: LocalDate): void {
    setExpandedDates((dates) =>
      dates.includes(date) ? dates.filter((otherDate) => otherDate !== date) : [...dates, date],
    );
  }

  function renderRow({ item: row }: { item: LogbookRow }): ReactElement {
    if (row.kind === 'dayHeader') return <DayHeader row={row} nowMs={nowMs} />;
    return (
      <ListCardRow isFirst={row.isFirst} isLast={row.isLast}>
        {row.kind === 'entry' ? (
          <EntryListItem
            entry={row.entry}
            syncStatus={getSyncStatus(syncQueue, row.entry.id)}
            onPress={onPressEntry}
          />
        ) : (
          <SensorSummaryItem row={row} onToggle={() => toggleDate(row.date)} />
        )}
      </ListCardRow>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      // A new entry is inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layoutStyles.listContent}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
