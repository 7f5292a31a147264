import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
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

function formatPostAge(createdAt: string, nowMs: number, formatter: Formatter, t: TFunction): string {
  const ageMs = nowMs - Date.parse(createdAt);
  if (ageMs < HOUR_MS) return formatter.formatAge(createdAt, nowMs);
  if (ageMs < DAY_MS) return t('common.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
  return formatter.formatRelativeDate(formatter.getDate(createdAt), nowMs);
}

/** "You · 25 min ago · Win". */
export function formatPostCaption(
  { isOwn, createdAt, topic }: Post,
  nowMs: number,
  formatter: Formatter,
  t: TFunction,
): string {
  const age = formatPostAge(createdAt, nowMs, formatter, t);
  return [isOwn && t('conversation.you'), age, topic && t(`community.topics.${topic}`)]
    .filter(Boolean)
    .join(' · ');
}
