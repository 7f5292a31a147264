import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import type { Assertion, Attestation } from '../../src/modules/passkeys/schemas';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_INCLUDED_FLAG = 0x40;
const AAGUID_LENGTH_BYTES = 16;

type CborValue = Parameters<typeof isoCBOR.encode>[0];

/** What the client and the authenticator sign in one registration or sign-in. */
export interface Ceremony {
  challenge: string;
  rpId: string;
  origin?: string;
  isUserVerified?: boolean;
  /** Defaults to 0, which synced passkeys always report. */
  signatureCount?: number;
  attestation?: { format: string; statement: Map<string, CborValue> };
}

export interface SoftwareAuthenticator {
  credentialId: string;
  createAttestation: (ceremony: Ceremony) => Attestation;
  createAssertion: (ceremony: Ceremony) => Assertion;
}

function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function encodeInteger(value: number, byteLength: number): Buffer {
  const bytes = Buffer.alloc(byteLength);
  bytes.writeUIntBE(value, 0, byteLength);
  return bytes;
}

function encodeClientData(type: string, { challenge, rpId, origin = `https://${rpId}` }: Ceremony): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(ceremony: Ceremony, credentialData: Uint8Array[] = []): Buffer {
  const { rpId, isUserVerified = true, signatureCount = 0 } = ceremony;
  const flags =
    USER_PRESENT_FLAG |
    (isUserVerified ? USER_VERIFIED_FLAG : 0) |
    (credentialData.length > 0 ? CREDENTIAL_INCLUDED_FLAG : 0);
  return Buffer.concat([
    hashSha256(rpId),
    encodeInteger(flags, 1),
    encodeInteger(signatureCount, 4),
    ...credentialData,
  ]);
}

function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map<number, CborValue>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** A WebAuthn client and authenticator that holds one ES256 credential. */
export function createSoftwareAuthenticator(
  credentialId = randomBytes(16).toString('base64url'),
): SoftwareAuthenticator {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialFields = { id: credentialId, rawId: credentialId, type: 'public-key' } as const;
  return {
    credentialId,
    createAttestation(ceremony) {
      const idBytes = Buffer.from(credentialId, 'base64url');
      const credentialData = [
        Buffer.alloc(AAGUID_LENGTH_BYTES),
        encodeInteger(idBytes.length, 2),
        idBytes,
        encodeCoseKey(publicKey),
      ];
      const attestationObject = new Map<string, CborValue>([
        ['fmt', ceremony.attestation?.format ?? 'none'],
        ['attStmt', ceremony.attestation?.statement ?? new Map()],
        ['authData', encodeAuthenticatorData(ceremony, credentialData)],
      ]);
      const response = {
        clientDataJSON: encodeClientData('webauthn.create', ceremony).toString('base64url'),
        attestationObject: Buffer.from(isoCBOR.encode(attestationObject)).toString('base64url'),
      };
      return { ...credentialFields, response };
    },
    createAssertion(ceremony) {
      const clientData = encodeClientData('webauthn.get', ceremony);
      const authenticatorData = encodeAuthenticatorData(ceremony);
      const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      };
      return { ...credentialFields, response };
    },
  };
}
