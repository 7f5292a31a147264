import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { ListItem } from '@/components/ui/ListItem';
import type { MoodLog } from '@/lib/api/generated';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { formatMoodTag } from '@/lib/moods/moodTags';
import { useSyncStatus } from '@/lib/sync/useRecords';
import { MoodFace } from './MoodFace';

export function MoodListItem({ moodLog, nowMs }: { moodLog: MoodLog; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = usePatientFormatter();
  const { id, score, tags, note, occurredAt } = moodLog;
  const syncStatus = useSyncStatus(id);
  const tagList = tags.map((tag) => formatMoodTag(tag, t)).join(' · ');
  return (
    <ListItem
      leading={<MoodFace score={score} size={44} />}
      title={t(`moods.scores.${score}`)}
      subtitle={[formatDateTime(occurredAt, nowMs), tagList, note && `“${note}”`].filter(Boolean).join('\n')}
      subtitleLineCount={5}
      badge={syncStatus !== 'synced' && <SyncStatusBadge status={syncStatus} />}
      trailing={null}
      onPress={() => router.push(`/moods/${id}`)}
    />
  );
}
