import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LogbookList } from '@/components/logbook/LogbookList';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { useDayEntries } from '@/lib/report/useDayEntries';
import { useUser } from '@/lib/session/useSession';
import { useSyncState } from '@/lib/sync/useRecords';
import { SPACING } from '@/lib/theme/tokens';

/** The logbook of the days behind a finding. `dates` is comma-separated. */
export default function FindingDaysRoute(): ReactNode {
  const { t } = useTranslation();
  const { title, evidence, dates } = useLocalSearchParams<{
    title?: string;
    evidence?: string;
    dates?: string;
  }>();
  const syncQueue = useSyncState((state) => state.queue);
  const entriesQuery = useDayEntries(dates?.split(',') ?? [], useUser().timezone);
  const emptyState = (
    <EmptyState
      icon="book-outline"
      title={t('report.findings.daysEmptyTitle')}
      message={t('report.findings.daysEmptyMessage')}
    />
  );

  return (
    <Screen layout="fixed" title={title ?? t('logbook.title')}>
      {evidence !== undefined && (
        <View style={[layoutStyles.pageMargins, styles.evidence]}>
          <Banner tone="primary" icon="calendar-outline" message={evidence} />
        </View>
      )}
      <QueryContent query={entriesQuery} isFullScreen>
        {(entries) => (
          <LogbookList
            entries={entries}
            syncQueue={syncQueue}
            emptyState={emptyState}
            onPressEntry={(entry) => router.push(`/entries/${entry.id}`)}
            onEndReached={() => void fetchNextPage(entriesQuery)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  evidence: { paddingBottom: SPACING.sm },
});
