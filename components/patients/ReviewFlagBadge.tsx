import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { hasEnoughReadings, type ReviewStatus } from '@/domain/patientReview';
import { calculateDisplayPercentages, getReadingCount } from '@/domain/timeInRange';
import type { PatientListItem } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';

interface ReviewFlagBadgeProps {
  reviewStatus: Exclude<ReviewStatus, 'meetingTargets' | 'notSharing'>;
  glucose: NonNullable<PatientListItem['glucose']>;
}

const BADGE_STYLES = {
  veryLow: { tone: 'danger', icon: 'arrow-down' },
  belowRange: { tone: 'danger', icon: 'arrow-down' },
  veryHigh: { tone: 'warning', icon: 'arrow-up' },
  aboveRange: { tone: 'warning', icon: 'arrow-up' },
  timeInRangeDrop: { tone: 'warning', icon: 'trending-down' },
  noRecentReading: { tone: 'neutral', icon: 'time-outline' },
  tooFewReadings: { tone: 'neutral', icon: 'water-outline' },
} as const;

export function ReviewFlagBadge({ reviewStatus, glucose }: ReviewFlagBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { bandCounts, inRangeChangePoints } = glucose;

  function formatLabel(): string {
    if (reviewStatus === 'noRecentReading') return t('patients.flags.noRecentReading');
    if (reviewStatus === 'tooFewReadings')
      return t('patients.flags.readingCount', { count: getReadingCount(bandCounts) });
    if (reviewStatus === 'timeInRangeDrop')
      return t('patients.flags.timeInRangeDrop', { points: Math.abs(inRangeChangePoints ?? 0) });
    if (reviewStatus === 'veryLow' && !hasEnoughReadings(bandCounts))
      return t('patients.flags.veryLowCount', { count: bandCounts.veryLow });
    const percent = formatPercent(calculateDisplayPercentages(bandCounts)[reviewStatus]);
    return t(`patients.flags.${reviewStatus}`, { percent });
  }

  return <Badge {...BADGE_STYLES[reviewStatus]} label={formatLabel()} />;
}
