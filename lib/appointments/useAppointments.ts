import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  bookAppointment,
  cancelAppointment,
  getAppointment,
  listAppointments,
  type Appointment,
  type BookingRequest,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { showSuccessToast } from '@/lib/feedback/toasts';

export const APPOINTMENT_PERIODS = ['upcoming', 'past'] as const;
export type AppointmentPeriod = (typeof APPOINTMENT_PERIODS)[number];

/** Slot queries share this prefix, because a booking or a cancellation also changes a slot. */
export const APPOINTMENTS_QUERY_KEY = 'appointments';

/** Returns a function that refetches every appointment and slot query. */
export function useAppointmentRefresh(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [APPOINTMENTS_QUERY_KEY] });
}

export function useAppointments(period: AppointmentPeriod): UseInfiniteQueryResult<Appointment[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([APPOINTMENTS_QUERY_KEY, 'list', period], (cursor) =>
      listAppointments({ query: { period, cursor } }),
    ),
  );
}

export function useAppointment(id: string): UseQueryResult<Appointment> {
  return useQuery({
    queryKey: [APPOINTMENTS_QUERY_KEY, 'detail', id],
    queryFn: () => getData(getAppointment({ path: { id } })),
  });
}

export function useBookAppointment(
  onBooked: (appointment: Appointment) => void,
): UseMutationResult<Appointment, Error, BookingRequest> {
  return useMutation({
    mutationFn: (body: BookingRequest) => getData(bookAppointment({ body })),
    meta: { showsErrorInline: true },
    onSuccess: onBooked,
    onSettled: useAppointmentRefresh(),
  });
}

export function useCancelAppointment(): UseMutationResult<Appointment, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (id: string) => getData(cancelAppointment({ path: { id } })),
    onSuccess: () => showSuccessToast(t('appointments.cancelled')),
    onSettled: useAppointmentRefresh(),
  });
}
