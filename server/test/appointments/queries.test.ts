import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { USER_ROLES } from '@domain/profile';
import { appointmentPageSchema } from '../../src/modules/appointments/schemas';
import { createAppointment, getAppointment, postCancellation } from '../factories/appointments';
import { createCareTeam, type TestUser } from '../factories/users';
import { parseResponse } from '../support/parseResponse';
import { sendRequest } from '../support/requests';

async function listAppointmentIds(user: TestUser, query: string) {
  const page = parseResponse(appointmentPageSchema, await sendRequest(user, 'get', `/appointments?${query}`));
  return { ids: page.items.map(({ id }) => id), nextCursor: page.nextCursor };
}

async function createThreeAppointments() {
  const careTeam = await createCareTeam();
  const bookDay = async (dayOffset: number) =>
    (await createAppointment(careTeam, dayOffset * DAY_MS)).appointment.id;
  const [firstId, secondId, thirdId] = await Promise.all([bookDay(1), bookDay(2), bookDay(3)]);
  return { careTeam, firstId, secondId, thirdId };
}

describe.each(USER_ROLES)('GET /appointments as a %s', (role) => {
  it('lists open appointments as upcoming, earliest first', async () => {
    const { careTeam, firstId, secondId, thirdId } = await createThreeAppointments();
    await postCancellation(careTeam.patient, secondId);

    expect((await listAppointmentIds(careTeam[role], 'period=upcoming')).ids).toEqual([firstId, thirdId]);
  });

  it('lists closed appointments as past, latest first', async () => {
    const { careTeam, firstId, thirdId } = await createThreeAppointments();
    await postCancellation(careTeam.patient, firstId);
    await postCancellation(careTeam.clinician, thirdId);

    expect((await listAppointmentIds(careTeam[role], 'period=past')).ids).toEqual([thirdId, firstId]);
  });

  it('continues from the cursor', async () => {
    const { careTeam, thirdId } = await createThreeAppointments();
    const { nextCursor } = await listAppointmentIds(careTeam[role], 'limit=2');

    const page = await listAppointmentIds(careTeam[role], `limit=2&cursor=${String(nextCursor)}`);

    expect(page).toEqual({ ids: [thirdId], nextCursor: null });
  });
});

describe('GET /appointments/{id}', () => {
  it.each([true, false])("returns the care link's reportConsent of %s", async (reportConsent) => {
    const careTeam = await createCareTeam({ reportConsent });
    const { appointment } = await createAppointment(careTeam);

    expect(await getAppointment(careTeam.clinician, appointment.id)).toMatchObject({ reportConsent });
  });
});
