import type { Socket } from 'socket.io-client';
import { expect } from 'vitest';
import type { z } from 'zod';
import { callStateEvent } from '../../src/modules/calls/schemas';
import type { Caller } from '../support/requests';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { createBookedCareTeam } from './appointments';

type CallState = z.output<typeof callStateEvent.payload>;

export async function waitForCallState(socket: Socket): Promise<CallState> {
  return callStateEvent.payload.parse(await waitForEvent(socket, callStateEvent.name));
}

/** Connects a new socket, joins the call and returns the resulting state. */
export async function joinCall(
  caller: Caller,
  callId: string,
): Promise<{ socket: Socket; state: CallState }> {
  const socket = await connectSocket(caller);
  const state = waitForCallState(socket);
  expect(await emitEvent(socket, 'call:join', { callId })).toEqual({ data: null });
  return { socket, state: await state };
}

/** Creates an appointment that starts now and that both parties have joined. */
export async function createActiveCall() {
  const careTeam = await createBookedCareTeam(0);
  const { callId } = careTeam.appointment;
  const { socket: patientSocket } = await joinCall(careTeam.patient, callId);
  const [{ negotiationId }, { socket: clinicianSocket }] = await Promise.all([
    waitForCallState(patientSocket),
    joinCall(careTeam.clinician, callId),
  ]);
  return {
    ...careTeam,
    callId,
    negotiationId,
    sockets: { patient: patientSocket, clinician: clinicianSocket },
  };
}
