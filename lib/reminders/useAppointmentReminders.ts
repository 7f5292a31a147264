import { useEffect } from 'react';
import type { Appointment } from '@/lib/api/generated';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { createStoredValue, getUserStorageKey } from '@/lib/storage/storedValue';

/**
 * Stores the start times from which the 24-hour and 15-minute reminders are scheduled. `upcomingAppointments`
 * replaces the stored list. Undefined (still loading, or offline) keeps it.
 */
export function useAppointmentReminders(upcomingAppointments: readonly Appointment[] | undefined): void {
  const { keyValueStorage } = useDeviceServices();
  const userId = useUser().id;

  useEffect(() => {
    if (!upcomingAppointments) return;
    const appointments = upcomingAppointments
      .filter(({ status }) => status === 'booked')
      .map(({ id, start }) => ({ id, startMs: Date.parse(start) }));
    createStoredValue(keyValueStorage, getUserStorageKey(userId, 'appointmentTimes'))
      .write(appointments)
      .catch(showErrorToast);
  }, [keyValueStorage, userId, upcomingAppointments]);
}
