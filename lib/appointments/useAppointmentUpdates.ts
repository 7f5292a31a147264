import { useSocketEvent } from '@/lib/api/useSocket';
import { useAppointmentReminders } from '@/lib/reminders/useAppointmentReminders';
import { useAppointmentRefresh, useAppointments } from './useAppointments';

/** Keeps appointments and their reminders current for the whole session. */
export function useAppointmentUpdates(): void {
  const refreshAppointments = useAppointmentRefresh();
  useSocketEvent('appointment:changed', refreshAppointments);
  // An appointment includes its care link's reportConsent.
  useSocketEvent('careLink:changed', refreshAppointments);
  useAppointmentReminders(useAppointments('upcoming').data);
}
