import type { AppLockService } from '@/lib/device/appLock';
import type { PasskeyService } from '@/lib/device/passkeys';

export const FAKE_CREDENTIAL = {
  id: 'credential-1',
  rawId: 'credential-1',
  type: 'public-key',
  response: {
    clientDataJSON: 'client-data',
    attestationObject: 'attestation',
    authenticatorData: 'authenticator-data',
    signature: 'signature',
  },
} as const;

/** Every prompt succeeds until a test sets another result. */
export function createFakePasskeys(): jest.Mocked<PasskeyService> {
  const result = { status: 'success', credential: FAKE_CREDENTIAL } as const;
  return {
    isSupported: jest.fn(() => true),
    createCredential: jest.fn((_options) => Promise.resolve(result)),
    getCredential: jest.fn((_options) => Promise.resolve(result)),
  };
}

/** Every prompt succeeds until a test sets another result. */
export function createFakeAppLock(): jest.Mocked<AppLockService> {
  return {
    authenticateOwner: jest.fn((_promptMessage) => Promise.resolve('success')),
    setTaskSwitcherProtection: jest.fn((_isEnabled) => Promise.resolve()),
  };
}
