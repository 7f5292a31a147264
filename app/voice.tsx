import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormExit } from '@/components/navigation/useFormExit';
import { RecordingStep } from '@/components/voice/RecordingStep';
import { RecoveryStep } from '@/components/voice/RecoveryStep';
import { ReviewStep } from '@/components/voice/ReviewStep';
import { TranscribingStep } from '@/components/voice/TranscribingStep';
import { TypingStep } from '@/components/voice/TypingStep';
import { useConfirmEntries } from '@/components/voice/useConfirmEntries';
import { useUploadAgreement } from '@/components/voice/useUploadAgreement';
import type { StepActions } from '@/components/voice/VoiceLayout';
import { useSpeechInput } from '@/lib/voice/useSpeechInput';
import { useVoiceConversation } from '@/lib/voice/useVoiceConversation';

export default function VoiceRoute(): ReactNode {
  const { conversation, question, unparsedText, submitSentence, setDrafts } = useVoiceConversation();
  const { state, start, cancel } = useSpeechInput(useUploadAgreement(), submitSentence);
  const [typedText, setTypedText] = useState('');
  const confirmEntries = useConfirmEntries();
  const hasDrafts = conversation.drafts.length > 0;
  useFormExit({
    hasChanges: unparsedText === null && (hasDrafts || typedText.trim() !== '' || 'submit' in state),
    isFinished: confirmEntries.data === 'saved',
  });

  const actions: StepActions = {
    onSpeak: start,
    onType: () => cancel('typing'),
    onReview: hasDrafts ? () => cancel('idle') : undefined,
  };

  function submitTypedText(text: string): void {
    submitSentence(text, Date.now());
    setTypedText('');
    cancel('idle');
  }

  if (unparsedText !== null) {
    return <Redirect href={{ pathname: '/entries/new', params: { note: unparsedText } }} />;
  }

  switch (state.status) {
    case 'starting':
      return <RecordingStep recording={null} question={question} actions={actions} />;
    case 'recording':
      return <RecordingStep recording={state} question={question} actions={actions} />;
    case 'transcribing':
      return <TranscribingStep actions={actions} />;
    case 'typing':
    case 'unavailable':
      return (
        <TypingStep
          text={typedText}
          onChangeText={setTypedText}
          onSubmit={submitTypedText}
          unavailableReason={'reason' in state ? state.reason : null}
          question={question}
          actions={actions}
        />
      );
    case 'idle':
      return (
        <ReviewStep
          conversation={conversation}
          onChangeDrafts={setDrafts}
          confirmEntries={confirmEntries}
          actions={actions}
        />
      );
    case 'interrupted':
    case 'transcriptionFailed':
    case 'captureFailed':
    case 'noSpeech':
      return <RecoveryStep state={state} actions={actions} />;
  }
}
