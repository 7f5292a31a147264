import { fireEvent, screen } from '@testing-library/react-native';
import type { Passkey } from '@/lib/api/generated';
import { buildClinician, buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { FAKE_CREDENTIAL } from '@/test/fakes/authenticators';
import { advanceTime, enterText, pressButton, setOnline } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const PASSKEY: Passkey = {
  id: 'passkey-1',
  deviceName: 'Pixel 9',
  createdAt: '2027-01-02T12:00:00Z',
  lastUsedAt: null,
};

beforeEach(() => {
  fakeApi.setResponse('POST /auth/passkey/sign-in-options', { challenge: 'challenge-1' });
  fakeApi.setResponse('POST /auth/passkey/registration-options', { challenge: 'challenge-2' });
  fakeApi.setResponse('POST /auth/passkey/register', PASSKEY);
  fakeApi.setResponse('GET /me/passkeys', { items: [] });
});

describe('signing in with a passkey', () => {
  it('opens Home', async () => {
    fakeApi.setResponse('POST /auth/passkey/sign-in', { ...TOKENS, user: buildPatient() });
    await launchApp();

    await pressButton('Use a passkey');

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it.each(['cancelled', 'failed'] as const)('falls back to the code after a %s prompt', async (status) => {
    device.passkeys.getCredential.mockResolvedValue({ status });
    await launchApp();

    await pressButton('Use a passkey');

    expect(screen.getByText(/we'll send you a code/)).toBeOnTheScreen();
  });

  it('is not shown on a phone without passkey support', async () => {
    device.passkeys.isSupported.mockReturnValue(false);

    await launchApp();

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).not.toBeOnTheScreen();
  });
});

describe('the passkey offer', () => {
  const queryOffer = () => screen.queryByText('Sign in faster next time');

  async function signInWithCode(user = buildPatient()) {
    fakeApi.setResponse('POST /auth/code', '');
    fakeApi.setResponse('POST /auth/verify', { ...TOKENS, user });
    fakeApi.setResponse('GET /patients', { items: [] });
    await launchApp();
    await enterText('E-mail address', user.email);
    await pressButton('Send me a code');
    fireEvent.changeText(screen.getByTestId('otp_input_0'), '123456');
    await advanceTime();
  }

  it.each([buildPatient(), buildClinician()])("follows a $role's first code sign-in", async (user) => {
    await signInWithCode(user);

    expect(queryOffer()).toBeOnTheScreen();
  });

  it('closes once a passkey is added', async () => {
    await signInWithCode();

    await pressButton('Set up a passkey');

    expect(queryOffer()).not.toBeOnTheScreen();
  });

  it('does not return at the next sign-in after "Not now"', async () => {
    const patient = buildPatient();
    await signInWithCode(patient);
    await pressButton('Not now');
    await launchApp('/settings');
    await pressButton('Sign out');

    await signInWithCode(patient);

    expect(queryOffer()).not.toBeOnTheScreen();
  });
});

describe('the passkey list', () => {
  it("registers a credential under the phone's name", async () => {
    await renderApp('/settings/passkeys');

    await pressButton('Add a passkey');

    expect(fakeApi.listRequests('POST /auth/passkey/register')).toMatchObject([
      { body: { credential: FAKE_CREDENTIAL, deviceName: 'Test phone' } },
    ]);
  });

  it('explains that the phone refused to create a credential', async () => {
    device.passkeys.createCredential.mockResolvedValue({ status: 'failed' });
    await renderApp('/settings/passkeys');

    await pressButton('Add a passkey');

    expect(screen.getByText(/couldn't add a passkey/)).toBeOnTheScreen();
  });

  it('explains that the phone has no passkey support', async () => {
    device.passkeys.isSupported.mockReturnValue(false);

    await renderApp('/settings/passkeys');

    expect(screen.getByText("This phone doesn't support passkeys.")).toBeOnTheScreen();
  });

  it('is empty after the last passkey is removed', async () => {
    fakeApi.setResponse('GET /me/passkeys', { items: [PASSKEY] });
    fakeApi.setHandler('DELETE /me/passkeys/passkey-1', () =>
      fakeApi.setResponse('GET /me/passkeys', { items: [] }),
    );
    await renderApp('/settings/passkeys');

    await pressButton(/^Remove Pixel 9/);
    await pressButton('Remove passkey');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderApp('/settings');
    await setOnline(false);

    await pressButton(/^Passkeys/);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
