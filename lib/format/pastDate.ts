import type { TFunction } from 'i18next';
import { addLocalDays } from '@/domain/calendar';
import type { Formatter, Instant } from './formatter';

/** The end of a sentence about a past event: "today", "yesterday" or "Jan 6". */
export function formatPastDate(instant: Instant, nowMs: number, formatter: Formatter, t: TFunction): string {
  const date = formatter.getDate(instant);
  const today = formatter.getDate(nowMs);
  if (date >= addLocalDays(today, -1)) return formatter.formatRelativeDate(date, nowMs).toLowerCase();
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return t('careLinks.onDate', { date: formatter.formatDate(date, isCurrentYear ? 'short' : 'withYear') });
}
