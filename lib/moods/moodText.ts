import type { TFunction } from 'i18next';
import { roundToDecimals } from '@/domain/numbers';
import type { Formatter } from '@/lib/format/formatter';
import type { MoodDay, MoodSummary } from './moodSummary';

/** "Mostly good". */
export function formatOverallMood({ checkInCount, majorityScore }: MoodSummary, t: TFunction): string {
  if (checkInCount === 0) return t('moods.overall.none');
  return t(`moods.overall.${majorityScore ?? 'mixed'}`);
}

/** The chart's text alternative for screen readers. */
export function describeMoodDays(days: MoodDay[], formatter: Formatter, t: TFunction): string {
  const descriptions = days.flatMap(({ date, averageScore }) =>
    averageScore === null
      ? []
      : `${formatter.formatDate(date, 'short')}: ${formatter.formatNumber(roundToDecimals(averageScore, 1))}`,
  );
  if (descriptions.length === 0) return t('moods.overall.none');
  return t('moods.chartSummary', { days: descriptions.join('; ') });
}
