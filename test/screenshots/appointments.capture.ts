import { DAY_MS } from '@/domain/calendar';
import { bookAppointment } from '@/lib/api/generated';
import { createClinician, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { createLinkedPatient, publishSlot } from '@/test/e2e/support/visits';
import { captureScreen, captureSheet } from './captureScreen';

const VISITS_PATH = '/patient/care?section=visits';

test("a patient's visits", async ({ openApp }) => {
  const page = await openApp(await signIn('sam@evenday.test'), { path: VISITS_PATH });
  await getText(page, 'Join visit').waitFor();
  await captureScreen(page, 'appointments/upcoming');
  await captureSheet(page, 'appointments/member-sheet', getButton(page, 'Book'));
  await page.reload();
  await selectOption(page, 'Past');
  await captureScreen(page, 'appointments/past');
  await pressButton(page, /Missed/);
  await captureScreen(page, 'appointments/details-missed');
  await pressButton(page, 'Book');
  await page.getByRole('radio', { name: /open$/ }).nth(1).click();
  await page
    .getByRole('radio', { name: /[AP]M$/ })
    .nth(1)
    .click();
  await page.getByLabel('What would you like to talk about?').fill('Night-time lows');
  await captureScreen(page, 'appointments/booking');
});

test("a clinician's schedule", async ({ openApp }) => {
  const page = await openApp(await signIn('rivera@evenday.test'), { path: '/clinician/schedule' });
  await getText(page, 'Join visit').waitFor();
  await captureScreen(page, 'appointments/schedule');
  await selectOption(page, 'Slots');
  await captureScreen(page, 'appointments/slots-booked');
  await page.getByRole('radio', { name: /open$/ }).first().click();
  await captureScreen(page, 'appointments/slots');
  await pressButton(page, 'Add');
  await selectOption(page, '4 weeks');
  await captureScreen(page, 'appointments/add-slots');
});

test('booking and cancelling', async ({ openApp }) => {
  const clinician = await createClinician();
  const takenSlot = await publishSlot(clinician, Date.now() + DAY_MS);
  await publishSlot(clinician, Date.now() + 2 * DAY_MS);
  const page = await openApp(await createLinkedPatient(clinician), { path: VISITS_PATH });
  await getText(page, 'No upcoming visits').waitFor();
  await captureScreen(page, 'appointments/empty');
  await pressButton(page, 'Book a visit');
  await page.getByRole('radio', { name: /[AP]M$/ }).click();
  const { client } = await createLinkedPatient(clinician);
  await bookAppointment({ client, body: { slotId: takenSlot.id } });
  await pressButton(page, /^Book /);
  await captureScreen(page, 'appointments/slot-taken');
  await page.getByRole('radio', { name: /open$/ }).click();
  await page.getByRole('radio', { name: /[AP]M$/ }).click();
  await pressButton(page, /^Book /);
  await captureScreen(page, 'appointments/booked');
  await pressButton(page, 'View visit');
  await captureScreen(page, 'appointments/details');
  await captureSheet(page, 'appointments/cancel-sheet', getButton(page, /^Cancel visit/));
});

test('a schedule without content', async ({ openApp }) => {
  const page = await openApp(await createClinician(), {
    path: '/clinician/schedule',
    preparePage: (newPage) => newPage.route(/period=upcoming/, () => undefined),
  });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'appointments/loading');
  await page.route(/period=past/, (route) => route.abort());
  await selectOption(page, 'Past');
  await captureScreen(page, 'appointments/error');
  await page.context().setOffline(true);
  await selectOption(page, 'Slots');
  await captureScreen(page, 'appointments/offline');
  await page.context().setOffline(false);
  await getText(page, 'No slots yet').waitFor();
  await captureScreen(page, 'appointments/slots-empty');
});
