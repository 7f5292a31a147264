import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ThemedText } from '@/components/ui/ThemedText';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { getJoinStatus } from '@/lib/appointments/joinStatus';
import { useNow } from '@/lib/format/useNow';

/** Disabled until the join window opens, and absent after it closes. */
export function JoinButton({ appointment, size }: { appointment: Appointment; size?: 'small' }): ReactNode {
  const { t } = useTranslation();
  const joinStatus = getJoinStatus(appointment, useNow(SECOND_MS));
  if (joinStatus === 'closed') return null;
  return (
    <>
      <Button
        label={t('appointments.join')}
        icon="videocam"
        size={size}
        isDisabled={joinStatus === 'early'}
        onPress={() => router.navigate(`/appointments/${appointment.id}/call`)}
      />
      {joinStatus === 'early' && (
        <ThemedText variant="caption" align="center">
          {t('appointments.joinHint')}
        </ThemedText>
      )}
    </>
  );
}
