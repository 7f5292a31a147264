import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeAndNoteFields } from '@/components/entries/TimeAndNoteFields';
import { useFormExit } from '@/components/navigation/useFormExit';
import { RejectionBanner } from '@/components/sync/RejectionBanner';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { FieldError } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import type { MoodScore } from '@/domain/moods';
import type { MoodLog } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { validateMoodForm, type MoodFormErrors, type MoodFormValues } from '@/lib/moods/moodForm';
import { getSyncStatus, useDeleteRecord, useSyncState } from '@/lib/sync/useRecords';
import { MoodScale } from './MoodScale';
import { MoodTagField } from './MoodTagField';
import { useSaveMoodLog } from './useSaveMoodLog';

interface MoodFormProps {
  /** The check-in to edit. Without it the form creates one. */
  moodLog?: MoodLog;
  initialScore?: MoodScore;
}

export function MoodForm({ moodLog, initialScore }: MoodFormProps): ReactNode {
  const { t } = useTranslation();
  const [initialValues] = useState<MoodFormValues>({
    score: moodLog?.score ?? initialScore ?? null,
    tags: moodLog?.tags ?? [],
    note: moodLog?.note ?? '',
    occurredAt: moodLog?.occurredAt ?? null,
  });
  const [values, setValues] = useState(initialValues);
  const queue = useSyncState((state) => state.queue);
  const saveMoodLog = useSaveMoodLog(moodLog);
  const deleteMoodLog = useDeleteRecord('moodLogs', t('moods.deleted'));
  const { fields, errors } = validateMoodForm(values, useNow(), t);
  useFormExit({
    hasChanges: values !== initialValues,
    isFinished: saveMoodLog.isSuccess || deleteMoodLog.isSuccess,
  });

  const changeValues = (changes: Partial<MoodFormValues>): void => setValues({ ...values, ...changes });

  function renderFields(visibleErrors: MoodFormErrors): ReactNode {
    return (
      <>
        {moodLog && <RejectionBanner recordId={moodLog.id} />}
        <Card
          title={t(moodLog ? 'moods.pastQuestion' : 'moods.question')}
          accessory={moodLog && <SyncStatusBadge status={getSyncStatus(queue, moodLog.id)} />}
        >
          <MoodScale optionRole="radio" value={values.score} onSelect={(score) => changeValues({ score })} />
          {visibleErrors.score !== undefined && <FieldError message={visibleErrors.score} />}
        </Card>
        <MoodTagField
          value={values.tags}
          storedTags={initialValues.tags}
          error={visibleErrors.tags}
          onChange={(tags) => changeValues({ tags })}
        />
        <TimeAndNoteFields values={values} errors={visibleErrors} onChange={changeValues} />
        <Footnote icon="lock-closed-outline" text={t('moods.privacy')} />
      </>
    );
  }

  return (
    <FormScreen
      title={t(moodLog ? 'moods.editTitle' : 'moods.newTitle')}
      headerAction={
        moodLog && (
          <IconButton
            icon="trash-outline"
            color="lowText"
            label={t('moods.delete')}
            onPress={() => deleteMoodLog.mutate(moodLog)}
          />
        )
      }
      submitLabel={t('common.save')}
      input={fields}
      mutation={saveMoodLog}
    >
      {(showsErrors) => renderFields(showsErrors ? errors : {})}
    </FormScreen>
  );
}
