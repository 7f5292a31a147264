import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { GlucoseAlert } from '@/components/glucose/GlucoseAlert';
import { getGlucoseAlertLevel } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { createEntry } from '@/lib/entries/createEntry';
import type { EntryFields } from '@/lib/entries/entryForm';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useRecordStore } from '@/lib/sync/useRecords';

/** Saves new entries with `source`, or new fields for `editedEntry`, then shows the confirmation and any alert. */
export function useSaveEntries(
  source: 'manual' | 'voice',
  editedEntry?: Entry,
): UseMutationResult<Entry[], Error, EntryFields[]> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  const { formatGlucoseWithUnit } = usePatientFormatter();

  function showAlertIfNeeded({ type, value }: Entry): void {
    const level = type === 'glucose' && value !== editedEntry?.value && getGlucoseAlertLevel(value);
    if (!level) return;
    const title = t(`entries.alert.${level}Title`, { reading: formatGlucoseWithUnit(value) });
    void showSheet((close) => (
      <GlucoseAlert
        level={level}
        title={title}
        message={t(`entries.alert.${level}Message`)}
        onClose={close}
      />
    ));
  }

  return useMutation({
    async mutationFn(fieldSets) {
      const entries = fieldSets.map((fields) => createEntry(fields, source, editedEntry));
      await recordStore.saveRecords('entries', entries);
      return entries;
    },
    onSuccess(entries) {
      showSuccessToast(t('entries.saved', { count: entries.length }));
      entries.forEach(showAlertIfNeeded);
    },
    meta: { showsErrorInline: true },
  });
}
