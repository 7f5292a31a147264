import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/calendar';
import { MAX_SLOTS_PER_REQUEST } from '@domain/slots';
import {
  buildSlot,
  createBookedCareTeam,
  createLinkedPatient,
  createSlot,
  listSlots,
  SLOT_DURATION_MS,
} from '../factories/appointments';
import { createCareTeam, createClinician, createPatient, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

function postSlots(clinician: TestUser, slots: object[]) {
  return sendRequest(clinician, 'post', '/slots', { slots });
}

describe('POST /slots', () => {
  it('creates adjacent slots', async () => {
    const slots = [buildSlot(HOUR_MS), buildSlot(HOUR_MS + SLOT_DURATION_MS)];

    const response = await postSlots(await createClinician(), slots);

    expect(response.body).toMatchObject({ items: slots.map((slot) => ({ ...slot, booked: false })) });
  });

  it('refuses a slot that starts in the past', async () => {
    const response = await postSlots(await createClinician(), [buildSlot(-1)]);

    expect(getError(response)).toEqual({ status: 400, code: 'slot_in_past' });
  });

  it.each([
    [-30, 400],
    [4, 400],
    [5, 200],
    [240, 200],
    [241, 400],
  ])('answers a duration of %i minutes with %i', async (durationMinutes, expectedStatus) => {
    const response = await postSlots(await createClinician(), [
      buildSlot(DAY_MS, durationMinutes * MINUTE_MS),
    ]);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [0, 400],
    [MAX_SLOTS_PER_REQUEST, 200],
    [MAX_SLOTS_PER_REQUEST + 1, 400],
  ])('answers %i slots with %i', async (slotCount, expectedStatus) => {
    const slots = Array.from({ length: slotCount }, (_, index) => buildSlot(index * HOUR_MS));

    const response = await postSlots(await createClinician(), slots);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses slots that overlap each other', async () => {
    const response = await postSlots(await createClinician(), [
      buildSlot(HOUR_MS),
      buildSlot(HOUR_MS + MINUTE_MS),
    ]);

    expect(getError(response)).toEqual({ status: 409, code: 'slot_overlap' });
  });

  it('names the slot that overlaps an existing one', async () => {
    const clinician = await createClinician();
    await createSlot(clinician, HOUR_MS);
    const overlappingSlot = buildSlot(HOUR_MS - MINUTE_MS);

    const response = await postSlots(clinician, [buildSlot(DAY_MS), overlappingSlot]);

    expect(response.body).toHaveProperty('error.details.overlappingStarts', [overlappingSlot.start]);
  });

  it('creates no slot when one overlaps an existing one', async () => {
    const clinician = await createClinician();
    await createSlot(clinician, HOUR_MS);

    await postSlots(clinician, [buildSlot(DAY_MS), buildSlot(HOUR_MS - MINUTE_MS)]);

    expect(await listSlots(clinician)).toHaveLength(1);
  });

  it('creates one slot from concurrent identical requests', async () => {
    const clinician = await createClinician();

    const responses = await Promise.all(Array.from({ length: 4 }, () => postSlots(clinician, [buildSlot()])));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('GET /slots', () => {
  it('names the appointment and patient of a booked slot', async () => {
    const { clinician, appointment } = await createBookedCareTeam();

    expect(await listSlots(clinician)).toMatchObject([
      { booked: true, appointmentId: appointment.id, patientName: 'Sam Kim' },
    ]);
  });

  it('includes a slot that starts at from and excludes one that starts at to', async () => {
    const clinician = await createClinician();
    const { start, end } = buildSlot(HOUR_MS, HOUR_MS);
    await postSlots(clinician, [buildSlot(0), buildSlot(HOUR_MS), buildSlot(2 * HOUR_MS)]);

    const response = await sendRequest(clinician, 'get', `/slots?from=${start}&to=${end}`);

    expect(response.body).toMatchObject({ items: [{ start }] });
  });

  it.each([-1, 93])('refuses a window of %i days', async (dayCount) => {
    const response = await sendRequest(
      await createClinician(),
      'get',
      `/slots?to=${clock.getTimestamp(dayCount * DAY_MS)}`,
    );

    expect(response.status).toBe(400);
  });
});

describe('GET /clinicians/{clinicianId}/slots', () => {
  it('marks a booked slot without identifying its patient', async () => {
    const { clinician, slot } = await createBookedCareTeam();

    const response = await sendRequest(
      await createLinkedPatient(clinician),
      'get',
      `/clinicians/${clinician.id}/slots`,
    );

    expect(response.body).toHaveProperty('items', [
      { id: slot.id, clinicianId: clinician.id, ...buildSlot(), booked: true },
    ]);
  });

  it('omits a slot that has started, even if the window includes it', async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician, 0);
    clock.advance(1);

    const response = await sendRequest(
      patient,
      'get',
      `/clinicians/${clinician.id}/slots?from=${slot.start.toISOString()}`,
    );

    expect(response.body).toMatchObject({ items: [] });
  });

  it('refuses a patient without a care link', async () => {
    const clinician = await createClinician();

    const response = await sendRequest(await createPatient(), 'get', `/clinicians/${clinician.id}/slots`);

    expect(getError(response)).toEqual({ status: 403, code: 'care_link_required' });
  });
});

describe('DELETE /slots/{id}', () => {
  it('deletes an open slot', async () => {
    const clinician = await createClinician();
    const slot = await createSlot(clinician);

    await sendRequest(clinician, 'delete', `/slots/${slot.id}`);

    expect(await listSlots(clinician)).toEqual([]);
  });

  it('refuses a booked slot', async () => {
    const { clinician, slot } = await createBookedCareTeam();

    const response = await sendRequest(clinician, 'delete', `/slots/${slot.id}`);

    expect(getError(response)).toEqual({ status: 409, code: 'slot_taken' });
  });
});
