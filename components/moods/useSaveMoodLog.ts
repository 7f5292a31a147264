import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { showHelpSheet } from '@/components/crisisHelp/showHelpSheet';
import { showExerciseOffer } from '@/components/exercises/showExerciseOffer';
import { screenMessage } from '@/domain/screening/screenMessage';
import type { MoodLog } from '@/lib/api/generated';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { suggestExercise } from '@/lib/exercises/suggestExercise';
import { showSuccessToast } from '@/lib/feedback/toasts';
import type { MoodFields } from '@/lib/moods/moodForm';
import { useRecordStore } from '@/lib/sync/useRecords';

/** Saves a new check-in, or new fields for `editedMoodLog`, then shows crisis help, an exercise or a toast. */
export function useSaveMoodLog(editedMoodLog?: MoodLog): UseMutationResult<void, Error, MoodFields> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  return useExclusiveMutation({
    async mutationFn(fields) {
      const now = new Date().toISOString();
      const identity = editedMoodLog ?? { id: randomUUID(), updatedAt: now };
      await recordStore.saveRecords('moodLogs', [
        { ...identity, ...fields, occurredAt: fields.occurredAt ?? now },
      ]);
    },
    onSuccess(_result, { score, tags, note }) {
      const hasNewNote = note !== null && note !== editedMoodLog?.note;
      const exercise = editedMoodLog ? null : suggestExercise(score, tags);
      // A toast would cover the buttons of either sheet.
      if (hasNewNote && screenMessage(note) === 'crisis') showHelpSheet('crisis');
      else if (exercise) showExerciseOffer(exercise);
      else showSuccessToast(t('moods.saved'));
    },
    meta: { showsErrorInline: true },
  });
}
