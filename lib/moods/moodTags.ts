import type { TFunction } from 'i18next';

export const MOOD_TAGS = [
  'calm',
  'energized',
  'proud',
  'grateful',
  'tired',
  'stressed',
  'anxious',
  'frustrated',
  'burned_out',
  'lonely',
] as const;
export type MoodTag = (typeof MOOD_TAGS)[number];

/** The API accepts any text as a tag, so one outside `MOOD_TAGS` is displayed as stored. */
export function formatMoodTag(tag: string, t: TFunction): string {
  const knownTag = MOOD_TAGS.find((moodTag) => moodTag === tag);
  return knownTag ? t(`moods.tags.${knownTag}`) : tag;
}
