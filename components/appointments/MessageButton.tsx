import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Appointment } from '@/lib/api/generated';
import { usePeer } from '@/lib/appointments/usePeer';

export function MessageButton({
  appointment,
  isInRow,
}: {
  appointment: Appointment;
  isInRow?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = usePeer(appointment);
  if (id === null) return null;
  return (
    <Button
      label={t('appointments.message')}
      icon="chatbubble-outline"
      variant="tonal"
      size={isInRow ? 'small' : 'large'}
      isInRow={isInRow}
      onPress={() => router.push(`/messages/with/${id}`)}
    />
  );
}
