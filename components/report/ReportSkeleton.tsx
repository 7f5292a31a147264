import type { ReactNode } from 'react';
import { CardSkeleton } from '@/components/ui/Skeleton';

const CARD_HEIGHTS = [240, 64, 160];

export function ReportSkeleton(): ReactNode {
  return CARD_HEIGHTS.map((height) => <CardSkeleton key={height} height={height} />);
}
