import type { TFunction } from 'i18next';
import { hasEnoughReadings, type ReviewStatus } from '@/domain/patientReview';
import { calculateDisplayPercentages, getReadingCount } from '@/domain/timeInRange';
import type { PatientListItem } from '@/lib/api/generated';
import type { Formatter } from '@/lib/format/formatter';

export interface ReviewFlag {
  reviewStatus: Exclude<ReviewStatus, 'meetingTargets' | 'notSharing'>;
  glucose: NonNullable<PatientListItem['glucose']>;
}

export function formatReviewFlag(
  { reviewStatus, glucose }: ReviewFlag,
  { formatPercent }: Formatter,
  t: TFunction,
): string {
  const { bandCounts, inRangeChangePoints } = glucose;
  if (reviewStatus === 'noRecentReading') return t('patients.flags.noRecentReading');
  if (reviewStatus === 'tooFewReadings') {
    return t('patients.flags.readingCount', { count: getReadingCount(bandCounts) });
  }
  if (reviewStatus === 'timeInRangeDrop') {
    return t('patients.flags.timeInRangeDrop', { points: Math.abs(inRangeChangePoints ?? 0) });
  }
  if (reviewStatus === 'veryLow' && !hasEnoughReadings(bandCounts)) {
    return t('patients.flags.veryLowCount', { count: bandCounts.veryLow });
  }
  const percent = formatPercent(calculateDisplayPercentages(bandCounts)[reviewStatus]);
  return t(`patients.flags.${reviewStatus}`, { percent });
}
