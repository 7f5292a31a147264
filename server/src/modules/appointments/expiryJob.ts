import { and, lt } from 'drizzle-orm';
import { isAppointmentExpired } from '@domain/appointments';
import { SECOND_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { READ_COMMITTED } from '../../database/client';
import { appointments } from '../../database/schema/appointments';
import type { Job } from '../../jobs';
import { disconnectOrphanedParticipants, isCallOccupied } from '../calls/presence';
import { publishAppointmentChange } from './notifications';
import { haveBothJoined, lockAppointment, openAppointmentCondition, updateAppointment } from './repository';

/** Checks again under the row lock, so that a concurrent join or job run cannot be overwritten. */
async function closeExpiredAppointment(context: AppContext, id: string): Promise<void> {
  const now = context.getNow();
  const closedAppointment = await context.database.transaction(async (transaction) => {
    const appointment = await lockAppointment(transaction, id);
    if (!appointment || !isAppointmentExpired(appointment, now)) return null;
    if (await isCallOccupied(transaction, id, now)) return null;
    const status = haveBothJoined(appointment) ? 'completed' : 'missed';
    return updateAppointment(transaction, appointment, { status, closedAt: now });
  }, READ_COMMITTED);
  if (closedAppointment) await publishAppointmentChange(context, closedAppointment);
}

export const appointmentExpiryJob: Job = {
  name: 'closeExpiredAppointments',
  intervalMs: 30 * SECOND_MS,
  async run(context) {
    const now = context.getNow();
    const startedAppointments = await context.database
      .select()
      .from(appointments)
      .where(and(openAppointmentCondition, lt(appointments.start, now)));
    for (const { id } of startedAppointments.filter((appointment) =>
      isAppointmentExpired(appointment, now),
    )) {
      await disconnectOrphanedParticipants(context, id);
      await closeExpiredAppointment(context, id);
    }
  },
};
