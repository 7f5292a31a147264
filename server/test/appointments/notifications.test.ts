import { describe, expect, it, vi } from 'vitest';
import {
  createAppointment,
  createBookedCareTeam,
  createSlot,
  postBooking,
  postCancellation,
} from '../factories/appointments';
import { createCareTeam } from '../factories/users';
import { sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { context, sentEmails, sentPushes } from '../support/testServer';

describe('booking notifications', () => {
  it('notifies the clinician once when the booking is retried', async () => {
    const { patient, clinician, slot, appointment } = await createBookedCareTeam();

    await postBooking(patient, slot.id);

    expect(sentPushes).toEqual([
      { userId: clinician.id, payload: { type: 'appointment_booked', resourceId: appointment.id } },
    ]);
    expect(sentEmails).toMatchObject([{ to: clinician.email }]);
  });

  it.each([
    { language: 'en', timezone: 'America/New_York', expectedTime: /Saturday, January 9.*9:00\sAM EST/ },
    { language: 'es', timezone: 'Europe/Madrid', expectedTime: /sábado, 9 de enero.*15:00/ },
  ])(
    'writes the e-mail in $language with the time in $timezone',
    async ({ language, timezone, expectedTime }) => {
      const careTeam = await createCareTeam();
      await sendRequest(careTeam.clinician, 'patch', '/me', { language, timezone });

      await createAppointment(careTeam);

      expect(sentEmails[0]?.text).toMatch(expectedTime);
    },
  );

  it("omits the reason and the patient's name from the e-mail", async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician);

    await postBooking(patient, slot.id, 'Night-time lows');

    expect(sentEmails[0]?.text).not.toMatch(/lows|Sam/);
  });

  it('emits appointment:changed to both parties', async () => {
    const careTeam = await createCareTeam();
    const sockets = await Promise.all([connectSocket(careTeam.patient), connectSocket(careTeam.clinician)]);
    const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'appointment:changed')));

    const { appointment } = await createAppointment(careTeam);

    expect(await events).toEqual(Array(2).fill({ id: appointment.id, status: 'booked' }));
  });

  it('books the slot when e-mail and push delivery fail', async () => {
    const { patient, clinician } = await createCareTeam();
    const slot = await createSlot(clinician);
    vi.spyOn(context.mailer, 'sendEmail').mockRejectedValue(new Error('ECONNREFUSED'));
    vi.spyOn(context.pushSender, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

    expect((await postBooking(patient, slot.id)).status).toBe(200);
  });
});

describe('cancellation notifications', () => {
  it.each([
    ['patient', 'clinician'],
    ['clinician', 'patient'],
  ] as const)('sends a cancellation by the %s to the %s', async (senderRole, recipientRole) => {
    const { appointment, ...careTeam } = await createBookedCareTeam();
    const recipient = careTeam[recipientRole];

    await postCancellation(careTeam[senderRole], appointment.id);

    expect(sentPushes.slice(1)).toEqual([
      { userId: recipient.id, payload: { type: 'appointment_cancelled', resourceId: appointment.id } },
    ]);
    expect(sentEmails.slice(1)).toMatchObject([
      { to: recipient.email, subject: 'Your video visit was cancelled' },
    ]);
  });
});
