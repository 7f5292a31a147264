import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useFormatter } from '@/lib/format/useFormatter';
import { formatReviewFlag, type ReviewFlag } from '@/lib/patients/reviewFlagText';

const BADGE_STYLES = {
  veryLow: { tone: 'danger', icon: 'arrow-down' },
  belowRange: { tone: 'danger', icon: 'arrow-down' },
  veryHigh: { tone: 'warning', icon: 'arrow-up' },
  aboveRange: { tone: 'warning', icon: 'arrow-up' },
  timeInRangeDrop: { tone: 'warning', icon: 'trending-down' },
  noRecentReading: { tone: 'neutral', icon: 'time-outline' },
  tooFewReadings: { tone: 'neutral', icon: 'water-outline' },
} as const;

export function ReviewFlagBadge(flag: ReviewFlag): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return <Badge {...BADGE_STYLES[flag.reviewStatus]} label={formatReviewFlag(flag, formatter, t)} />;
}
