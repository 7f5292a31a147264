import { useEffect } from 'react';
import type { Appointment } from '@/lib/api/generated';
import { useScheduleUpdate } from './useReminderScheduling';

/**
 * Stores the start times from which the 24-hour and 15-minute reminders are scheduled. `upcomingAppointments`
 * replaces the stored list. Undefined (still loading, or offline) keeps it.
 */
export function useAppointmentReminders(upcomingAppointments: readonly Appointment[] | undefined): void {
  const updateSchedule = useScheduleUpdate();

  useEffect(() => {
    if (!upcomingAppointments) return;
    const appointments = upcomingAppointments
      .filter(({ status }) => status === 'booked')
      .map(({ id, start }) => ({ id, startMs: Date.parse(start) }));
    updateSchedule(() => ({ appointments }));
  }, [updateSchedule, upcomingAppointments]);
}
