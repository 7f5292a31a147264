export const COLLECTION_NAMES = ['entries', 'moodLogs', 'reminders'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const MAX_BASE_VERSION_COUNT = 50;
