import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/domain/entries';
import type { UnavailableReason } from '@/lib/voice/speechEngines';
import { ExampleCard } from './ExampleCard';
import { SpeechUnavailableBanner } from './SpeechUnavailableBanner';
import { VoiceLayout, type StepActions } from './VoiceLayout';

interface TypingStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (sentence: string) => void;
  /** Null when the user chose to type. */
  unavailableReason: UnavailableReason | null;
  /** The open follow-up question, if any. */
  question?: string;
  actions: StepActions;
}

export function TypingStep({
  text,
  onChangeText,
  onSubmit,
  unavailableReason,
  question,
  actions,
}: TypingStepProps): ReactNode {
  const { t } = useTranslation();
  const sentence = text.trim();
  // Unrecognized text becomes a note, so it has a note's limit. Truncating a paste instead could cut a number.
  const excessLength = sentence.length - MAX_NOTE_LENGTH;
  const isValid = sentence !== '' && excessLength <= 0;

  function submitSentence(): void {
    if (isValid) onSubmit(sentence);
  }

  return (
    <VoiceLayout
      actions={actions}
      inputMethod="speech"
      primaryButton={<Button label={t('common.continue')} isDisabled={!isValid} onPress={submitSentence} />}
    >
      {unavailableReason && <SpeechUnavailableBanner reason={unavailableReason} onAgree={actions.onSpeak} />}
      <TextField
        label={question ?? t('voice.prompt')}
        placeholder={t('voice.placeholder')}
        error={excessLength > 0 ? t('conversation.tooLong', { count: excessLength }) : undefined}
        autoFocus
        multiline
        lineCount={3}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitSentence}
      />
      <ExampleCard isAnswer={question !== undefined} />
    </VoiceLayout>
  );
}
