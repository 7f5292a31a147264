import { DAY_MS } from '@/domain/calendar';
import { getButton, getText, pressButton } from '@/test/e2e/support/actions';
import { test } from '@/test/e2e/support/fixtures';
import { CAPTURE_PERMISSIONS, createVisit } from '@/test/e2e/support/visits';
import { captureScreen, captureSheet } from './captureScreen';

test('video visit', async ({ openApp }) => {
  const { patient, clinician, callPath } = await createVisit();
  const options = { path: callPath, permissions: CAPTURE_PERMISSIONS };
  const page = await openApp(patient, options);
  await page.locator('video').waitFor();
  await captureScreen(page, 'calls/camera-check');
  await pressButton(page, 'Join now');
  await getText(page, /^Waiting for/).waitFor();
  await captureScreen(page, 'calls/waiting');

  const clinicianPage = await openApp(clinician, options);
  await pressButton(clinicianPage, 'Turn camera off');
  await pressButton(clinicianPage, 'Join without video');
  await pressButton(page, 'Mute');
  await getText(page, 'Camera is off').waitFor();
  await captureScreen(page, 'calls/peer-camera-off');
  await captureScreen(clinicianPage, 'calls/connected');
  await clinicianPage.close();

  await page.context().setOffline(true);
  await captureScreen(page, 'calls/offline');
  await page.context().setOffline(false);
  await captureSheet(page, 'calls/end-sheet', getButton(page, 'End'));
  await pressButton(page, 'End visit');
  await captureScreen(page, 'calls/ended');
});

for (const { name, permissions } of [
  { name: 'camera-denied', permissions: ['microphone'] },
  { name: 'both-denied', permissions: [] },
]) {
  test(name, async ({ openApp }) => {
    const { patient, callPath } = await createVisit();
    const page = await openApp(patient, { path: callPath, permissions });
    await getText(page, 'Open Settings').waitFor();
    await captureScreen(page, `calls/${name}`);
  });
}

test('before the join window', async ({ openApp }) => {
  const { patient, callPath } = await createVisit(DAY_MS);
  const page = await openApp(patient, { path: callPath });
  await getText(page, "You're a little early").waitFor();
  await captureScreen(page, 'calls/early');
});
