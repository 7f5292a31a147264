import type { PasskeyResult, PasskeyService } from '@/lib/device/passkeys';

async function getPromptResult<CredentialJson>(
  prompt: Promise<Credential | null>,
): Promise<PasskeyResult<CredentialJson>> {
  try {
    const credential = await prompt;
    if (!(credential instanceof PublicKeyCredential)) return { status: 'failed' };
    // The DOM types give `toJSON` one return type for registration and authentication.
    return { status: 'success', credential: credential.toJSON() as CredentialJson };
  } catch (error) {
    const isCancellation = error instanceof DOMException && error.name === 'NotAllowedError';
    return { status: isCancellation ? 'cancelled' : 'failed' };
  }
}

/** WebAuthn needs a secure context with a host name, so the preview has to be opened on `localhost`. */
export const browserPasskeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options) =>
    getPromptResult(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  getCredential: (options) =>
    getPromptResult(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
};
