import { sql } from 'drizzle-orm';
import { bigint, boolean, index, mysqlEnum, mysqlTable, uniqueIndex, varchar } from 'drizzle-orm/mysql-core';
import { MAX_EMAIL_LENGTH } from '@domain/profile';
import type { BandCounts } from '@domain/timeInRange';
import { defineJsonText, utcDateTime, uuid } from '../columns';
import { users } from './users';

export const CARE_LINK_STATUSES = ['invited', 'active', 'revoked', 'removed'] as const;
export const CONSENT_ACTIONS = ['grant', 'revoke'] as const;
export const ACCESSED_RESOURCES = ['report', 'logbook'] as const;

const bandCountsJson = defineJsonText<BandCounts>();

export const careLinks = mysqlTable(
  'care_links',
  {
    id: uuid().primaryKey(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until a clinician accepts or declines the invitation. */
    clinicianId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    inviteEmail: varchar({ length: MAX_EMAIL_LENGTH }).notNull(),
    status: mysqlEnum(CARE_LINK_STATUSES).notNull(),
    /** NULL for an ended link, which exempts it from the unique index. */
    isOpen: boolean().generatedAlwaysAs(sql`if(status in ('invited', 'active'), true, null)`, {
      mode: 'stored',
    }),
    reportConsent: boolean().notNull().default(false),
    consentChangedAt: utcDateTime(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [
    index('care_links_clinician').on(table.clinicianId, table.patientId, table.status),
    index('care_links_invite_email').on(table.inviteEmail, table.status),
    // A second active link between the same two users would duplicate every row of the consent views.
    uniqueIndex('care_links_open').on(table.patientId, table.inviteEmail, table.isOpen),
  ],
);

/** The patient's logs store no name or e-mail address, and outlive the clinician's account. */
const logColumns = {
  id: uuid().primaryKey(),
  patientId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  clinicianId: uuid().references(() => users.id, { onDelete: 'set null' }),
  at: utcDateTime().notNull(),
};

export const consentEvents = mysqlTable(
  'consent_events',
  {
    ...logColumns,
    careLinkId: uuid().references(() => careLinks.id, { onDelete: 'set null' }),
    action: mysqlEnum(CONSENT_ACTIONS).notNull(),
  },
  (table) => [index('consent_events_patient').on(table.patientId, table.at)],
);

export const accessEvents = mysqlTable(
  'access_events',
  { ...logColumns, resource: mysqlEnum(ACCESSED_RESOURCES).notNull() },
  (table) => [
    index('access_events_patient').on(table.patientId, table.at),
    index('access_events_clinician').on(table.clinicianId, table.patientId, table.at),
  ],
);

export const glucoseSummaryColumns = {
  patientId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Encodes every input of the calculation. A row with a different key is stale. */
  cacheKey: varchar({ length: 128 }).notNull(),
  bandCounts: bandCountsJson().notNull(),
  previousBandCounts: bandCountsJson().notNull(),
  lastReadingAt: utcDateTime(),
  /** When the calculation read its inputs, by the database's clock. */
  startedAtMicroseconds: bigint({ mode: 'number', unsigned: true }).notNull().default(0),
};

/** A cache of the figures in the clinician's patient list. */
export const glucoseSummaries = mysqlTable('glucose_summaries', glucoseSummaryColumns);
