import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { validateEntryForm, type EntryFormValues } from '@/lib/entries/entryForm';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import {
  changeDraftType,
  isUnanswered,
  type Conversation,
  type EditableDraft,
} from '@/lib/voice/conversation';
import { useConfirmDelay } from '@/lib/voice/useConfirmDelay';
import { DraftCard } from './DraftCard';
import { DraftEditor } from './DraftEditor';
import { QuestionCard } from './QuestionCard';
import { TranscriptBubble } from './TranscriptBubble';
import type { ConfirmEntriesMutation } from './useConfirmEntries';
import { VoiceLayout, type StepActions } from './VoiceLayout';

interface ReviewStepProps {
  conversation: Conversation;
  onChangeDrafts: (drafts: EditableDraft[]) => void;
  confirmEntries: ConfirmEntriesMutation;
  actions: StepActions;
}

export function ReviewStep({
  conversation,
  onChangeDrafts,
  confirmEntries,
  actions: { onSpeak, onType },
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nowMs = useNow();
  const isConfirmDelayed = useConfirmDelay();
  const [editedDraftId, setEditedDraftId] = useState<string | null>(null);
  const { sentences, drafts, isLastSentenceUnrecognized } = conversation;
  const answeredDrafts = drafts.filter((draft) => !isUnanswered(draft));
  const fieldSets = answeredDrafts.flatMap(
    ({ values }) => validateEntryForm(values, nowMs, formatter, t).fields ?? [],
  );
  const hasInvalidDraft = fieldSets.length < answeredDrafts.length;
  // While the editor is open, Confirm stays enabled so that pressing it reveals the error.
  const isBlocked = hasInvalidDraft && editedDraftId === null;

  function confirmDrafts(): void {
    setEditedDraftId(null);
    if (!hasInvalidDraft) confirmEntries.mutate(fieldSets);
  }

  function replaceDraft(replacement: EditableDraft): void {
    onChangeDrafts(drafts.map((draft) => (draft.id === replacement.id ? replacement : draft)));
  }

  function renderDraft(draft: EditableDraft): ReactNode {
    const fieldProps = {
      draft,
      errors: validateEntryForm(draft.values, nowMs, formatter, t).errors,
      onChange: (changes: Partial<EntryFormValues>) =>
        replaceDraft({ ...draft, values: { ...draft.values, ...changes } }),
    };
    if (draft.id === editedDraftId) {
      return (
        <DraftEditor
          key={draft.id}
          {...fieldProps}
          onChangeType={(type) => replaceDraft(changeDraftType(draft, type, formatter))}
          onClose={() => setEditedDraftId(null)}
        />
      );
    }
    const CardComponent = isUnanswered(draft) ? QuestionCard : DraftCard;
    return (
      <CardComponent
        key={draft.id}
        {...fieldProps}
        onEdit={() => setEditedDraftId(draft.id)}
        onRemove={() => onChangeDrafts(drafts.filter(({ id }) => id !== draft.id))}
      />
    );
  }

  return (
    <VoiceLayout
      actions={{ onSpeak, onType }}
      inputMethod="speech"
      notice={
        isBlocked ? (
          <Footnote icon="alert-circle-outline" text={t('voice.fixInvalid')} />
        ) : (
          <ErrorBanner error={confirmEntries.error} />
        )
      }
      primaryButton={
        <Button
          icon="checkmark"
          label={
            answeredDrafts.length > 0
              ? t('voice.confirm', { count: answeredDrafts.length })
              : t('voice.confirmEmpty')
          }
          isDisabled={isConfirmDelayed || isBlocked || answeredDrafts.length === 0}
          isLoading={confirmEntries.isPending || confirmEntries.data === 'saved'}
          onPress={confirmDrafts}
        />
      }
    >
      {sentences.map((sentence, index) => (
        <TranscriptBubble key={index} sentence={sentence} />
      ))}
      {isLastSentenceUnrecognized && (
        <Banner tone="warning" icon="help-circle" message={t('voice.unrecognized')} />
      )}
      {drafts.length > 0 ? (
        <SectionHeader title={t('voice.reviewTitle')} />
      ) : (
        <EmptyState icon="mic" title={t('voice.emptyTitle')} message={t('voice.emptyMessage')} />
      )}
      {drafts.map(renderDraft)}
      {drafts.some(isUnanswered) && (
        <Footnote icon="information-circle-outline" text={t('voice.unanswered')} />
      )}
      <Button variant="plain" size="small" icon="keyboard" label={t('voice.typeMore')} onPress={onType} />
    </VoiceLayout>
  );
}
