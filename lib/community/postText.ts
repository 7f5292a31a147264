import type { TFunction } from 'i18next';
import { DAY_MS } from '@/domain/calendar';
import type { Post } from '@/lib/api/generated';
import type { Formatter } from '@/lib/format/formatter';

/** Matches a Hebrew or Arabic character that no Latin, Greek or Cyrillic letter precedes. */
const RIGHT_TO_LEFT_PATTERN = /^[^a-z\u00c0-\u052f]*[\u05d0-\u06ff]/i;

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

export function getPostKind({ parentId }: Pick<Post, 'parentId'>): 'post' | 'reply' {
  return parentId === null ? 'post' : 'reply';
}

/** "25 min ago · Win". A post older than one day shows its date. */
export function formatPostCaption(
  { createdAt, topic }: Pick<Post, 'createdAt' | 'topic'>,
  nowMs: number,
  { formatAge, formatRelativeDate, getDate }: Formatter,
  t: TFunction,
): string {
  const isRecent = nowMs - Date.parse(createdAt) < DAY_MS;
  const time = isRecent ? formatAge(createdAt, nowMs) : formatRelativeDate(getDate(createdAt), nowMs);
  return topic ? `${time} · ${t(`community.topics.${topic}`)}` : time;
}
