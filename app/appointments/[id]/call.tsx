import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallLayout } from '@/components/calls/CallLayout';
import { VideoVisit } from '@/components/calls/VideoVisit';
import { closeScreen } from '@/components/navigation/closeScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { useAppointment } from '@/lib/appointments/useAppointments';

export default function CallRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppointment(id);

  // This is outside QueryContent so that a failed refetch does not unmount a running call.
  if (query.data) return <VideoVisit key={id} appointment={query.data} />;
  return (
    <CallLayout title={t('appointments.videoVisit')} onClose={closeScreen}>
      <QueryContent query={query} skeleton={<CardSkeleton height={360} />}>
        {() => null}
      </QueryContent>
    </CallLayout>
  );
}
