import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { RestrictionBanners } from '@/components/notifications/RestrictionBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { isClosedStatus } from '@/domain/appointments';
import type { Appointment } from '@/lib/api/generated';
import {
  formatOutcome,
  formatTimeSpan,
  formatTimeZone,
  formatVisitKind,
} from '@/lib/appointments/appointmentText';
import { usePeer } from '@/lib/appointments/usePeer';
import { formatClinicianRole } from '@/lib/careLinks/clinicianText';
import { useFormatter } from '@/lib/format/useFormatter';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { CancellationSection } from './CancellationSection';
import { PersonCard } from './PersonCard';

interface AppointmentProps {
  appointment: Appointment;
}

const ROW_BUTTON_PROPS = { variant: 'tonal', size: 'small', isInRow: true } as const;

function TimeCard({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outcome = formatOutcome(appointment, usePeer(appointment), t);
  return (
    <Card>
      <View style={layoutStyles.spacedRow}>
        <ThemedText variant="caption">{formatVisitKind(appointment, t)}</ThemedText>
        <AppointmentStatusBadge status={appointment.status} />
      </View>
      <View accessible>
        <ThemedText variant="title">
          {formatter.formatDate(formatter.getDate(appointment.start), 'long')}
        </ThemedText>
        <ThemedText variant="title" color={isClosedStatus(appointment.status) ? 'textSecondary' : 'primary'}>
          {formatTimeSpan(appointment, formatter)}
        </ThemedText>
        <ThemedText variant="caption">{formatTimeZone(appointment.start, formatter, t)}</ThemedText>
      </View>
      {outcome !== null && <Banner icon="information-circle-outline" message={outcome} />}
    </Card>
  );
}

function PeerCard({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const peer = usePeer(appointment);
  const clinician = peer.role === 'clinician' ? appointment.clinician : null;
  const subtitle = clinician ? formatClinicianRole(clinician, t) : t(`appointments.roles.${peer.role}`);
  return (
    <PersonCard name={peer.name} subtitle={subtitle}>
      {peer.id !== null && (
        <View style={layoutStyles.wrappingRow}>
          <MessageButton {...ROW_BUTTON_PROPS} recipientId={peer.id} />
          {peer.hasSharedReport && (
            <Button
              {...ROW_BUTTON_PROPS}
              label={t('appointments.report')}
              icon="stats-chart-outline"
              onPress={() => router.push(`/patients/${appointment.patientId}`)}
            />
          )}
          {clinician && isClosedStatus(appointment.status) && (
            <Button
              {...ROW_BUTTON_PROPS}
              label={t('appointments.book')}
              icon="calendar-outline"
              onPress={() => router.push(`/appointments/book/${clinician.id}`)}
            />
          )}
        </View>
      )}
    </PersonCard>
  );
}

export function AppointmentDetails({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TimeCard appointment={appointment} />
      <PeerCard appointment={appointment} />
      {appointment.reason !== null && (
        <Card title={t('appointments.reason')}>
          <ThemedText selectable color="textSecondary">
            {appointment.reason}
          </ThemedText>
        </Card>
      )}
      {appointment.status === 'booked' && <RestrictionBanners omit="battery" />}
      {!isClosedStatus(appointment.status) && <CancellationSection appointment={appointment} />}
    </>
  );
}
