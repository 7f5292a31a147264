import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentDetails } from '@/components/appointments/AppointmentDetails';
import { JoinButton } from '@/components/appointments/JoinButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { CardSkeleton, ListSkeleton } from '@/components/ui/Skeleton';
import { useAppointment } from '@/lib/appointments/useAppointments';

const SKELETON = (
  <>
    <CardSkeleton />
    <ListSkeleton rowCount={2} />
  </>
);

export default function AppointmentRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppointment(id);
  return (
    <Screen
      title={t('appointments.visit')}
      onRefresh={query.refetch}
      footer={query.data && <JoinButton appointment={query.data} />}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(appointment) => <AppointmentDetails appointment={appointment} />}
      </QueryContent>
    </Screen>
  );
}
