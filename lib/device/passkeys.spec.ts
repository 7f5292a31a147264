import { get } from 'react-native-passkeys';
import { FAKE_CREDENTIAL } from '@/test/fakes/authenticators';
import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const OPTIONS = {
  challenge: 'challenge',
  rpId: 'example.test',
  timeout: 1,
  userVerification: 'required',
} as const;

it('returns the credential that the user chose', async () => {
  const credential = { ...FAKE_CREDENTIAL, clientExtensionResults: {} };
  jest.mocked(get).mockResolvedValue(credential);

  expect(await passkeys.getCredential(OPTIONS)).toEqual({ status: 'success', credential });
});

it.each([
  { code: 'ERR_USER_CANCELLED', message: 'User cancelled the passkey interaction', status: 'cancelled' },
  { code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled', status: 'failed' },
  { code: 'Passkey Get', message: 'UserCancelled', status: 'cancelled' },
  { code: 'Passkey Get', message: 'NoCredentials', status: 'failed' },
])('reports the native error "$message" as $status', async ({ code, message, status }) => {
  jest.mocked(get).mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await passkeys.getCredential(OPTIONS)).toEqual({ status });
});
