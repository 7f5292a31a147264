import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { closeScreen } from '@/components/navigation/closeScreen';
import { RestrictionBanners } from '@/components/notifications/RestrictionBanners';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Screen } from '@/components/ui/Screen';
import type { Appointment } from '@/lib/api/generated';
import { formatTimeSpan } from '@/lib/appointments/appointmentText';
import { usePeer } from '@/lib/appointments/usePeer';
import { useFormatter } from '@/lib/format/useFormatter';

export function BookingConfirmation({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name } = usePeer(appointment);
  const title = t('appointments.bookedTitle');

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const footer = (
    <>
      <Button label={t('common.done')} onPress={closeScreen} />
      <Button
        label={t('appointments.viewVisit')}
        variant="plain"
        size="small"
        onPress={() => router.replace(`/appointments/${appointment.id}`)}
      />
    </>
  );
  return (
    <Screen title={t('appointments.bookVisit')} footer={footer}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={title}
        message={t('appointments.bookedMessage', { name })}
      />
      <ListCard>
        <ListItem
          icon="calendar-outline"
          title={formatter.formatDate(formatter.getDate(appointment.start), 'long')}
          subtitle={formatTimeSpan(appointment, formatter)}
        />
        <ListItem
          icon="videocam-outline"
          title={t('appointments.videoVisit')}
          subtitle={t('appointments.joinHint')}
        />
        <ListItem
          icon="notifications-outline"
          title={t('appointments.reminders')}
          subtitle={t('appointments.reminderTimes')}
        />
      </ListCard>
      <RestrictionBanners omit="battery" />
    </Screen>
  );
}
