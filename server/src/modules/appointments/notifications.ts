import { isClosedStatus } from '@domain/appointments';
import type { AppContext } from '../../context';
import type { AppointmentRow } from '../../database/schema/appointments';
import { getUser } from '../profile/repository';
import { composeAppointmentEmail, type AppointmentNotificationType } from './emails';
import { appointmentChangedEvent, callEndedEvent } from './events';

type ChangedAppointment = Pick<
  AppointmentRow,
  'id' | 'status' | 'start' | 'patientId' | 'clinicianId' | 'cancelledBy'
>;

/** The change is already committed, so a delivery failure is logged and does not fail the request. */
async function notifyUser(
  { database, logger, mailer, pushSender }: AppContext,
  userId: string,
  type: AppointmentNotificationType,
  { id, start }: ChangedAppointment,
): Promise<void> {
  const logFailure = (error: unknown): void =>
    logger.error({ error, type }, 'Appointment notification failed');
  try {
    const recipient = await getUser(database, userId);
    // Not awaited, so that a slow SMTP server does not delay the response.
    mailer.sendEmail(composeAppointmentEmail(type, recipient, start)).catch(logFailure);
    await pushSender.send(userId, { type, resourceId: id });
  } catch (error) {
    logFailure(error);
  }
}

/** Call after the commit. Emits the new status to both parties; a booking or cancellation also notifies the other party. */
export async function publishAppointmentChange(
  context: AppContext,
  appointment: ChangedAppointment,
): Promise<void> {
  const { id, status, patientId, clinicianId, cancelledBy } = appointment;
  for (const userId of [patientId, clinicianId].filter((partyId) => partyId !== null)) {
    context.realtime.emit(userId, appointmentChangedEvent, { id, status });
    if (isClosedStatus(status)) context.realtime.emit(userId, callEndedEvent, { callId: id, status });
  }

  const recipientId = cancelledBy === 'clinician' ? patientId : clinicianId;
  if (!recipientId) return;
  if (status === 'booked') await notifyUser(context, recipientId, 'appointment_booked', appointment);
  if (status === 'cancelled') await notifyUser(context, recipientId, 'appointment_cancelled', appointment);
}

export async function publishAppointmentChanges(
  context: AppContext,
  changedAppointments: ChangedAppointment[],
): Promise<void> {
  for (const appointment of changedAppointments) await publishAppointmentChange(context, appointment);
}
