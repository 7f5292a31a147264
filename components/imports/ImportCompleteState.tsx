import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DAY_MS } from '@/domain/calendar';
import { REPORT_DAY_COUNTS } from '@/domain/report/period';
import type { ImportResult } from '@/lib/api/generated';
import { showErrorToast } from '@/lib/feedback/toasts';
import { getCountOptions } from '@/lib/format/countOptions';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { sumEntryCounts } from '@/lib/imports/importText';
import { useRecordStore, useSyncState } from '@/lib/sync/useRecords';

/** Older entries can be outside the report's selected period, so the screen offers the logbook for them. */
const MAX_REPORTED_AGE_MS = Math.min(...REPORT_DAY_COUNTS) * DAY_MS;

export function ImportCompleteState({
  result,
  onClose,
}: {
  result: ImportResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const recordStore = useRecordStore();
  const hasSyncError = useSyncState((state) => state.syncError !== null);
  const isRecent =
    result.lastOccurredAt !== null && nowMs - Date.parse(result.lastOccurredAt) < MAX_REPORTED_AGE_MS;
  const tabName = isRecent ? 'report' : 'logbook';
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={t('imports.complete.title', getCountOptions(sumEntryCounts(result.entryCounts), formatter))}
      message={t(result.id === null ? 'imports.nothingNew' : 'imports.complete.message')}
    >
      {hasSyncError && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('imports.complete.syncFailed')}
          action={{ label: t('common.retry'), onPress: () => void recordStore.sync().catch(showErrorToast) }}
        />
      )}
      <Button
        label={t(`imports.complete.${tabName}`)}
        onPress={() => router.dismissTo(`/patient/${tabName}`)}
      />
      <Button label={t('common.done')} variant="tonal" onPress={onClose} />
    </EmptyState>
  );
}
