import { expect, type Page } from '@playwright/test';
import { getAppointment } from '@/lib/api/generated';
import { signIn } from './support/accounts';
import { getText, pressButton } from './support/actions';
import { test as base } from './support/fixtures';
import { CAPTURE_PERMISSIONS, countRemoteFrames, createVisit } from './support/visits';

declare global {
  interface Window {
    capturedTracks: MediaStreamTrack[];
  }
}

const MIN_FRAME_COUNT = 10;

function recordCapturedTracks(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    window.capturedTracks = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

function listLiveTracks(page: Page): Promise<{ kind: string; enabled: boolean }[]> {
  return page.evaluate(() =>
    window.capturedTracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind, enabled }) => ({ kind, enabled })),
  );
}

async function joinCall(page: Page): Promise<void> {
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await pressButton(page, 'Join now');
}

async function expectRemoteVideo(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    const initialFrameCount = await countRemoteFrames(page);
    await expect.poll(() => countRemoteFrames(page)).toBeGreaterThan(initialFrameCount + MIN_FRAME_COUNT);
  }
}

interface Visit {
  patientPage: Page;
  clinicianPage: Page;
  getStatus: () => Promise<string>;
}

/** `visit` opens the camera check of a new appointment for both parties. */
const test = base.extend<{ visit: Visit }>({
  async visit({ openApp }, provideFixture) {
    const { patient, clinician, appointment, callPath } = await createVisit();
    const options = { path: callPath, permissions: CAPTURE_PERMISSIONS, preparePage: recordCapturedTracks };
    await provideFixture({
      patientPage: await openApp(patient, options),
      clinicianPage: await openApp(clinician, options),
      getStatus: async () =>
        (await getAppointment({ client: patient.client, path: { id: appointment.id } })).data.status,
    });
  },
});

test('both parties decode video, mute and end, which completes the visit', async ({ visit }) => {
  const { patientPage, clinicianPage } = visit;

  await test.step('join at the same time', async () => {
    await Promise.all([joinCall(patientPage), joinCall(clinicianPage)]);
    await expectRemoteVideo(patientPage, clinicianPage);
  });

  await test.step('mute', async () => {
    await pressButton(patientPage, 'Mute');
    await expect(getText(clinicianPage, 'Alex Moreno is muted')).toBeVisible();
    expect(await listLiveTracks(patientPage)).toContainEqual({ kind: 'audio', enabled: false });
  });

  await test.step('end', async () => {
    await pressButton(clinicianPage, 'End');
    await pressButton(clinicianPage, 'End visit');
    for (const page of [patientPage, clinicianPage]) {
      await expect(getText(page, 'Visit ended')).toBeVisible();
      expect(await listLiveTracks(page)).toEqual([]);
    }
    expect(await visit.getStatus()).toBe('completed');
  });
});

test('a patient who restarts the app rejoins the call', async ({ visit: { patientPage, clinicianPage } }) => {
  await joinCall(patientPage);
  await getText(patientPage, 'Waiting for Dr. Mia Novak').waitFor();
  await joinCall(clinicianPage);
  await expectRemoteVideo(patientPage);

  await patientPage.reload();
  await joinCall(patientPage);

  await expectRemoteVideo(patientPage, clinicianPage);
});

test('a call resumes after the network drops', async ({ visit: { patientPage, clinicianPage } }) => {
  await joinCall(clinicianPage);
  await getText(clinicianPage, 'Waiting for Alex Moreno').waitFor();
  await joinCall(patientPage);
  await expectRemoteVideo(clinicianPage);

  await clinicianPage.context().setOffline(true);
  await getText(clinicianPage, "You're offline").waitFor();
  await pressButton(clinicianPage, 'Mute');
  await clinicianPage.context().setOffline(false);

  await expect(getText(patientPage, 'Dr. Mia Novak is muted')).toBeVisible();
  await expectRemoteVideo(patientPage, clinicianPage);
});

test('a clinician who denies the camera still sees the patient', async ({ openApp }) => {
  const { patient, clinician, callPath } = await createVisit();
  const clinicianPage = await openApp(clinician, { path: callPath, permissions: ['microphone'] });

  await pressButton(clinicianPage, 'Join without video');
  await joinCall(await openApp(patient, { path: callPath, permissions: CAPTURE_PERMISSIONS }));

  await expectRemoteVideo(clinicianPage);
});

for (const { email, path } of [
  { email: 'sam@evenday.test', path: '/patient/care?section=visits' },
  { email: 'rivera@evenday.test', path: '/clinician/schedule' },
]) {
  test(`the seed gives ${email} a visit that can be joined`, async ({ openApp }) => {
    const page = await openApp(await signIn(email), { path });

    await expect(page.getByRole('button', { name: 'Join visit' }).first()).toBeEnabled();
  });
}
