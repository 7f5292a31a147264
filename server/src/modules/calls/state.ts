import { max } from 'date-fns';
import { and, eq, type SQL } from 'drizzle-orm';
import type { UserRole } from '@domain/profile';
import type { AppContext } from '../../context';
import type { QueryExecutor, Transaction } from '../../database/client';
import {
  callParticipants,
  type AppointmentRow,
  type CallParticipantRow,
} from '../../database/schema/appointments';
import { ApiError } from '../../http/errors';
import { updateAppointment } from '../appointments/repository';
import { createIceServers } from './iceServers';
import { callStateEvent } from './schemas';

/** With one fixed offerer, two offers can never collide. */
export const OFFERER_ROLE: UserRole = 'clinician';
export const ANSWERER_ROLE: UserRole = 'patient';

interface CallSnapshot {
  appointment: AppointmentRow;
  participants: CallParticipantRow[];
}

export function createNotJoinedError(callId: string): ApiError {
  return new ApiError('call_not_joined', `This socket is not in call ${callId}; emit call:join`);
}

export function matchConnectedSocket(socketId: string): SQL | undefined {
  return and(eq(callParticipants.socketId, socketId), eq(callParticipants.presence, 'connected'));
}

export function listParticipants(executor: QueryExecutor, callId: string): Promise<CallParticipantRow[]> {
  return executor.select().from(callParticipants).where(eq(callParticipants.appointmentId, callId));
}

export async function listConnectedParticipants(
  executor: QueryExecutor,
  callId: string,
): Promise<CallParticipantRow[]> {
  return (await listParticipants(executor, callId)).filter(({ presence }) => presence === 'connected');
}

/** Returns false if `socketId` is not connected to the call. */
export async function updateParticipant(
  transaction: Transaction,
  callId: string,
  socketId: string,
  changes: Partial<CallParticipantRow>,
): Promise<boolean> {
  const [result] = await transaction
    .update(callParticipants)
    .set(changes)
    .where(and(eq(callParticipants.appointmentId, callId), matchConnectedSocket(socketId)));
  return result.affectedRows > 0;
}

/** Concludes every change to a call. The caller must hold the appointment's row lock. */
export async function createCallRevision(
  transaction: Transaction,
  appointment: AppointmentRow,
  changes: Partial<AppointmentRow> = {},
): Promise<CallSnapshot> {
  const callRevision = appointment.callRevision + 1;
  return {
    appointment: await updateAppointment(transaction, appointment, { ...changes, callRevision }),
    participants: await listParticipants(transaction, appointment.id),
  };
}

export function emitCallState(
  { config, getNow, realtime }: AppContext,
  { appointment, participants }: CallSnapshot,
): void {
  const { id: callId, callRevision, negotiationId, patientJoinedAt, clinicianJoinedAt } = appointment;
  const startedAt =
    patientJoinedAt && clinicianJoinedAt && max([patientJoinedAt, clinicianJoinedAt]).toISOString();
  for (const { socketId, role } of participants.filter(({ presence }) => presence === 'connected')) {
    realtime.emit(socketId, callStateEvent, {
      callId,
      revision: callRevision,
      negotiationId,
      isOfferer: role === OFFERER_ROLE,
      iceServers: createIceServers(config, callId, getNow()),
      peer: participants.find((participant) => participant.role !== role) ?? null,
      startedAt,
    });
  }
}
