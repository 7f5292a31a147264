export const REMINDER_TYPES = [
  'glucose_check',
  'insulin',
  'meal',
  'activity',
  'appointment',
  'custom',
  'medication',
  'a1c',
] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const MAX_REMINDER_LABEL_LENGTH = 80;
export const REMINDER_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
