import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { callStateEvent } from '../../src/modules/calls/schemas';
import {
  createAppointment,
  createBookedCareTeam,
  createLinkedPatient,
  getAppointment,
  postCancellation,
  SLOT_DURATION_MS,
} from '../factories/appointments';
import { createActiveCall, joinCall, waitForCallState } from '../factories/calls';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { clock, startTestServer } from '../support/testServer';

const SUCCESS = { data: null };
const OUTSIDE_JOIN_WINDOW = { error: { code: 'outside_join_window' } };

describe('call:join', () => {
  it.each([
    {
      title: 'refuses a join 1 ms before the window',
      offsetMs: -10 * MINUTE_MS - 1,
      expected: OUTSIDE_JOIN_WINDOW,
    },
    { title: 'accepts a join 10 minutes early', offsetMs: -10 * MINUTE_MS, expected: SUCCESS },
    { title: 'accepts a join 15 minutes late', offsetMs: 15 * MINUTE_MS, expected: SUCCESS },
    {
      title: 'refuses a join 1 ms after the window',
      offsetMs: 15 * MINUTE_MS + 1,
      expected: OUTSIDE_JOIN_WINDOW,
    },
  ])('$title', async ({ offsetMs, expected }) => {
    const { patient, appointment } = await createBookedCareTeam();
    clock.nowMs = appointment.start.getTime() + offsetMs;

    const result = await emitEvent(await connectSocket(patient), 'call:join', { callId: appointment.callId });

    expect(result).toMatchObject(expected);
  });

  it("refuses the clinician's other patient", async () => {
    const { clinician, appointment } = await createBookedCareTeam(0);
    const socket = await connectSocket(await createLinkedPatient(clinician));

    expect(await emitEvent(socket, 'call:join', { callId: appointment.callId })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('refuses a cancelled appointment', async () => {
    const { patient, clinician, appointment } = await createBookedCareTeam(0);
    await postCancellation(clinician, appointment.id);

    const result = await emitEvent(await connectSocket(patient), 'call:join', { callId: appointment.callId });

    expect(result).toMatchObject({ error: { code: 'appointment_closed', details: { status: 'cancelled' } } });
  });

  it('sets in_progress on the first join', async () => {
    const { patient, appointment } = await createBookedCareTeam(0);

    await joinCall(patient, appointment.callId);

    expect(await getAppointment(patient, appointment.id)).toMatchObject({ status: 'in_progress' });
  });

  it('starts no negotiation without a peer', async () => {
    const { clinician, appointment } = await createBookedCareTeam(0);

    const { state } = await joinCall(clinician, appointment.callId);

    expect(state).toMatchObject({ negotiationId: null, peer: null, startedAt: null });
  });

  it.each([
    ['patient', 'clinician'],
    ['clinician', 'patient'],
  ] as const)(
    'makes the clinician the offerer when the %s joins before the %s',
    async (firstRole, secondRole) => {
      const { appointment, ...careTeam } = await createBookedCareTeam(0);

      const first = await joinCall(careTeam[firstRole], appointment.callId);
      const second = await joinCall(careTeam[secondRole], appointment.callId);

      expect({ [firstRole]: first.state.isOfferer, [secondRole]: second.state.isOfferer }).toEqual({
        patient: false,
        clinician: true,
      });
    },
  );

  it('gives both parties the same negotiation when they join concurrently', async () => {
    const { patient, clinician, appointment } = await createBookedCareTeam(0);
    const sockets = await Promise.all([connectSocket(patient), connectSocket(clinician)]);
    const negotiationIds: string[] = [];
    for (const socket of sockets) {
      socket.on('call:state', (state: unknown) => {
        const { negotiationId } = callStateEvent.payload.parse(state);
        if (negotiationId) negotiationIds.push(negotiationId);
      });
    }

    await Promise.all(
      sockets.map((socket) => emitEvent(socket, 'call:join', { callId: appointment.callId })),
    );

    await vi.waitUntil(() => negotiationIds.length === 2, { timeout: 10_000 });
    expect(negotiationIds[0]).toBe(negotiationIds[1]);
  });

  it("tells the peer of the socket's previous call", async () => {
    const { clinician, sockets } = await createActiveCall();
    const patient = await createLinkedPatient(clinician);
    const { appointment } = await createAppointment({ patient, clinician }, SLOT_DURATION_MS);
    clock.advance(SLOT_DURATION_MS);
    const previousCallState = waitForCallState(sockets.patient);

    await emitEvent(sockets.clinician, 'call:join', { callId: appointment.callId });

    expect(await previousCallState).toMatchObject({ peer: { presence: 'disconnected' } });
  });
});

describe('reconnection', () => {
  it('reports a dropped socket to the peer and keeps the negotiation', async () => {
    const { sockets, negotiationId } = await createActiveCall();

    sockets.patient.close();

    expect(await waitForCallState(sockets.clinician)).toMatchObject({
      negotiationId,
      peer: { presence: 'disconnected' },
    });
  });

  it('starts a new negotiation on a rejoin after the join window', async () => {
    const { patient, sockets, callId, negotiationId } = await createActiveCall();
    sockets.patient.close();
    await waitForCallState(sockets.clinician);
    clock.advance(20 * MINUTE_MS);

    const [peerState] = await Promise.all([waitForCallState(sockets.clinician), joinCall(patient, callId)]);

    expect([null, negotiationId]).not.toContain(peerState.negotiationId);
  });

  it('resumes the call on another server instance', async () => {
    const { patient, callId } = await createActiveCall();
    const { serverUrl } = await startTestServer();

    const { state } = await joinCall({ ...patient, serverUrl }, callId);

    expect(state).toMatchObject({ revision: 3, peer: { presence: 'connected' } });
  });

  it('keeps startedAt on a rejoin', async () => {
    const { patient, appointment, callId } = await createActiveCall();
    clock.advance(MINUTE_MS);

    const { state } = await joinCall(patient, callId);

    expect(state.startedAt).toBe(appointment.start.toISOString());
  });

  it("emits call:replaced to the user's previous socket", async () => {
    const { patient, sockets, callId } = await createActiveCall();
    const replacement = waitForEvent(sockets.patient, 'call:replaced');

    await joinCall(patient, callId);

    expect(await replacement).toEqual({ callId });
  });

  it('refuses call:end from a replaced socket', async () => {
    const { patient, sockets, callId } = await createActiveCall();
    await joinCall(patient, callId);

    expect(await emitEvent(sockets.patient, 'call:end', { callId })).toMatchObject({
      error: { code: 'call_not_joined' },
    });
  });
});
