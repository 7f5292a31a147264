import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { confirmAction } from '@/components/ui/sheets';
import { canCancelAppointment } from '@/domain/appointments';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { formatCancellationDeadline } from '@/lib/appointments/appointmentText';
import { useCancelAppointment } from '@/lib/appointments/useAppointments';
import { usePeer } from '@/lib/appointments/usePeer';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';

export function CancellationSection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(SECOND_MS);
  const peer = usePeer(appointment);
  const mutation = useCancelAppointment();
  const { id, status, start } = appointment;
  const role = peer.role === 'clinician' ? 'patient' : 'clinician';
  const deadlineText =
    role === 'patient'
      ? formatCancellationDeadline(start, nowMs, formatter, t)
      : t('appointments.noDeadline');

  function requestCancellation(): void {
    confirmAction({
      title: t('appointments.cancelTitle'),
      message: t(`appointments.cancelMessages.${role}`, { name: peer.name }),
      confirmLabel: t('appointments.confirmCancel'),
      cancelLabel: t('appointments.keep'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(id),
    });
  }

  if (!canCancelAppointment({ status, start: new Date(start) }, role, new Date(nowMs))) {
    return (
      <Banner
        icon="information-circle-outline"
        message={`${deadlineText} ${t('appointments.messageInstead')}`}
      />
    );
  }
  return (
    <ListCard>
      <ListItem
        icon="close-circle-outline"
        color="lowText"
        titleColor="lowText"
        title={t('appointments.cancel')}
        subtitle={deadlineText}
        trailing={null}
        isDisabled={mutation.isPending}
        onPress={requestCancellation}
      />
    </ListCard>
  );
}
