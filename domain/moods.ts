export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export type MoodScore = (typeof MOOD_SCORES)[number];

export const MAX_MOOD_TAG_COUNT = 20;
export const MAX_MOOD_TAG_LENGTH = 40;
