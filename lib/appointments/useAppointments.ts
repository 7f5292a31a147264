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
import { APPOINTMENTS_QUERY_KEY, refetchAppointments } from './appointmentCache';

export const APPOINTMENT_PERIODS = ['upcoming', 'past'] as const;
export type AppointmentPeriod = (typeof APPOINTMENT_PERIODS)[number];

export function useAppointments(period: AppointmentPeriod): UseInfiniteQueryResult<Appointment[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...APPOINTMENTS_QUERY_KEY, 'list', period], (cursor) =>
      listAppointments({ query: { period, cursor } }),
    ),
  );
}

export function useAppointment(id: string): UseQueryResult<Appointment> {
  return useQuery({
    queryKey: [...APPOINTMENTS_QUERY_KEY, 'detail', id],
    queryFn: () => getData(getAppointment({ path: { id } })),
  });
}

export function useBookAppointment(
  onBooked: (appointment: Appointment) => void,
): UseMutationResult<Appointment, Error, BookingRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: BookingRequest) => getData(bookAppointment({ body })),
    meta: { showsErrorInline: true },
    onSuccess: onBooked,
    onSettled: () => void refetchAppointments(queryClient),
  });
}

export function useCancelAppointment(): UseMutationResult<Appointment, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => getData(cancelAppointment({ path: { id } })),
    onSuccess: () => showSuccessToast(t('appointments.cancelled')),
    // The returned promise keeps the mutation pending, and its control disabled, until the new status shows.
    onSettled: () => refetchAppointments(queryClient),
  });
}
