import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { AppointmentStatus } from '@/domain/appointments';
import type { Tone } from '@/lib/theme/tokens';

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'primary',
  in_progress: 'success',
  completed: 'success',
  cancelled: 'neutral',
  missed: 'warning',
};

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`appointments.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
