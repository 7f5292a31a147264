import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@/domain/calendar';
import { bookAppointment, createSlots, type Appointment, type Slot } from '@/lib/api/generated';
import { createClinician, createPatient, type Account } from './accounts';
import { createCareLink } from './careTeam';

export const CAPTURE_PERMISSIONS = ['camera', 'microphone'];

export async function createLinkedPatient(clinician: Account): Promise<Account> {
  const patient = await createPatient();
  await createCareLink(patient, clinician, true);
  return patient;
}

export async function publishSlot({ client }: Account, startMs: number): Promise<Slot> {
  const interval = {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + 30 * MINUTE_MS).toISOString(),
  };
  const [slot] = (await createSlots({ client, body: { slots: [interval] } })).data.items;
  if (!slot) throw new Error('createSlots returned no slot');
  return slot;
}

/** Books a visit between two new accounts. By default it can be joined at once. */
export async function createVisit(
  leadTimeMs = 5 * MINUTE_MS,
): Promise<{ clinician: Account; patient: Account; appointment: Appointment; callPath: string }> {
  const clinician = await createClinician();
  const patient = await createLinkedPatient(clinician);
  const slot = await publishSlot(clinician, Date.now() + leadTimeMs);
  const { data: appointment } = await bookAppointment({
    client: patient.client,
    body: { slotId: slot.id, reason: 'Night-time lows' },
  });
  return { clinician, patient, appointment, callPath: `/appointments/${appointment.id}/call` };
}

export function countRemoteFrames(page: Page): Promise<number> {
  return page
    .getByTestId('remote-video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}
