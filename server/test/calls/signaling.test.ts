import { describe, expect, it } from 'vitest';
import { createBookedCareTeam, getAppointment } from '../factories/appointments';
import { createActiveCall, joinCall, waitForCallState } from '../factories/calls';
import { createClinician } from '../factories/users';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';

const sdp = 'v=0\r\n';
const candidate = { candidate: 'candidate:1 1 udp 1 192.0.2.1 9 typ host', sdpMid: '0', sdpMLineIndex: 0 };

describe('relayed events', () => {
  it.each([
    ['call:offer', 'clinician', 'patient', { sdp }],
    ['call:answer', 'patient', 'clinician', { sdp }],
    ['call:ice', 'clinician', 'patient', { candidate }],
    ['call:ice', 'patient', 'clinician', { candidate }],
  ] as const)('forwards %s from the %s to the %s', async (eventName, senderRole, recipientRole, fields) => {
    const { sockets, callId, negotiationId } = await createActiveCall();
    const signal = { callId, negotiationId, ...fields };
    const receivedSignal = waitForEvent(sockets[recipientRole], eventName);

    await emitEvent(sockets[senderRole], eventName, signal);

    expect(await receivedSignal).toEqual(signal);
  });

  it('refuses an offer from the answerer', async () => {
    const { sockets, callId, negotiationId } = await createActiveCall();

    const result = await emitEvent(sockets.patient, 'call:offer', { callId, negotiationId, sdp });

    expect(result).toMatchObject({ error: { code: 'forbidden' } });
  });

  it('refuses a socket that is not in the call', async () => {
    const { callId, negotiationId } = await createActiveCall();
    const socket = await connectSocket(await createClinician());

    const result = await emitEvent(socket, 'call:offer', { callId, negotiationId, sdp });

    expect(result).toMatchObject({ error: { code: 'call_not_joined' } });
  });

  it('refuses a signal from the negotiation before a rejoin', async () => {
    const { patient, sockets, callId, negotiationId } = await createActiveCall();
    await joinCall(patient, callId);

    const result = await emitEvent(sockets.clinician, 'call:ice', { callId, negotiationId, candidate });

    expect(result).toMatchObject({ error: { code: 'stale_negotiation' } });
  });

  it('refuses a signal after the call has ended', async () => {
    const { sockets, callId, negotiationId } = await createActiveCall();
    await emitEvent(sockets.patient, 'call:end', { callId });

    const result = await emitEvent(sockets.clinician, 'call:offer', { callId, negotiationId, sdp });

    expect(result).toMatchObject({ error: { code: 'call_not_joined' } });
  });

  it('refuses an oversized session description', async () => {
    const { sockets, callId, negotiationId } = await createActiveCall();

    const result = await emitEvent(sockets.clinician, 'call:offer', {
      callId,
      negotiationId,
      sdp: 'a'.repeat(70_000),
    });

    expect(result).toMatchObject({ error: { code: 'invalid_request' } });
  });
});

describe('call:media', () => {
  it.each([
    { isMuted: true, isCameraOff: false },
    { isMuted: false, isCameraOff: true },
    { isMuted: false, isCameraOff: false },
  ])('reports %o to the peer', async (media) => {
    const { sockets, callId } = await createActiveCall();
    const peerState = waitForCallState(sockets.clinician);

    await emitEvent(sockets.patient, 'call:media', { callId, ...media });

    expect((await peerState).peer).toEqual({ presence: 'connected', ...media });
  });

  it('reports an earlier mute to a peer that joins later', async () => {
    const { patient, clinician, appointment } = await createBookedCareTeam(0);
    const { socket } = await joinCall(patient, appointment.callId);
    await emitEvent(socket, 'call:media', { callId: appointment.callId, isMuted: true });

    const { state } = await joinCall(clinician, appointment.callId);

    expect(state.peer).toMatchObject({ isMuted: true });
  });
});

describe('call:end', () => {
  it('only leaves the call until both parties have joined', async () => {
    const { patient, clinician, appointment } = await createBookedCareTeam(0);
    const { socket } = await joinCall(patient, appointment.callId);

    const result = await emitEvent(socket, 'call:end', { callId: appointment.callId });

    expect(result).toEqual({ data: { status: 'in_progress' } });
    expect((await joinCall(clinician, appointment.callId)).state.peer).toMatchObject({ presence: 'left' });
  });

  it('completes the appointment for the peer after both parties have joined', async () => {
    const { patient, appointment, sockets, callId } = await createActiveCall();
    const callEnd = waitForEvent(sockets.patient, 'call:end');

    await emitEvent(sockets.clinician, 'call:end', { callId });

    expect(await callEnd).toEqual({ callId, status: 'completed' });
    expect(await getAppointment(patient, appointment.id)).toMatchObject({ status: 'completed' });
  });

  it('succeeds for both parties when they end concurrently', async () => {
    const { sockets, callId } = await createActiveCall();

    const results = await Promise.all(
      Object.values(sockets).map((socket) => emitEvent(socket, 'call:end', { callId })),
    );

    expect(results).toEqual(Array(2).fill({ data: { status: 'completed' } }));
  });
});
