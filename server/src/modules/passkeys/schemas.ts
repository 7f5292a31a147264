import { z } from 'zod';
import { MAX_CREDENTIAL_ID_LENGTH } from '../../database/schema/passkeys';
import { idSchema } from '../../http/schemas';
import { deviceNameSchema } from '../auth/schemas';

const MAX_ENCODED_FIELD_LENGTH = 16_384;

export const base64UrlSchema = z.string().regex(/^[\w-]+$/, 'Expected base64url without padding');

const encodedFieldSchema = z.string().min(1).max(MAX_ENCODED_FIELD_LENGTH);
const credentialIdSchema = base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH);
const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);
const credentialFields = { id: credentialIdSchema, rawId: credentialIdSchema, type: credentialTypeSchema };

/** A subset of WebAuthn's PublicKeyCredentialCreationOptionsJSON. */
export const registrationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    timeout: z.int(),
    attestation: z.literal('none'),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean(),
      userVerification: requirementSchema,
    }),
  })
  .meta({ id: 'PasskeyRegistrationOptions' });
export type RegistrationOptions = z.output<typeof registrationOptionsSchema>;

/** A subset of WebAuthn's PublicKeyCredentialRequestOptionsJSON. */
export const signInOptionsSchema = z
  .object({ challenge: z.string(), rpId: z.string(), timeout: z.int(), userVerification: requirementSchema })
  .meta({ id: 'PasskeySignInOptions' });
export type SignInOptions = z.output<typeof signInOptionsSchema>;

const attestationSchema = z
  .object({
    ...credentialFields,
    response: z.object({ clientDataJSON: encodedFieldSchema, attestationObject: encodedFieldSchema }),
  })
  .meta({ id: 'PasskeyAttestation' });
export type Attestation = z.output<typeof attestationSchema>;

const assertionSchema = z
  .object({
    ...credentialFields,
    response: z.object({
      clientDataJSON: encodedFieldSchema,
      authenticatorData: encodedFieldSchema,
      signature: encodedFieldSchema,
    }),
  })
  .meta({ id: 'PasskeyAssertion' });
export type Assertion = z.output<typeof assertionSchema>;

export const registrationRequestSchema = z.object({
  credential: attestationSchema,
  deviceName: deviceNameSchema,
});
export type RegistrationRequest = z.output<typeof registrationRequestSchema>;

export const signInRequestSchema = z.object({ credential: assertionSchema, deviceName: deviceNameSchema });
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const passkeySchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: z.date(),
    lastUsedAt: z.date().nullable(),
  })
  .meta({ id: 'Passkey' });
export type Passkey = z.output<typeof passkeySchema>;

export const appleAssociationSchema = z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) });

export const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.literal('android_app'),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);
export type AssetLinks = z.output<typeof assetLinksSchema>;
