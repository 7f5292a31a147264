import { canJoinAppointment } from '@/domain/appointments';
import type { Appointment } from '@/lib/api/generated';

export function getJoinStatus({ status, start }: Appointment, nowMs: number): 'early' | 'open' | 'closed' {
  if (canJoinAppointment({ status, start: new Date(start) }, new Date(nowMs))) return 'open';
  return status === 'booked' && nowMs < Date.parse(start) ? 'early' : 'closed';
}
