import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSaveEntries } from '@/components/entries/useSaveEntries';
import { requestConfirmation } from '@/components/ui/sheets';
import { DAY_MS } from '@/domain/calendar';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import type { EntryFields } from '@/lib/entries/entryForm';
import { formatEntryAmount } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { listRecords } from '@/lib/sync/recordQueries';
import { useRecordStore } from '@/lib/sync/useRecords';
import { DOSE_HISTORY_DAY_COUNT, findExceededDose } from '@/lib/voice/unusualDoses';

export type ConfirmEntriesMutation = UseMutationResult<'saved' | 'cancelled', Error, EntryFields[]>;

/** Saves the entries after the user has confirmed each unusually high dose among them. */
export function useConfirmEntries(): ConfirmEntriesMutation {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const recordStore = useRecordStore();
  const saveEntries = useSaveEntries('voice');

  async function confirmDose(dose: EntryFields): Promise<boolean> {
    const startMs = Date.now() - DOSE_HISTORY_DAY_COUNT * DAY_MS;
    const recentDoses = await listRecords(recordStore, 'entries', { type: 'insulin', startMs });
    const exceededUnits = findExceededDose(dose, recentDoses);
    if (exceededUnits === null) return true;
    const amount = formatEntryAmount(dose, formatter, t);
    const recentAmount = formatEntryAmount({ ...dose, value: exceededUnits }, formatter, t);
    return requestConfirmation({
      title: t('voice.highDose.title', { amount }),
      message: t('voice.highDose.message', { recentAmount }),
      confirmLabel: t('voice.highDose.confirm', { amount }),
      cancelLabel: t('voice.highDose.cancel'),
    });
  }

  return useExclusiveMutation({
    async mutationFn(fieldSets) {
      for (const dose of fieldSets.filter(({ type }) => type === 'insulin')) {
        if (!(await confirmDose(dose))) return 'cancelled';
      }
      await saveEntries.mutateAsync(fieldSets);
      return 'saved';
    },
    meta: { showsErrorInline: true },
  });
}
