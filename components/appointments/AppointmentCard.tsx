import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PersonRow } from '@/components/ui/PersonRow';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { HOUR_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { formatOutcome, formatVisitKind } from '@/lib/appointments/appointmentText';
import { usePeer } from '@/lib/appointments/usePeer';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { JoinButton } from './JoinButton';

const JOIN_BUTTON_LEAD_TIME_MS = 2 * HOUR_MS;

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const peer = usePeer(appointment);
  const { id, start, status, reason } = appointment;
  return (
    <Card>
      <PressableArea onPress={() => router.push(`/appointments/${id}`)} style={layoutStyles.column}>
        <View style={layoutStyles.spacedRow}>
          <ThemedText weight="bold" style={layoutStyles.shrink}>
            {formatter.formatDateTime(start, nowMs)}
          </ThemedText>
          <AppointmentStatusBadge status={status} />
        </View>
        <PersonRow
          name={peer.name}
          subtitle={formatOutcome(appointment, peer, t) ?? reason ?? formatVisitKind(appointment, t)}
          subtitleLineCount={2}
        >
          <Icon name="chevron-forward" color="textSecondary" size={20} />
        </PersonRow>
      </PressableArea>
      {Date.parse(start) - nowMs <= JOIN_BUTTON_LEAD_TIME_MS && (
        <JoinButton appointment={appointment} size="small" />
      )}
    </Card>
  );
}
