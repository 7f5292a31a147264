import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { UserRole } from '@domain/profile';
import type { Database } from '../../database/client';
import { appointments, callParticipants } from '../../database/schema/appointments';
import { ApiError } from '../../http/errors';
import { defineClientEvent, type ClientEvent } from '../../realtime/events';
import type { CallSignal } from './schemas';
import { createNotJoinedError } from './state';

async function resolveSignalRoute(
  database: Database,
  { callId, negotiationId }: CallSignal,
  socketId: string,
): Promise<{ senderRole: UserRole; peerSocketId: string }> {
  const participants = await database
    .select({
      role: callParticipants.role,
      socketId: callParticipants.socketId,
      negotiationId: appointments.negotiationId,
    })
    .from(appointments)
    .innerJoin(callParticipants, eq(callParticipants.appointmentId, appointments.id))
    .where(
      and(
        eq(appointments.id, callId),
        eq(appointments.status, 'in_progress'),
        eq(callParticipants.presence, 'connected'),
      ),
    );
  const sender = participants.find((participant) => participant.socketId === socketId);
  if (!sender) throw createNotJoinedError(callId);
  const peer = participants.find((participant) => participant !== sender);
  if (peer?.negotiationId !== negotiationId) {
    throw new ApiError('stale_negotiation', `negotiationId ${negotiationId} has no connected peer`);
  }
  return { senderRole: sender.role, peerSocketId: peer.socketId };
}

/** Defines an event that the server forwards, under the same name, to the other participant's socket only. */
export function defineRelayedEvent(
  name: string,
  payload: z.ZodType<CallSignal, CallSignal>,
  senderRoles: readonly UserRole[],
): ClientEvent {
  return defineClientEvent({
    name,
    payload,
    response: z.void(),
    async handle({ database, realtime }, signal, user) {
      const { senderRole, peerSocketId } = await resolveSignalRoute(database, signal, user.socketId);
      if (!senderRoles.includes(senderRole)) {
        throw new ApiError('forbidden', `The ${senderRole} cannot emit ${name}`);
      }
      realtime.emit(peerSocketId, { name, payload }, signal);
    },
  });
}
