import { customType, index, int, mysqlTable, text, varchar } from 'drizzle-orm/mysql-core';
import { utcDateTime, uuid } from '../columns';
import { MAX_DEVICE_NAME_LENGTH } from './auth';
import { users } from './users';

/** WebAuthn's limit of 1,023 bytes, in base64url characters. */
export const MAX_CREDENTIAL_ID_LENGTH = 1364;

/** The default collation ignores case, which is significant in base64url. */
const base64Url = customType<{ data: string; config: { length: number }; configRequired: true }>({
  dataType: ({ length }) => `varchar(${length}) character set ascii collate ascii_bin`,
});

export const passkeys = mysqlTable('passkeys', {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  credentialId: base64Url({ length: MAX_CREDENTIAL_ID_LENGTH }).notNull().unique('passkeys_credential_id'),
  /** A COSE key in base64url. */
  publicKey: text().notNull(),
  signatureCount: int({ unsigned: true }).notNull(),
  /** The device that created the passkey. A synced passkey also works on the user's other devices. */
  deviceName: varchar({ length: MAX_DEVICE_NAME_LENGTH }),
  createdAt: utcDateTime().notNull(),
  lastUsedAt: utcDateTime(),
});

export const passkeyChallenges = mysqlTable(
  'passkey_challenges',
  {
    challenge: base64Url({ length: 64 }).primaryKey(),
    /** The registering user, or null for a sign-in. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: utcDateTime().notNull(),
  },
  (table) => [index('passkey_challenges_expires_at').on(table.expiresAt)],
);
