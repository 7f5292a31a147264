import { isClosedStatus } from '@domain/appointments';
import type { AppContext } from '../../context';
import { READ_COMMITTED } from '../../database/client';
import { callParticipants } from '../../database/schema/appointments';
import { lockAppointment } from '../appointments/repository';
import {
  createCallRevision,
  emitCallState,
  listConnectedParticipants,
  matchConnectedSocket,
  updateParticipant,
} from './state';

/** Keeps `negotiationId`, because media can continue while the socket reconnects. */
async function disconnectParticipant(context: AppContext, callId: string, socketId: string): Promise<void> {
  const snapshot = await context.database.transaction(async (transaction) => {
    const appointment = await lockAppointment(transaction, callId);
    if (!appointment || isClosedStatus(appointment.status)) return null;
    const isUpdated = await updateParticipant(transaction, callId, socketId, { presence: 'disconnected' });
    return isUpdated ? createCallRevision(transaction, appointment) : null;
  }, READ_COMMITTED);
  if (snapshot) emitCallState(context, snapshot);
}

export async function disconnectSocket(context: AppContext, socketId: string): Promise<void> {
  const participants = await context.database
    .select()
    .from(callParticipants)
    .where(matchConnectedSocket(socketId));
  for (const { appointmentId } of participants) await disconnectParticipant(context, appointmentId, socketId);
}

/** An instance that crashes runs no disconnect handlers, so its participants remain `connected` in the database. */
export async function disconnectOrphanedParticipants(context: AppContext, callId: string): Promise<void> {
  for (const { socketId } of await listConnectedParticipants(context.database, callId)) {
    if (!(await context.realtime.isConnected(socketId))) {
      await disconnectParticipant(context, callId, socketId);
    }
  }
}
