import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/calendar';
import { appointmentExpiryJob } from '../../src/modules/appointments/expiryJob';
import { REJOIN_TIMEOUT_MS } from '../../src/modules/calls/presence';
import { createBookedCareTeam, getAppointment, SLOT_DURATION_MS } from '../factories/appointments';
import { createActiveCall, joinCall } from '../factories/calls';
import { emitEvent } from '../support/sockets';
import { clock, context, START_TIME_MS } from '../support/testServer';

async function runJobAfter(durationMs: number): Promise<void> {
  clock.advance(durationMs);
  await appointmentExpiryJob.run(context);
}

async function createCallLeftByPatient() {
  const { patient, appointment } = await createBookedCareTeam(0);
  const { socket } = await joinCall(patient, appointment.callId);
  await emitEvent(socket, 'call:end', { callId: appointment.callId });
  return { patient, appointment };
}

describe('appointment expiry job', () => {
  it.each([
    { title: 'exactly 15 minutes after the start', elapsedMs: 15 * MINUTE_MS, status: 'booked' },
    { title: '1 ms after the join window', elapsedMs: 15 * MINUTE_MS + 1, status: 'missed' },
    { title: 'after 3 days of downtime', elapsedMs: 3 * DAY_MS, status: 'missed' },
  ])('gives an unjoined appointment status $status $title', async ({ elapsedMs, status }) => {
    const { patient, appointment } = await createBookedCareTeam(0);

    await runJobAfter(elapsedMs);

    expect(await getAppointment(patient, appointment.id)).toMatchObject({ status });
  });

  it('keeps an empty call open until its slot ends', async () => {
    const { patient, appointment } = await createCallLeftByPatient();

    await runJobAfter(SLOT_DURATION_MS);

    expect(await getAppointment(patient, appointment.id)).toMatchObject({ status: 'in_progress' });
  });

  it.each([
    ['closes an empty call with one attendee as missed', { status: 'missed' }],
    [
      'keeps who attended a missed call',
      { patientJoinedAt: new Date(START_TIME_MS), clinicianJoinedAt: null },
    ],
  ])('%s', async (_title, expectedFields) => {
    const { patient, appointment } = await createCallLeftByPatient();

    await runJobAfter(SLOT_DURATION_MS + 1);

    expect(await getAppointment(patient, appointment.id)).toMatchObject(expectedFields);
  });

  it('keeps a call with connected participants open after its slot ends', async () => {
    const { patient, appointment } = await createActiveCall();

    await runJobAfter(HOUR_MS);

    expect(await getAppointment(patient, appointment.id)).toMatchObject({ status: 'in_progress' });
  });

  it.each([
    { title: 'within the rejoin timeout', elapsedMs: REJOIN_TIMEOUT_MS - 1, status: 'in_progress' },
    { title: 'after the rejoin timeout', elapsedMs: REJOIN_TIMEOUT_MS, status: 'completed' },
  ])(
    'gives an overrunning call whose sockets were lost status $status $title',
    async ({ elapsedMs, status }) => {
      const { patient, appointment } = await createActiveCall();
      vi.spyOn(context.realtime, 'isConnected').mockResolvedValue(false);
      await runJobAfter(HOUR_MS);

      await runJobAfter(elapsedMs);

      expect(await getAppointment(patient, appointment.id)).toMatchObject({ status });
    },
  );

  it('changes nothing on a second run', async () => {
    const { patient, appointment } = await createBookedCareTeam(0);
    await runJobAfter(HOUR_MS);
    const expectedAppointment = await getAppointment(patient, appointment.id);

    await runJobAfter(HOUR_MS);

    expect(await getAppointment(patient, appointment.id)).toEqual(expectedAppointment);
  });

  it('emits one change from concurrent runs', async () => {
    const { patient } = await createBookedCareTeam(0);
    const emitSpy = vi.spyOn(context.realtime, 'emit');
    clock.advance(HOUR_MS);

    await Promise.all(Array.from({ length: 5 }, () => appointmentExpiryJob.run(context)));

    expect(
      emitSpy.mock.calls.filter(([room, { name }]) => room === patient.id && name === 'appointment:changed'),
    ).toHaveLength(1);
  });
});
