import { inArray } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { canJoinAppointment } from '@domain/appointments';
import { DAY_MS, HOUR_MS } from '@domain/calendar';
import { seedAccount } from '../../dev/seed/accounts';
import { seedAppointments } from '../../dev/seed/appointments';
import { DIETITIAN, PHYSICIAN, SENSOR_PATIENT } from '../../dev/seed/testLogins';
import { users } from '../../src/database/schema/users';
import { listAppointments } from '../../src/modules/appointments/queries';
import { listSlots } from '../../src/modules/appointments/slots';
import { createCareLink, createUserSession } from '../factories/users';
import { clock, context, database } from '../support/testServer';

async function seedCareTeamWithAppointments(): Promise<void> {
  const accounts = [SENSOR_PATIENT, PHYSICIAN, DIETITIAN];
  const userIds = accounts.map(({ id }) => id);
  onTestFinished(async () => {
    await database.delete(users).where(inArray(users.id, userIds));
  });
  for (const account of accounts) await seedAccount(context, account);
  const patient = await createUserSession(SENSOR_PATIENT);
  for (const clinician of [PHYSICIAN, DIETITIAN]) {
    await createCareLink(patient, await createUserSession(clinician));
  }
  await seedAppointments(context);
}

describe('appointment seed', () => {
  it.each([0, HOUR_MS, 30 * DAY_MS])(
    'provides one joinable visit on a restart after %i ms',
    async (elapsedMs) => {
      await seedCareTeamWithAppointments();
      clock.advance(elapsedMs);

      await seedAppointments(context);

      const { items } = await listAppointments(context, SENSOR_PATIENT.id, { period: 'upcoming', limit: 10 });
      expect(items.filter((item) => canJoinAppointment(item, context.getNow()))).toMatchObject([
        { clinicianId: PHYSICIAN.id },
      ]);
    },
  );

  it.each([PHYSICIAN, DIETITIAN])('changes no slot of $email on a second run', async ({ id }) => {
    await seedCareTeamWithAppointments();
    const expectedSlots = await listSlots(context, id, {});

    await seedAppointments(context);

    expect(await listSlots(context, id, {})).toEqual(expectedSlots);
  });
});
