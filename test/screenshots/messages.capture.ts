import { MAX_MESSAGE_LENGTH } from '@/domain/messages';
import { endCareLink } from '@/lib/api/generated';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { getText } from '@/test/e2e/support/actions';
import { createCareTeam, sendMessage } from '@/test/e2e/support/careTeam';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const PATIENT_THREADS_PATH = '/patient/care?section=messages';

test('thread lists', async ({ openApp }) => {
  const threadLists = [
    { name: 'patient', account: await signIn('sam@evenday.test'), path: PATIENT_THREADS_PATH },
    { name: 'clinician', account: await signIn('rivera@evenday.test'), path: '/clinician/messages' },
    { name: 'empty', account: await createPatient(), path: PATIENT_THREADS_PATH },
  ];
  for (const { name, account, path } of threadLists) {
    const page = await openApp(account, { path });
    await getText(page, /not monitored/).waitFor();
    await captureScreen(page, `messages/threads-${name}`);
  }
});

test('conversation', async ({ openApp }) => {
  const { patient, clinician, careLinkId } = await createCareTeam();
  const page = await openApp(patient, { path: `/messages/with/${clinician.user.id}` });
  await page.getByLabel('Your message').waitFor();
  await captureScreen(page, 'messages/conversation-empty');
  await sendMessage(page, 'I woke up low twice this week. Could you take a look?');
  const clinicianPage = await openApp(clinician, { path: `/messages/with/${patient.user.id}` });
  await sendMessage(clinicianPage, 'Thanks for telling me. Did you exercise on those evenings?');
  await getText(clinicianPage, /· Read$/).waitFor();
  await clinicianPage.close();
  await sendMessage(page, 'Yes, both times.');
  await captureScreen(page, 'messages/conversation');
  await page.getByLabel('Your message').fill('Long text. '.repeat(MAX_MESSAGE_LENGTH / 10));
  await captureScreen(page, 'messages/conversation-too-long');
  await page.context().setOffline(true);
  await page.getByLabel('Your message').fill('Should I book a visit?');
  await captureScreen(page, 'messages/conversation-offline');
  await endCareLink({ client: clinician.client, path: { id: careLinkId } });
  await page.context().setOffline(false);
  await getText(page, /read-only/).waitFor();
  await captureScreen(page, 'messages/conversation-read-only');
});
