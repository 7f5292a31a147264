import { useSocketEvent } from '@/lib/api/useSocket';
import { useAppointmentRefresh } from './useAppointments';

/** Keeps appointments current for the whole session. */
export function useAppointmentUpdates(): void {
  const refreshAppointments = useAppointmentRefresh();
  useSocketEvent('appointment:changed', refreshAppointments);
}
