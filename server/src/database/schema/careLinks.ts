import { boolean, index, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { MAX_EMAIL_LENGTH } from '@domain/profile';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

export const CARE_LINK_STATUSES = ['invited', 'active', 'revoked', 'removed'] as const;

export const careLinks = mysqlTable(
  'care_links',
  {
    id: uuid().primaryKey(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until a clinician accepts the invitation. */
    clinicianId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    inviteEmail: varchar({ length: MAX_EMAIL_LENGTH }).notNull(),
    status: mysqlEnum(CARE_LINK_STATUSES).notNull(),
    reportConsent: boolean().notNull().default(false),
    consentChangedAt: utcDateTime(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [
    index('care_links_clinician').on(table.clinicianId, table.patientId, table.status),
    index('care_links_invite_email').on(table.inviteEmail, table.status),
  ],
);
