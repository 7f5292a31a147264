import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import type { MoodLog } from '@/lib/api/generated';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useTodayMoodLog } from '@/lib/moods/useMoodLogs';
import { useSyncStatus } from '@/lib/sync/useRecords';
import { MoodScale } from './MoodScale';

function CheckInStatus({ moodLog }: { moodLog: MoodLog }): ReactNode {
  const { t } = useTranslation();
  const time = usePatientFormatter().formatTime(moodLog.occurredAt);
  const syncStatus = useSyncStatus(moodLog.id);
  if (syncStatus !== 'synced') return <SyncStatusBadge status={syncStatus} />;
  return (
    <ThemedText
      variant="caption"
      aria-label={t('moods.lastCheckIn', { mood: t(`moods.scores.${moodLog.score}`), time })}
    >
      {time}
    </ThemedText>
  );
}

/** Highlights today's latest check-in. Pressing any face starts a new one. */
export function MoodCheckInCard(): ReactNode {
  const { t } = useTranslation();
  const { data: moodLog } = useTodayMoodLog();
  return (
    <Card title={t('moods.question')} accessory={moodLog && <CheckInStatus moodLog={moodLog} />}>
      <MoodScale
        optionRole="button"
        value={moodLog?.score ?? null}
        onSelect={(score) => router.push({ pathname: '/moods/new', params: { score } })}
      />
    </Card>
  );
}
