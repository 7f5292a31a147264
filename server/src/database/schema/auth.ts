import { bigint, char, index, int, mysqlTable, tinyint, varchar } from 'drizzle-orm/mysql-core';
import { MAX_EMAIL_LENGTH } from '@domain/profile';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

export const MAX_DEVICE_NAME_LENGTH = 80;

export const signInCodes = mysqlTable('sign_in_codes', {
  email: varchar({ length: MAX_EMAIL_LENGTH }).primaryKey(),
  codeHash: char({ length: 64 }).notNull(),
  attemptCount: tinyint().notNull(),
  expiresAt: utcDateTime().notNull(),
});

export const sessions = mysqlTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: char({ length: 64 }).notNull(),
    previousRefreshTokenHash: char({ length: 64 }),
    deviceName: varchar({ length: MAX_DEVICE_NAME_LENGTH }),
    createdAt: utcDateTime().notNull(),
    refreshedAt: utcDateTime().notNull(),
    expiresAt: utcDateTime().notNull(),
  },
  (table) => [index('sessions_expires_at').on(table.expiresAt)],
);

/** The table layout that rate-limiter-flexible's MySQL store expects. */
export const rateLimits = mysqlTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: int().notNull().default(0),
  expire: bigint({ mode: 'number', unsigned: true }),
});
