import type { ActivityKind, GlucoseContext } from '../entries';
import type { GlucoseUnit } from '../glucose';
import type { Language } from '../profile';

export const VOICE_ENTRY_TYPES = ['glucose', 'carbs', 'insulin', 'activity'] as const;
export type VoiceEntryType = (typeof VOICE_ENTRY_TYPES)[number];

export const DRAFT_UNITS = ['mgdl', 'mmoll', 'g', 'units', 'min'] as const;
export type DraftUnit = (typeof DRAFT_UNITS)[number];

/** Arguments for `transcript.slice`. */
export interface TextSpan {
  start: number;
  end: number;
}

/** An entry that the user has not confirmed yet. */
export interface VoiceDraft {
  type: VoiceEntryType;
  /** As spoken, in `unit`: neither rounded nor range-checked. Null requires a follow-up question. */
  value: number | null;
  unit: DraftUnit;
  /** ISO 8601. */
  occurredAt: string;
  /** True when the user named a day or a part of one ("last night") without a clock time. */
  isTimeApproximate: boolean;
  insulinName: string | null;
  rxcui: string | null;
  activityKind: ActivityKind | null;
  glucoseContext: GlucoseContext | null;
  span: TextSpan;
}

export interface ParseOptions {
  profileUnit: GlucoseUnit;
  /** Used when the words themselves do not identify the language. */
  language: Language;
  /** When the sentence was spoken. */
  nowMs: number;
  timeZone: string;
}
