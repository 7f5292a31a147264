import type { QueryClient } from '@tanstack/react-query';
import { restartQueries } from '@/lib/api/restartQueries';

/** Slot queries share this prefix, because a booking or a cancellation also changes a slot. */
export const APPOINTMENTS_QUERY_KEY = ['appointments'];

export function refetchAppointments(queryClient: QueryClient): Promise<void> {
  return restartQueries(queryClient, APPOINTMENTS_QUERY_KEY);
}
