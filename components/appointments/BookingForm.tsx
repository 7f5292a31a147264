import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/messages/MessageButton';
import { useFormExit } from '@/components/navigation/useFormExit';
import { DayPicker } from '@/components/slots/DayPicker';
import { TimePicker } from '@/components/slots/TimePicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { CardSkeleton, ListSkeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { ThemedText } from '@/components/ui/ThemedText';
import { MAX_APPOINTMENT_REASON_LENGTH } from '@/domain/appointments';
import type { LocalDate } from '@/domain/calendar';
import type { Appointment, AppointmentClinician } from '@/lib/api/generated';
import { formatCancellationDeadline, formatVisitKind } from '@/lib/appointments/appointmentText';
import { useBookAppointment } from '@/lib/appointments/useAppointments';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { groupSlotsByDay } from '@/lib/slots/slotDays';
import { useAvailability } from '@/lib/slots/useSlots';
import { PersonCard } from './PersonCard';

interface BookingFormProps {
  clinicianId: string;
  onBooked: (appointment: Appointment) => void;
}

interface SlotSelection {
  date?: LocalDate;
  slotId?: string;
}

const SKELETON = (
  <>
    <ListSkeleton rowCount={1} />
    <CardSkeleton height={72} />
    <CardSkeleton height={120} />
  </>
);

function NoSlotsState({ clinician: { id, displayName } }: { clinician: AppointmentClinician }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('appointments.noSlotsTitle')}
      message={t('appointments.noSlotsMessage', { name: displayName })}
    >
      <MessageButton recipientId={id} variant="primary" />
    </EmptyState>
  );
}

export function BookingForm({ clinicianId, onBooked }: BookingFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const query = useAvailability(clinicianId);
  const mutation = useBookAppointment(onBooked);
  const [selection, setSelection] = useState<SlotSelection>({});
  const [reason, setReason] = useState('');
  useFormExit({ hasChanges: reason !== '', isFinished: false });

  const days = groupSlotsByDay(query.data?.items ?? [], formatter.timeZone, nowMs);
  const day =
    days.find(({ date }) => date === selection.date) ?? days.find(({ openSlots }) => openSlots.length > 0);
  const slot = day?.openSlots.find(({ id }) => id === selection.slotId);

  function changeSelection(nextSelection: SlotSelection): void {
    if (mutation.isError) mutation.reset();
    setSelection(nextSelection);
  }

  /** Uses `selection` rather than `slot`: after a lost response, the user's own slot is no longer listed as open. */
  function submitBooking(): void {
    if (selection.slotId) mutation.mutate({ slotId: selection.slotId, reason: reason.trim() || undefined });
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} onRetry={submitBooking} />
      {slot && (
        <ThemedText variant="caption" align="center">
          {formatCancellationDeadline(slot.start, nowMs, formatter, t)}
        </ThemedText>
      )}
      {day && (
        <Button
          label={
            slot
              ? t('appointments.bookTime', {
                  weekday: formatter.formatDate(day.date, 'weekday'),
                  time: formatter.formatTime(slot.start),
                })
              : t('appointments.chooseTime')
          }
          isDisabled={!slot}
          isLoading={mutation.isPending}
          onPress={submitBooking}
        />
      )}
    </>
  );
  return (
    <Screen title={t('appointments.bookVisit')} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {({ clinician }) => (
          <>
            <PersonCard
              name={clinician.displayName}
              subtitle={slot ? formatVisitKind(slot, t) : t('appointments.videoVisit')}
            />
            {day ? (
              <>
                <DayPicker days={days} value={day.date} onChange={(date) => changeSelection({ date })} />
                <TimePicker
                  slots={day.openSlots}
                  value={slot?.id}
                  onChange={(slotId) => changeSelection({ date: day.date, slotId })}
                />
                <TextField
                  label={t('appointments.reasonPrompt')}
                  placeholder={t('appointments.optional')}
                  multiline
                  lineCount={2}
                  maxLength={MAX_APPOINTMENT_REASON_LENGTH}
                  value={reason}
                  onChangeText={setReason}
                />
              </>
            ) : (
              <NoSlotsState clinician={clinician} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
