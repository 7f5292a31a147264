import { expect, type Locator, type Page } from '@playwright/test';
import { MINUTE_MS } from '@/domain/calendar';
import { inviteClinician } from '@/lib/api/generated';
import { createClinician, createPatient, postSync, signIn } from './support/accounts';
import { getText, pressButton, selectOption } from './support/actions';
import { test } from './support/fixtures';

/** The clock starts on a whole minute, so that the next minute cannot begin while the form is being filled. */
const START_MS = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const OPTIONS = { path: '/reminders', preparePage: (page: Page) => page.clock.install({ time: START_MS }) };

function getNotification(page: Page): Locator {
  return page.getByRole('status', { name: 'Notification' });
}

async function fireReminderOffline(page: Page): Promise<void> {
  await pressButton(page, 'Add reminder');
  await page.context().setOffline(true);
  await pressButton(page, /^Time: /);
  await page.getByLabel('Date picker').fill(new Date(START_MS + MINUTE_MS).toTimeString().slice(0, 5));
  await pressButton(page, 'Done');
  await selectOption(page, 'Insulin');
  await pressButton(page, 'Save');
  await getText(page, 'pending').waitFor();
  await page.clock.fastForward(MINUTE_MS);
}

test('acceptance 10: a reminder for one minute ahead appears without a network', async ({ openApp }) => {
  const page = await openApp(await createPatient(), OPTIONS);

  await fireReminderOffline(page);

  await expect(getNotification(page)).toContainText('Insulin');
});

test('a new phone gets the reminders', async ({ openApp }) => {
  const patient = await createPatient();
  await pressButton(await openApp(patient, { path: '/reminders' }), /^Morning check/);
  await expect.poll(() => postSync(patient)).toMatchObject({ reminders: [{ time: '07:30' }] });

  const secondPage = await openApp(await signIn(patient.user.email));

  await expect(getText(secondPage, 'Morning check')).toBeVisible();
});

test('a push from the server opens its screen', async ({ openApp }) => {
  const [patient, clinician] = await Promise.all([createPatient(), createClinician()]);
  let socketConnection: Promise<unknown> | undefined;
  const page = await openApp(clinician, {
    path: '/settings',
    preparePage(newPage) {
      // "40" is Socket.IO's acknowledgement of the handshake.
      socketConnection = newPage
        .waitForEvent('websocket')
        .then((socket) =>
          socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
        );
      return Promise.resolve();
    },
  });
  await socketConnection;
  await getText(page, 'Notifications').waitFor();

  await inviteClinician({ client: patient.client, body: { inviteEmail: clinician.user.email } });
  await getNotification(page).getByText('A patient invited you').click();

  await expect(page).toHaveURL('/clinician');
});
