import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListItem } from '@/components/ui/ListItem';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { getJoinStatus } from '@/lib/appointments/joinStatus';
import { usePeer } from '@/lib/appointments/usePeer';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';

/** Opens the camera check while the visit can be joined, else the visit's details. */
export function NextAppointmentItem({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(SECOND_MS);
  const { name } = usePeer(appointment);
  const { id, start } = appointment;
  const canJoin = getJoinStatus(appointment, nowMs) === 'open';
  return (
    <ListItem
      icon="videocam"
      title={name}
      subtitle={t('appointments.nextVisit', { time: formatter.formatDateTime(start, nowMs) })}
      badge={canJoin && <Badge label={t('appointments.joinShort')} tone="primary" />}
      onPress={() => router.navigate(canJoin ? `/appointments/${id}/call` : `/appointments/${id}`)}
    />
  );
}
