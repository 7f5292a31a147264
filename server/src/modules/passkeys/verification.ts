import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, decodeClientDataJSON, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { AppContext } from '../../context';
import type { passkeys } from '../../database/schema/passkeys';
import { getRelyingPartyId, listAllowedOrigins } from './relyingParty';
import { base64UrlSchema, type Assertion, type Attestation } from './schemas';

type Credential = Pick<typeof passkeys.$inferSelect, 'credentialId' | 'publicKey' | 'signatureCount'>;

function readChallenge({ response }: Attestation | Assertion): string {
  return base64UrlSchema.parse(decodeClientDataJSON(response.clientDataJSON).challenge);
}

/**
 * With `attestation: 'none'` a client sends no statement or a self-signed one. Certificate chains are refused
 * because the library fetches the revocation list at the URL that a certificate names.
 */
function hasCertificateChain({ response }: Attestation): boolean {
  const attestationObject = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestationObject.get('fmt');
  const isSelfSigned = format === 'packed' && attestationObject.get('attStmt').get('x5c') === undefined;
  return format !== 'none' && !isSelfSigned;
}

/** Returns null for an invalid attestation. The caller must consume the returned `challenge`. */
export async function verifyAttestation(
  { config, logger }: AppContext,
  attestation: Attestation,
): Promise<{ challenge: string; credential: Credential } | null> {
  try {
    if (hasCertificateChain(attestation)) {
      logger.info('Passkey attestation has a certificate chain');
      return null;
    }
    const challenge = readChallenge(attestation);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...attestation, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: listAllowedOrigins(config),
      expectedRPID: getRelyingPartyId(config),
    });
    if (registrationInfo?.credential.id !== attestation.id) return null;
    const { id, publicKey, counter } = registrationInfo.credential;
    return {
      challenge,
      credential: {
        credentialId: id,
        publicKey: isoBase64URL.fromBuffer(publicKey),
        signatureCount: counter,
      },
    };
  } catch (error) {
    logger.info({ error }, 'Passkey attestation is invalid');
    return null;
  }
}

/** Returns null for an invalid assertion. The caller must consume the returned `challenge`. */
export async function verifyAssertion(
  { config, logger }: AppContext,
  assertion: Assertion,
  { credentialId, publicKey, signatureCount }: Credential,
): Promise<{ challenge: string; signatureCount: number } | null> {
  try {
    const challenge = readChallenge(assertion);
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...assertion, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: listAllowedOrigins(config),
      expectedRPID: getRelyingPartyId(config),
      credential: { id: credentialId, publicKey: isoBase64URL.toBuffer(publicKey), counter: signatureCount },
    });
    return verified ? { challenge, signatureCount: authenticationInfo.newCounter } : null;
  } catch (error) {
    logger.info({ error }, 'Passkey assertion is invalid');
    return null;
  }
}
