import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SlotInterval } from '@/domain/slots';
import {
  createSlots,
  deleteSlot,
  getAvailability,
  listSlots,
  type Availability,
  type ScheduleSlot,
  type Slot,
  type SlotList,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { APPOINTMENTS_QUERY_KEY, refetchAppointments } from '@/lib/appointments/appointmentCache';
import { showSuccessToast } from '@/lib/feedback/toasts';

export function useAvailability(clinicianId: string): UseQueryResult<Availability> {
  return useQuery({
    queryKey: [...APPOINTMENTS_QUERY_KEY, 'availability', clinicianId],
    queryFn: () => getData(getAvailability({ path: { clinicianId } })),
  });
}

export function useSchedule(): UseQueryResult<ScheduleSlot[]> {
  return useQuery({
    queryKey: [...APPOINTMENTS_QUERY_KEY, 'schedule'],
    queryFn: async () => (await getData(listSlots())).items,
  });
}

export function useCreateSlots(): UseMutationResult<SlotList, Error, SlotInterval[]> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn(intervals: SlotInterval[]) {
      const slots = intervals.map(({ start, end }) => ({
        start: start.toISOString(),
        end: end.toISOString(),
      }));
      return getData(createSlots({ body: { slots } }));
    },
    meta: { showsErrorInline: true },
    onSuccess: ({ items }) => showSuccessToast(t('slots.added', { count: items.length })),
    onSettled: () => void refetchAppointments(queryClient),
  });
}

/** The success toast offers Undo, which publishes the same times again. */
export function useDeleteSlots(): UseMutationResult<void, Error, Slot[]> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate: restoreSlots } = useMutation({
    mutationFn: (slots: Slot[]) =>
      createSlots({ body: { slots: slots.map(({ start, end }) => ({ start, end })) } }),
    onSettled: () => refetchAppointments(queryClient),
  });
  return useExclusiveMutation({
    async mutationFn(slots: Slot[]) {
      for (const { id } of slots) await deleteSlot({ path: { id } });
    },
    onSuccess: (_result, slots) =>
      showSuccessToast(t('slots.deleted', { count: slots.length }), {
        label: t('common.undo'),
        onPress: () => restoreSlots(slots),
      }),
    onSettled: () => refetchAppointments(queryClient),
  });
}
