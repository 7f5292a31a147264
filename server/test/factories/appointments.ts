import { assert } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import {
  appointmentSchema,
  scheduleSchema,
  slotListSchema,
  type Appointment,
  type ScheduleSlot,
  type Slot,
} from '../../src/modules/appointments/schemas';
import { parseResponse } from '../support/parseResponse';
import { sendRequest, type TestResponse } from '../support/requests';
import { clock } from '../support/testServer';
import { createCareLink, createCareTeam, createPatient, type TestUser } from './users';

export const SLOT_DURATION_MS = 30 * MINUTE_MS;

export function buildSlot(
  startOffsetMs = DAY_MS,
  durationMs = SLOT_DURATION_MS,
): { start: string; end: string } {
  return { start: clock.getTimestamp(startOffsetMs), end: clock.getTimestamp(startOffsetMs + durationMs) };
}

export async function createSlot(clinician: TestUser, startOffsetMs?: number): Promise<Slot> {
  const response = await sendRequest(clinician, 'post', '/slots', { slots: [buildSlot(startOffsetMs)] });
  const [slot] = parseResponse(slotListSchema, response).items;
  assert(slot);
  return slot;
}

export async function listSlots(clinician: TestUser): Promise<ScheduleSlot[]> {
  return parseResponse(scheduleSchema, await sendRequest(clinician, 'get', '/slots')).items;
}

export function postBooking(patient: TestUser, slotId: string, reason?: string): Promise<TestResponse> {
  return sendRequest(patient, 'post', '/appointments', { slotId, reason });
}

export function postCancellation(user: TestUser, appointmentId: string): Promise<TestResponse> {
  return sendRequest(user, 'post', `/appointments/${appointmentId}/cancel`);
}

export async function getAppointment(user: TestUser, id: string): Promise<Appointment> {
  return parseResponse(appointmentSchema, await sendRequest(user, 'get', `/appointments/${id}`));
}

export async function createLinkedPatient(clinician: TestUser): Promise<TestUser> {
  const patient = await createPatient();
  await createCareLink(patient, clinician);
  return patient;
}

export async function createAppointment(
  { patient, clinician }: { patient: TestUser; clinician: TestUser },
  startOffsetMs?: number,
): Promise<{ slot: Slot; appointment: Appointment }> {
  const slot = await createSlot(clinician, startOffsetMs);
  return { slot, appointment: parseResponse(appointmentSchema, await postBooking(patient, slot.id)) };
}

/** Creates a care team with one booked appointment, by default 24 hours ahead. */
export async function createBookedCareTeam(startOffsetMs?: number) {
  const careTeam = await createCareTeam();
  return { ...careTeam, ...(await createAppointment(careTeam, startOffsetMs)) };
}
