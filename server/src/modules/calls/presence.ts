import { isClosedStatus } from '@domain/appointments';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type QueryExecutor } from '../../database/client';
import { callParticipants } from '../../database/schema/appointments';
import { lockAppointment } from '../appointments/repository';
import {
  createCallRevision,
  emitCallState,
  listConnectedParticipants,
  listParticipants,
  matchConnectedSocket,
  updateParticipant,
} from './state';

export const REJOIN_TIMEOUT_MS = 2 * MINUTE_MS;

/** Keeps `negotiationId`, because media can continue while the socket reconnects. */
async function disconnectParticipant(context: AppContext, callId: string, socketId: string): Promise<void> {
  const snapshot = await context.database.transaction(async (transaction) => {
    const appointment = await lockAppointment(transaction, callId);
    if (!appointment || isClosedStatus(appointment.status)) return null;
    const isUpdated = await updateParticipant(transaction, callId, socketId, {
      presence: 'disconnected',
      disconnectedAt: context.getNow(),
    });
    return isUpdated ? createCallRevision(transaction, appointment) : null;
  }, READ_COMMITTED);
  if (snapshot) emitCallState(context, snapshot);
}

/** Disconnects `socketId` from every call except `retainedCallId`. */
export async function disconnectSocket(
  context: AppContext,
  socketId: string,
  retainedCallId?: string,
): Promise<void> {
  const participants = await context.database
    .select()
    .from(callParticipants)
    .where(matchConnectedSocket(socketId));
  for (const { appointmentId } of participants) {
    if (appointmentId !== retainedCallId) await disconnectParticipant(context, appointmentId, socketId);
  }
}

/** A participant whose socket was lost counts for a short time, because the media can still be running. */
export async function isCallOccupied(executor: QueryExecutor, callId: string, now: Date): Promise<boolean> {
  const cutoff = new Date(now.getTime() - REJOIN_TIMEOUT_MS);
  return (await listParticipants(executor, callId)).some(
    ({ presence, disconnectedAt }) =>
      presence === 'connected' ||
      (presence === 'disconnected' && disconnectedAt !== null && disconnectedAt > cutoff),
  );
}

/** An instance that crashes runs no disconnect handlers, so its participants remain `connected` in the database. */
export async function disconnectOrphanedParticipants(context: AppContext, callId: string): Promise<void> {
  for (const { socketId } of await listConnectedParticipants(context.database, callId)) {
    if (!(await context.realtime.isConnected(socketId))) {
      await disconnectParticipant(context, callId, socketId);
    }
  }
}
