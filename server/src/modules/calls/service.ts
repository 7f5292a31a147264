import { randomUUID } from 'node:crypto';
import {
  canJoinAppointment,
  getJoinWindow,
  isClosedStatus,
  type AppointmentStatus,
} from '@domain/appointments';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type Transaction } from '../../database/client';
import { callParticipants, type AppointmentRow } from '../../database/schema/appointments';
import { ApiError } from '../../http/errors';
import type { SocketUser } from '../../realtime/events';
import { publishAppointmentChange } from '../appointments/notifications';
import {
  getPartyRole,
  haveBothJoined,
  lockOwnAppointment,
  requireOpenAppointment,
  updateAppointment,
} from '../appointments/repository';
import { requireActiveCareLink } from '../careLinks/repository';
import { disconnectSocket } from './presence';
import { callReplacedEvent, type CallMedia } from './schemas';
import {
  createCallRevision,
  createNotJoinedError,
  emitCallState,
  listConnectedParticipants,
  updateParticipant,
} from './state';

async function requireJoinableAppointment(
  transaction: Transaction,
  appointment: AppointmentRow,
  now: Date,
): Promise<void> {
  const { patientId, clinicianId, start } = appointment;
  requireOpenAppointment(appointment);
  if (clinicianId) await requireActiveCareLink(transaction, { patientId, clinicianId });
  if (canJoinAppointment(appointment, now)) return;
  const { opensAt, closesAt } = getJoinWindow(start);
  throw new ApiError(
    'outside_join_window',
    `The join window is ${opensAt.toISOString()} to ${closesAt.toISOString()}`,
  );
}

/**
 * Every join with a connected peer starts a new negotiation. A user's latest socket replaces the previous one,
 * and a socket is in one call at a time.
 */
export async function joinCall(
  context: AppContext,
  { callId, ...media }: CallMedia,
  user: SocketUser,
): Promise<void> {
  const now = context.getNow();
  const { snapshot, isFirstJoin, previousSocketId } = await context.database.transaction(
    async (transaction) => {
      const appointment = await lockOwnAppointment(transaction, callId, user.id);
      await requireJoinableAppointment(transaction, appointment, now);
      const role = getPartyRole(appointment, user.id);
      const previousParticipants = await listConnectedParticipants(transaction, callId);
      const isPeerConnected = previousParticipants.some((participant) => participant.role !== role);

      const connection = { socketId: user.socketId, presence: 'connected', ...media } as const;
      await transaction
        .insert(callParticipants)
        .values({ appointmentId: callId, role, ...connection })
        .onDuplicateKeyUpdate({ set: connection });
      const joinedAtKey = `${role}JoinedAt` as const;
      return {
        snapshot: await createCallRevision(transaction, appointment, {
          status: 'in_progress',
          [joinedAtKey]: appointment[joinedAtKey] ?? now,
          negotiationId: isPeerConnected ? randomUUID() : null,
        }),
        isFirstJoin: appointment[joinedAtKey] === null,
        previousSocketId: previousParticipants.find((participant) => participant.role === role)?.socketId,
      };
    },
    READ_COMMITTED,
  );

  if (previousSocketId && previousSocketId !== user.socketId) {
    context.realtime.emit(previousSocketId, callReplacedEvent, { callId });
  }
  emitCallState(context, snapshot);
  await disconnectSocket(context, user.socketId, callId);
  if (isFirstJoin) await publishAppointmentChange(context, snapshot.appointment);
}

export async function updateCallMedia(
  context: AppContext,
  { callId, ...media }: CallMedia,
  user: SocketUser,
): Promise<void> {
  const snapshot = await context.database.transaction(async (transaction) => {
    const appointment = await lockOwnAppointment(transaction, callId, user.id);
    requireOpenAppointment(appointment);
    if (!(await updateParticipant(transaction, callId, user.socketId, media))) {
      throw createNotJoinedError(callId);
    }
    return createCallRevision(transaction, appointment);
  }, READ_COMMITTED);
  emitCallState(context, snapshot);
}

/** Completes the appointment once both parties have joined, and only leaves the call before that. */
export async function endCall(
  context: AppContext,
  { callId }: { callId: string },
  user: SocketUser,
): Promise<{ status: AppointmentStatus }> {
  const { result, isCompletedNow } = await context.database.transaction(async (transaction) => {
    const appointment = await lockOwnAppointment(transaction, callId, user.id);
    // Both parties often end the call at the same time, so the second request is not an error.
    if (isClosedStatus(appointment.status)) return { result: appointment, isCompletedNow: false };
    if (!(await updateParticipant(transaction, callId, user.socketId, { presence: 'left' }))) {
      throw createNotJoinedError(callId);
    }
    if (!haveBothJoined(appointment)) return { result: appointment, isCompletedNow: false };
    const changes = { status: 'completed', closedAt: context.getNow() } as const;
    return { result: await updateAppointment(transaction, appointment, changes), isCompletedNow: true };
  }, READ_COMMITTED);

  if (isCompletedNow) await publishAppointmentChange(context, result);
  return { status: result.status };
}
