import { screen } from '@testing-library/react-native';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { pressButton, triggerEvent } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

describe('exports', () => {
  beforeEach(async () => {
    const user = buildPatient();
    fakeApi.setResponse('GET /me', user);
    await renderApp('/imports', user);
  });

  it.each([
    [/Export logbook/, 'evenday-logbook-2027-01-08.csv', 'csv'],
    [/Export all my data/, 'evenday-account-2027-01-08.json', 'json'],
  ])('%s shares %s', async (buttonName, fileName, fileType) => {
    await pressButton(buttonName);

    expect(device.exportedFiles.shareFile).toHaveBeenCalledWith(`file:///exports/${fileName}`, fileType);
  });

  it('does not share a download that finishes after the session has ended', async () => {
    device.exportedFiles.downloadFile.mockImplementation(
      (fileName, { signal }) =>
        new Promise((resolve) => signal.addEventListener('abort', () => resolve(fileName))),
    );
    await pressButton(/Export logbook/);
    fakeApi.setError('GET /me', 'session_revoked');

    await triggerEvent(() => fakeSocketServer.dropConnection('io server disconnect'));

    expect(device.exportedFiles.downloadFile.mock.lastCall?.[1].signal.aborted).toBe(true);
    expect(device.exportedFiles.shareFile).not.toHaveBeenCalled();
  });

  it('reports a failed download', async () => {
    device.exportedFiles.downloadFile.mockRejectedValue(new Error('No space left on device'));

    await pressButton(/Export logbook/);

    expect(screen.getByText(/download didn't finish/)).toBeOnTheScreen();
  });
});
