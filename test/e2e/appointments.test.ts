import { expect } from '@playwright/test';
import { DAY_MS } from '@/domain/calendar';
import { listAppointments } from '@/lib/api/generated';
import { createClinician } from './support/accounts';
import { getText, pressButton, selectOption } from './support/actions';
import { test } from './support/fixtures';
import { createLinkedPatient, createVisit, publishSlot } from './support/visits';

const TIME_PATTERN = /^\d+:\d+ [AP]M$/;

test('acceptance 8: of two patients who book one slot at once, one sees "Slot just taken"', async ({
  openApp,
}) => {
  const clinician = await createClinician();
  await publishSlot(clinician, Date.now() + DAY_MS);
  const path = `/appointments/book/${clinician.user.id}`;
  const pages = [
    await openApp(await createLinkedPatient(clinician), { path }),
    await openApp(await createLinkedPatient(clinician), { path }),
  ];
  for (const page of pages) await page.getByRole('radio', { name: TIME_PATTERN }).click();

  await Promise.all(pages.map((page) => pressButton(page, /^Book /)));

  const outcomes = await Promise.all(
    pages.map((page) => getText(page, /^(You're booked|Slot just taken)$/).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Slot just taken', "You're booked"]);
  expect((await listAppointments({ client: clinician.client })).data.items).toHaveLength(1);
});

test('a clinician publishes slots and sees a booking without refreshing', async ({ openApp }) => {
  const clinician = await createClinician();
  const clinicianPage = await openApp(clinician, { path: '/clinician/schedule', timezoneId: 'Asia/Dubai' });
  await pressButton(clinicianPage, 'Add slots');
  await pressButton(clinicianPage, 'Add 6 slots');
  await getText(clinicianPage, '6 open').waitFor();

  const patientPage = await openApp(await createLinkedPatient(clinician), {
    path: `/appointments/book/${clinician.user.id}`,
  });
  await patientPage.getByRole('radio', { name: TIME_PATTERN }).first().click();
  await pressButton(patientPage, /^Book /);

  await expect(
    clinicianPage.getByRole('button', { name: '9:00 AM – 9:30 AM Booked by Alex Moreno' }),
  ).toBeVisible();
});

test('a cancelled slot can be booked again', async ({ openApp }) => {
  const { patient } = await createVisit(DAY_MS);
  const page = await openApp(patient, { path: '/patient/care' });
  await selectOption(page, 'Visits');
  await pressButton(page, /Night-time lows/);
  await pressButton(page, /^Cancel visit/);
  await pressButton(page, 'Yes, cancel it');

  await pressButton(page, 'Book');
  await page.getByRole('radio', { name: TIME_PATTERN }).click();
  await pressButton(page, /^Book /);

  await expect(getText(page, "You're booked")).toBeVisible();
});
