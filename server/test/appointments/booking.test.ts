import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_APPOINTMENT_REASON_LENGTH } from '@domain/appointments';
import { DAY_MS } from '@domain/calendar';
import {
  buildSlot,
  createBookedCareTeam,
  createLinkedPatient,
  createSlot,
  postBooking,
  SLOT_DURATION_MS,
} from '../factories/appointments';
import {
  createCareLink,
  createCareTeam,
  createClinician,
  createPatient,
  type TestUser,
} from '../factories/users';
import { getError } from '../support/requests';
import { clock } from '../support/testServer';

async function createSlotOfNewClinician(patient: TestUser, startOffsetMs: number) {
  const clinician = await createClinician();
  await createCareLink(patient, clinician);
  return createSlot(clinician, startOffsetMs);
}

describe('POST /appointments', () => {
  it('books an open slot', async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician);

    const response = await postBooking(patient, slot.id, ' Night-time lows ');

    expect(response.body).toMatchObject({
      ...buildSlot(),
      slotId: slot.id,
      status: 'booked',
      reason: 'Night-time lows',
      patient: { id: patient.id, displayName: 'Sam Kim' },
      clinician: { id: clinician.id, displayName: 'Dr. Ana Rivera', specialty: 'physician' },
    });
  });

  it.each(['invited', 'revoked', 'removed'] as const)(
    'refuses a care link with status %s',
    async (status) => {
      const { patient, clinician } = await createCareTeam({ status });
      const slot = await createSlot(clinician);

      expect(getError(await postBooking(patient, slot.id))).toEqual({
        status: 403,
        code: 'care_link_required',
      });
    },
  );

  it('refuses a slot that has started', async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician, 0);
    clock.advance(1);

    expect(getError(await postBooking(patient, slot.id))).toEqual({ status: 400, code: 'slot_in_past' });
  });

  it('returns 404 for an unknown slot', async () => {
    expect((await postBooking(await createPatient(), randomUUID())).status).toBe(404);
  });

  it('refuses a reason over the length limit', async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician);

    const response = await postBooking(patient, slot.id, 'a'.repeat(MAX_APPOINTMENT_REASON_LENGTH + 1));

    expect(response.status).toBe(400);
  });

  it.each([
    {
      title: "refuses a slot that overlaps the patient's appointment",
      gapMs: -1,
      expectedCode: 'appointment_overlap',
    },
    { title: "books a slot adjacent to the patient's appointment", gapMs: 0, expectedCode: undefined },
  ])('$title', async ({ gapMs, expectedCode }) => {
    const { patient } = await createBookedCareTeam(DAY_MS);
    const slot = await createSlotOfNewClinician(patient, DAY_MS + SLOT_DURATION_MS + gapMs);

    expect(getError(await postBooking(patient, slot.id)).code).toBe(expectedCode);
  });

  it('returns the same appointment on a retry', async () => {
    const { patient, slot, appointment } = await createBookedCareTeam();

    expect((await postBooking(patient, slot.id)).body).toMatchObject({ id: appointment.id });
  });

  it('gives 50 concurrent bookings of one slot one success and 49 conflicts', async () => {
    const clinician = await createClinician();
    const slot = await createSlot(clinician);
    const patients = await Promise.all(Array.from({ length: 50 }, () => createLinkedPatient(clinician)));

    const responses = await Promise.all(patients.map((patient) => postBooking(patient, slot.id)));

    const failures = responses.filter(({ status }) => status !== 200).map(getError);
    expect(failures).toEqual(Array(49).fill({ status: 409, code: 'slot_taken' }));
  });

  it("accepts one of a patient's concurrent bookings of overlapping slots", async () => {
    const patient = await createPatient();
    const slots = await Promise.all(
      Array.from({ length: 4 }, () => createSlotOfNewClinician(patient, DAY_MS)),
    );

    const responses = await Promise.all(slots.map((slot) => postBooking(patient, slot.id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});
