import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '@/lib/feedback/toasts';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useLanguage } from '@/lib/i18n/useLanguage';
import {
  addSentence,
  EMPTY_CONVERSATION,
  isUnanswered,
  type Conversation,
  type EditableDraft,
} from './conversation';
import { formatQuestion } from './followUp';

interface VoiceConversation {
  conversation: Conversation;
  /** The follow-up question that a bare number would answer. */
  question?: string;
  /** Set when a sentence leaves nothing to review, so that the manual form takes over. */
  unparsedText: string | null;
  submitSentence: (text: string, spokenAtMs: number) => void;
  setDrafts: (drafts: EditableDraft[]) => void;
}

export function useVoiceConversation(): VoiceConversation {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = usePatientFormatter();
  const [conversation, setConversation] = useState(EMPTY_CONVERSATION);
  const [unparsedText, setUnparsedText] = useState<string | null>(null);
  const unansweredDraft = conversation.drafts.find(isUnanswered);

  function submitSentence(text: string, spokenAtMs: number): void {
    const options = {
      language,
      nowMs: spokenAtMs,
      profileUnit: formatter.glucoseUnit,
      timeZone: formatter.timeZone,
    };
    const nextConversation = addSentence(conversation, text, options, formatter);
    if (nextConversation.drafts.length === 0) {
      showToast('error', t('voice.movedToForm'));
      setUnparsedText(text);
      return;
    }
    setConversation(nextConversation);
    AccessibilityInfo.announceForAccessibility(
      t(nextConversation.isLastSentenceUnrecognized ? 'voice.unrecognized' : 'voice.reviewTitle'),
    );
  }

  return {
    conversation,
    question: unansweredDraft && formatQuestion(unansweredDraft, t),
    unparsedText,
    submitSentence,
    setDrafts: (drafts) => setConversation({ ...conversation, drafts, isLastSentenceUnrecognized: false }),
  };
}
