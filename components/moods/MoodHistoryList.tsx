import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCardRow } from '@/components/ui/ListCardRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { MoodLog } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { useRecordStore, useSyncState } from '@/lib/sync/useRecords';
import { SPACING } from '@/lib/theme/tokens';
import { MoodListItem } from './MoodListItem';
import { MoodTrends } from './MoodTrends';

interface MoodHistoryListProps {
  /** Newest first. */
  moodLogs: MoodLog[];
  onEndReached: () => void;
}

function EmptyHistoryState(): ReactNode {
  const { t } = useTranslation();
  const hasCompletedSync = useSyncState((state) => state.hasCompletedSync);
  const state = hasCompletedSync ? 'empty' : 'firstSync';
  return (
    <EmptyState
      icon={hasCompletedSync ? 'happy-outline' : 'cloud-download-outline'}
      title={t(`moods.${state}.title`)}
      message={t(`moods.${state}.message`)}
    >
      <Button label={t('moods.checkIn')} icon="add" onPress={() => router.push('/moods/new')} />
    </EmptyState>
  );
}

export function MoodHistoryList({ moodLogs, onEndReached }: MoodHistoryListProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const refreshControl = useRefreshControl(useRecordStore().sync);
  const header = (
    <View style={[layoutStyles.column, styles.header]}>
      <SyncBanner />
      {moodLogs.length > 0 && (
        <>
          <MoodTrends />
          <SectionHeader title={t('moods.allCheckIns')} />
        </>
      )}
    </View>
  );
  return (
    <FlashList
      data={moodLogs}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardRow isFirst={index === 0} isLast={index === moodLogs.length - 1}>
          <MoodListItem moodLog={item} nowMs={nowMs} />
        </ListCardRow>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyHistoryState />}
      contentContainerStyle={layoutStyles.listContent}
      // The header's height changes with the period, which must not scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap },
});
