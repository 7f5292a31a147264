import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '@/lib/api/useSocket';
import { useAppointmentReminders } from '@/lib/reminders/useAppointmentReminders';
import { refetchAppointments } from './appointmentCache';
import { useAppointments } from './useAppointments';

/** Keeps appointments and their reminders current for the whole session. */
export function useAppointmentUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('appointment:changed', () => void refetchAppointments(queryClient));
  useAppointmentReminders(useAppointments('upcoming').data);
}
