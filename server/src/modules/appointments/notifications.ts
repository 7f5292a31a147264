import { eq } from 'drizzle-orm';
import { isClosedStatus } from '@domain/appointments';
import type { AppContext } from '../../context';
import type { AppointmentRow } from '../../database/schema/appointments';
import { users } from '../../database/schema/users';
import { sendPush } from '../notifications/delivery';
import { composeAppointmentEmail, type AppointmentNotificationType } from './emails';
import { appointmentChangedEvent, callEndedEvent } from './events';

type ChangedAppointment = Pick<
  AppointmentRow,
  'id' | 'status' | 'start' | 'patientId' | 'clinicianId' | 'cancelledBy'
>;

async function notifyUser(
  context: AppContext,
  userId: string,
  type: AppointmentNotificationType,
  { id, start }: ChangedAppointment,
): Promise<void> {
  const [recipient] = await context.database.select().from(users).where(eq(users.id, userId));
  // The recipient can delete their account after the commit.
  if (!recipient) return;
  // Not awaited, so that a slow or unreachable SMTP server neither delays nor fails the request.
  context.mailer
    .sendEmail(composeAppointmentEmail(type, recipient, start))
    .catch((error: unknown) => context.logger.error({ error }, 'Sending the appointment e-mail failed'));
  await sendPush(context, userId, { type, resourceId: id });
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
