import { mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { uuid } from '../columns';
import { sessions } from './auth';
import { users } from './users';

/** A token belongs to one session, so signing out deletes it. */
export const deviceTokens = mysqlTable('device_tokens', {
  token: varchar({ length: 255 }).primaryKey(),
  platform: varchar({ length: 20 }).notNull(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
