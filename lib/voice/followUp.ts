import type { TFunction } from 'i18next';
import { isActivityKind } from '@/domain/entries';
import type { VoiceEntryType } from '@/domain/voice/types';
import type { EditableDraft } from './conversation';

/** One-tap answers. The app never suggests a dose or a reading. */
export const QUICK_ANSWERS: Record<VoiceEntryType, number[]> = {
  glucose: [],
  insulin: [],
  carbs: [15, 30, 45],
  activity: [15, 30],
};

export function formatQuestion({ parsed: { type }, values }: EditableDraft, t: TFunction): string {
  if (isActivityKind(values.activityKind)) return t(`voice.questions.${values.activityKind}`);
  if (values.name) return t('voice.questions.namedInsulin', { name: values.name });
  return t(`voice.questions.${type}`);
}
