import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@domain/calendar';
import {
  createBookedCareTeam,
  createLinkedPatient,
  listSlots,
  postBooking,
  postCancellation,
} from '../factories/appointments';
import { createActiveCall } from '../factories/calls';
import { getError } from '../support/requests';
import { emitEvent, waitForEvent } from '../support/sockets';
import { clock } from '../support/testServer';

describe('cancellation by the patient', () => {
  it('succeeds exactly 2 hours before the start', async () => {
    const { patient, appointment } = await createBookedCareTeam(2 * HOUR_MS);

    const response = await postCancellation(patient, appointment.id);

    expect(response.body).toMatchObject({ status: 'cancelled', cancelledBy: 'patient' });
  });

  it('is refused 1 ms after the deadline', async () => {
    const { patient, appointment } = await createBookedCareTeam(2 * HOUR_MS);
    clock.advance(1);

    const response = await postCancellation(patient, appointment.id);

    expect(getError(response)).toEqual({ status: 409, code: 'cancellation_deadline_passed' });
  });

  it('succeeds as a retry after the deadline', async () => {
    const { patient, appointment } = await createBookedCareTeam(2 * HOUR_MS);
    await postCancellation(patient, appointment.id);
    clock.advance(MINUTE_MS);

    expect((await postCancellation(patient, appointment.id)).status).toBe(200);
  });

  it('reopens the slot for another patient', async () => {
    const { patient, clinician, slot, appointment } = await createBookedCareTeam();
    await postCancellation(patient, appointment.id);

    const response = await postBooking(await createLinkedPatient(clinician), slot.id);

    expect(response.body).toMatchObject({ slotId: slot.id, status: 'booked' });
  });

  it('reopens the slot for the same patient', async () => {
    const { patient, slot, appointment } = await createBookedCareTeam();
    await postCancellation(patient, appointment.id);

    expect((await postBooking(patient, slot.id)).body).toMatchObject({ status: 'booked' });
  });
});

describe('cancellation by the clinician', () => {
  it("succeeds after the patient's deadline", async () => {
    const { clinician, appointment } = await createBookedCareTeam(MINUTE_MS);

    const response = await postCancellation(clinician, appointment.id);

    expect(response.body).toMatchObject({ status: 'cancelled', cancelledBy: 'clinician' });
  });

  it('withdraws the slot', async () => {
    const { clinician, appointment } = await createBookedCareTeam();

    await postCancellation(clinician, appointment.id);

    expect(await listSlots(clinician)).toEqual([]);
  });

  it('ends a call in progress', async () => {
    const { clinician, appointment, callId, sockets } = await createActiveCall();
    const callEnd = waitForEvent(sockets.patient, 'call:end');

    await postCancellation(clinician, appointment.id);

    expect(await callEnd).toEqual({ callId, status: 'cancelled' });
  });

  it('is refused for a completed appointment', async () => {
    const { clinician, appointment, callId, sockets } = await createActiveCall();
    await emitEvent(sockets.patient, 'call:end', { callId });

    expect(getError(await postCancellation(clinician, appointment.id))).toEqual({
      status: 409,
      code: 'appointment_closed',
    });
  });
});
