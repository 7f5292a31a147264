import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodHistoryList } from '@/components/moods/MoodHistoryList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useRecentMoodLogs } from '@/lib/moods/useMoodLogs';

const PAGE_SIZE = 100;

export default function MoodHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const moodLogsQuery = useRecentMoodLogs(limit);

  function loadNextPage(): void {
    if (moodLogsQuery.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <Screen
      layout="fixed"
      title={t('moods.historyTitle')}
      headerAction={
        <IconButton icon="add" label={t('moods.add')} onPress={() => router.push('/moods/new')} />
      }
    >
      <QueryContent query={moodLogsQuery} isFullScreen>
        {(moodLogs) => <MoodHistoryList moodLogs={moodLogs} onEndReached={loadNextPage} />}
      </QueryContent>
    </Screen>
  );
}
