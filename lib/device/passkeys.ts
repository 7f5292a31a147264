import { create, get, isSupported } from 'react-native-passkeys';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from '@/lib/api/generated';

/** `failed` covers every other refusal by the platform, such as no screen lock or an excluded credential. */
export type PasskeyResult<Credential> =
  { status: 'success'; credential: Credential } | { status: 'cancelled' | 'failed' };

export interface PasskeyService {
  isSupported: () => boolean;
  createCredential: (options: PasskeyRegistrationOptions) => Promise<PasskeyResult<PasskeyAttestation>>;
  getCredential: (options: PasskeySignInOptions) => Promise<PasskeyResult<PasskeyAssertion>>;
}

/** iOS reports a cancellation in `error.code` and Android in `error.message`. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ('code' in error && error.code === 'ERR_USER_CANCELLED') || error.message.includes('UserCancelled');
}

async function getPromptResult<Credential>(
  prompt: Promise<Credential | null>,
): Promise<PasskeyResult<Credential>> {
  try {
    const credential = await prompt;
    return credential ? { status: 'success', credential } : { status: 'failed' };
  } catch (error) {
    return { status: isCancellation(error) ? 'cancelled' : 'failed' };
  }
}

export const passkeys: PasskeyService = {
  isSupported,
  createCredential: (options) => getPromptResult(create(options)),
  getCredential: (options) => getPromptResult(get(options)),
};
