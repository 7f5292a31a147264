export const POST_TOPICS = ['need_support', 'win', 'question'] as const;
export type PostTopic = (typeof POST_TOPICS)[number];

/** A moderator can restore a `hidden` post. `removed` is final. */
export const POST_STATUSES = ['visible', 'hidden', 'removed'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

export const REACTION_KINDS = ['heart', 'hug', 'clap'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const REPORT_REASONS = [
  'harmful_advice',
  'harassment',
  'spam',
  'self_harm',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATION_ACTIONS = ['hide', 'restore', 'remove'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const AUTO_HIDE_REPORT_COUNT = 3;
export const MAX_POST_LENGTH = 1500;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const MIN_ALIAS_LENGTH = 3;
export const MAX_ALIAS_LENGTH = 24;
