import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextAppointmentItem } from '@/components/appointments/NextAppointmentItem';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { NextReminderItem } from '@/components/reminders/NextReminderItem';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import type { Entry } from '@/lib/api/generated';
import { useAppointments } from '@/lib/appointments/useAppointments';
import { formatEntryTitle } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useNextReminder } from '@/lib/reminders/useUpcomingReminders';

export function AgendaCard({ lastDose, nowMs }: { lastDose: Entry | null; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nextAppointment = useAppointments('upcoming').data?.[0];
  const nextReminder = useNextReminder(nowMs);
  return (
    <ListCard>
      {nextReminder && <NextReminderItem {...nextReminder} nowMs={nowMs} />}
      {nextAppointment && <NextAppointmentItem appointment={nextAppointment} />}
      {lastDose && (
        <ListItem
          {...ENTRY_ICONS.insulin}
          title={formatEntryTitle(lastDose, formatter, t)}
          subtitle={t('home.lastInsulin', { age: formatter.formatAge(lastDose.occurredAt, nowMs) })}
          onPress={() => router.push(`/entries/${lastDose.id}`)}
        />
      )}
    </ListCard>
  );
}
