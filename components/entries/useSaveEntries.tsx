import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { GlucoseAlert } from '@/components/glucose/GlucoseAlert';
import { RecheckOffer } from '@/components/reminders/RecheckOffer';
import { getGlucoseAlertLevel } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { createEntry } from '@/lib/entries/createEntry';
import type { EntryFields } from '@/lib/entries/entryForm';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { findRecheckReason } from '@/lib/reminders/oneOffReminders';
import { useRecheckToastAction } from '@/lib/reminders/useRecheck';
import { useRecordStore } from '@/lib/sync/useRecords';

/**
 * Saves new entries with `source`, or new fields for `editedEntry`, then shows the confirmation, any recheck
 * offer and any alert.
 */
export function useSaveEntries(
  source: 'manual' | 'voice',
  editedEntry?: Entry,
): UseMutationResult<Entry[], Error, EntryFields[]> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  const { formatGlucoseWithUnit, targetRange } = usePatientFormatter();
  const createRecheckAction = useRecheckToastAction();

  function getAlertLevel({ type, value }: Entry): 'low' | 'high' | null {
    return type === 'glucose' && value !== editedEntry?.value ? getGlucoseAlertLevel(value) : null;
  }

  function showAlertIfNeeded(entry: Entry, offersRecheck: boolean): void {
    const level = getAlertLevel(entry);
    if (!level) return;
    const title = t(`entries.alert.${level}Title`, { reading: formatGlucoseWithUnit(entry.value) });
    void showSheet((close) => (
      <GlucoseAlert level={level} title={title} message={t(`entries.alert.${level}Message`)} onClose={close}>
        {offersRecheck && level === 'low' && <RecheckOffer />}
      </GlucoseAlert>
    ));
  }

  return useExclusiveMutation({
    async mutationFn(fieldSets) {
      const entries = fieldSets.map((fields) => createEntry(fields, source, editedEntry));
      await recordStore.saveRecords('entries', entries);
      return entries;
    },
    onSuccess(entries) {
      const recheckReason = editedEntry ? null : findRecheckReason(entries, targetRange, Date.now());
      // The alert covers the toast, so it carries the offer instead.
      const isOfferInAlert = recheckReason === 'low' && entries.map(getAlertLevel).includes('low');
      showSuccessToast(
        t('entries.saved', { count: entries.length }),
        recheckReason && !isOfferInAlert ? createRecheckAction(recheckReason) : undefined,
      );
      for (const entry of entries) showAlertIfNeeded(entry, isOfferInAlert);
    },
    meta: { showsErrorInline: true },
  });
}
