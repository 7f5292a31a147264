import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SlotInterval } from '@/domain/slots';
import {
  createSlots,
  deleteSlot,
  getAvailability,
  listSlots,
  type Availability,
  type Schedule,
  type Slot,
  type SlotList,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { APPOINTMENTS_QUERY_KEY, useAppointmentRefresh } from '@/lib/appointments/useAppointments';
import { showSuccessToast } from '@/lib/feedback/toasts';

export function useAvailability(clinicianId: string): UseQueryResult<Availability> {
  return useQuery({
    queryKey: [APPOINTMENTS_QUERY_KEY, 'availability', clinicianId],
    queryFn: () => getData(getAvailability({ path: { clinicianId } })),
  });
}

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery({ queryKey: [APPOINTMENTS_QUERY_KEY, 'schedule'], queryFn: () => getData(listSlots()) });
}

export function useCreateSlots(): UseMutationResult<SlotList, Error, SlotInterval[]> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn(intervals: SlotInterval[]) {
      const slots = intervals.map(({ start, end }) => ({
        start: start.toISOString(),
        end: end.toISOString(),
      }));
      return getData(createSlots({ body: { slots } }));
    },
    meta: { showsErrorInline: true },
    onSuccess: ({ items }) => showSuccessToast(t('slots.added', { count: items.length })),
    onSettled: useAppointmentRefresh(),
  });
}

/** The success toast offers Undo, which publishes the same times again. */
export function useDeleteSlots(): UseMutationResult<void, Error, Slot[]> {
  const { t } = useTranslation();
  const onSettled = useAppointmentRefresh();
  const { mutate: restoreSlots } = useMutation({
    mutationFn: (slots: Slot[]) =>
      createSlots({ body: { slots: slots.map(({ start, end }) => ({ start, end })) } }),
    onSettled,
  });
  return useMutation({
    async mutationFn(slots: Slot[]) {
      for (const { id } of slots) await deleteSlot({ path: { id } });
    },
    onSuccess: (_result, slots) =>
      showSuccessToast(t('slots.deleted', { count: slots.length }), {
        label: t('common.undo'),
        onPress: () => restoreSlots(slots),
      }),
    onSettled,
  });
}
