import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { HOUR_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { formatOutcome, formatVisitKind } from '@/lib/appointments/appointmentText';
import { usePeer } from '@/lib/appointments/usePeer';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { JoinButton } from './JoinButton';

const JOIN_BUTTON_LEAD_TIME_MS = 2 * HOUR_MS;

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const formatter = useFormatter();
  const nowMs = useNow();
  const peer = usePeer(appointment);
  const { id, start, status, reason } = appointment;
  return (
    <Card style={styles.card}>
      <PressableArea onPress={() => router.push(`/appointments/${id}`)} style={layoutStyles.column}>
        <View style={layoutStyles.spacedRow}>
          <ThemedText weight="bold" style={layoutStyles.shrink}>
            {formatter.formatDateTime(start, nowMs)}
          </ThemedText>
          <AppointmentStatusBadge status={status} />
        </View>
        <View style={layoutStyles.row}>
          {!isCompact && <Avatar name={peer.name} />}
          <View style={layoutStyles.fill}>
            <ThemedText weight="semibold">{peer.name}</ThemedText>
            <ThemedText variant="caption" numberOfLines={2}>
              {formatOutcome(appointment, peer, t) ?? reason ?? formatVisitKind(appointment, t)}
            </ThemedText>
          </View>
          <Icon name="chevron-forward" color="textSecondary" size={20} />
        </View>
      </PressableArea>
      {Date.parse(start) - nowMs <= JOIN_BUTTON_LEAD_TIME_MS && (
        <JoinButton appointment={appointment} size="small" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap },
});
