import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { aiChatAgreements, aiChatMessages } from '../../database/schema/aiChat';
import { appointments, slots } from '../../database/schema/appointments';
import { sessions } from '../../database/schema/auth';
import { accessEvents, careLinks, consentEvents } from '../../database/schema/careLinks';
import {
  communityBlocks,
  communityMembers,
  moderationActions,
  postReactions,
  postReports,
  posts,
} from '../../database/schema/community';
import { deviceTokens } from '../../database/schema/deviceTokens';
import { imports } from '../../database/schema/imports';
import { messages, threads } from '../../database/schema/messages';
import { passkeys } from '../../database/schema/passkeys';
import { entries, moodLogs, reminders, tombstones } from '../../database/schema/records';
import { users } from '../../database/schema/users';
import type { User } from '../profile/schemas';
import type { ExportSection } from './exportReader';

type ExportSections = Record<string, ExportSection>;
type Columns<Name extends string> = Record<Name, MySqlColumn>;

const OMITTED_CARE_LINK_COLUMNS = [careLinks.inviteEmail, careLinks.isOpen];
const OMITTED_APPOINTMENT_COLUMNS = [
  appointments.isActive,
  appointments.callRevision,
  appointments.negotiationId,
];

/** Selects the rows whose `ownerColumn` is `userId`, with every other column except `omittedColumns`. */
function defineSection(
  userId: string,
  ownerColumn: MySqlColumn,
  sortKey: ExportSection['sortKey'],
  omittedColumns: MySqlColumn[] = [],
): ExportSection {
  return {
    table: ownerColumn.table,
    condition: eq(ownerColumn, userId),
    sortKey,
    omittedColumns: [ownerColumn, ...omittedColumns],
  };
}

function buildSubquery(column: MySqlColumn, condition: SQL): SQL {
  return sql`(select ${column} from ${column.table} where ${condition})`;
}

function buildSignInSections(userId: string): ExportSections {
  return {
    sessions: defineSection(
      userId,
      sessions.userId,
      [sessions.id],
      [sessions.refreshTokenHash, sessions.previousRefreshTokenHash],
    ),
    passkeys: defineSection(
      userId,
      passkeys.userId,
      [passkeys.id],
      [passkeys.credentialId, passkeys.publicKey],
    ),
    notificationDevices: defineSection(
      userId,
      deviceTokens.userId,
      [deviceTokens.token],
      [deviceTokens.token],
    ),
  };
}

function buildPatientSections(userId: string): ExportSections {
  const defineRecordSection = (
    table: Columns<'id' | 'patientId' | 'revision' | 'clientUpdatedAt'>,
    omittedColumns: MySqlColumn[] = [],
  ): ExportSection =>
    defineSection(
      userId,
      table.patientId,
      [table.id],
      [table.revision, table.clientUpdatedAt, ...omittedColumns],
    );
  const defineCareSection = (
    table: Columns<'id' | 'patientId' | 'clinicianId'>,
    omittedColumns?: MySqlColumn[],
  ): ExportSection => ({
    ...defineSection(userId, table.patientId, [table.id], omittedColumns),
    extraFields: { clinicianName: buildSubquery(users.displayName, eq(users.id, table.clinicianId)) },
  });
  return {
    entries: defineRecordSection(entries, [entries.importKey]),
    moodLogs: defineRecordSection(moodLogs),
    reminders: defineRecordSection(reminders),
    deletedRecords: { ...defineRecordSection(tombstones), sortKey: [tombstones.revision] },
    imports: defineSection(userId, imports.patientId, [imports.id]),
    aiChatAgreements: defineSection(userId, aiChatAgreements.patientId, [aiChatAgreements.patientId]),
    aiChatMessages: defineSection(
      userId,
      aiChatMessages.patientId,
      [aiChatMessages.sequenceNumber],
      [aiChatMessages.sequenceNumber],
    ),
    careLinks: {
      ...defineSection(
        userId,
        careLinks.patientId,
        [careLinks.id],
        [...OMITTED_CARE_LINK_COLUMNS, careLinks.clinicianId],
      ),
      // A clinician who declined the invitation never showed their name to the patient.
      extraFields: {
        clinicianName: buildSubquery(
          users.displayName,
          sql`${users.id} = ${careLinks.clinicianId} and ${careLinks.status} <> 'revoked'`,
        ),
      },
    },
    consentEvents: defineCareSection(consentEvents),
    accessEvents: defineCareSection(accessEvents),
    appointments: defineCareSection(appointments, OMITTED_APPOINTMENT_COLUMNS),
    threads: defineCareSection(threads),
    messages: {
      table: messages,
      condition: inArray(messages.threadId, buildSubquery(threads.id, eq(threads.patientId, userId))),
      sortKey: [messages.threadId, messages.sequenceNumber],
      omittedColumns: [messages.emailDueAt],
    },
  };
}

/** Identifies no patient, and has neither the messages nor the visit reasons that patients wrote. */
function buildClinicianSections(userId: string): ExportSections {
  const defineCareSection = (
    table: Columns<'id' | 'patientId' | 'clinicianId'>,
    omittedColumns: MySqlColumn[] = [],
  ): ExportSection =>
    defineSection(userId, table.clinicianId, [table.id], [table.patientId, ...omittedColumns]);
  return {
    careLinks: defineCareSection(careLinks, OMITTED_CARE_LINK_COLUMNS),
    consentEvents: defineCareSection(consentEvents),
    accessEvents: defineCareSection(accessEvents),
    slots: defineSection(userId, slots.clinicianId, [slots.id]),
    appointments: defineCareSection(appointments, [...OMITTED_APPOINTMENT_COLUMNS, appointments.reason]),
    threads: defineCareSection(threads),
    messages: defineSection(
      userId,
      messages.senderId,
      [messages.threadId, messages.sequenceNumber],
      [messages.emailDueAt],
    ),
  };
}

/** Reports and blocks are those that the user made. Other members appear by alias, never by user ID. */
function buildCommunitySections(userId: string): ExportSections {
  const { blockerId, blockedId } = communityBlocks;
  // MySQL sorts an enum by position but compares it as text, and keyset paging needs a single order.
  const reactionKindText = sql`cast(${postReactions.kind} as char)`;
  return {
    communityMemberships: defineSection(userId, communityMembers.userId, [communityMembers.userId]),
    posts: defineSection(userId, posts.authorId, [posts.id], [posts.queuedAt]),
    postReactions: defineSection(userId, postReactions.userId, [postReactions.postId, reactionKindText]),
    postReports: defineSection(userId, postReports.reporterId, [postReports.postId]),
    blockedMembers: {
      ...defineSection(userId, blockerId, [blockedId], [blockedId]),
      extraFields: { alias: buildSubquery(communityMembers.alias, eq(communityMembers.userId, blockedId)) },
    },
    moderationActions: defineSection(userId, moderationActions.moderatorId, [moderationActions.id]),
  };
}

export function buildExportSections({ id, role }: Pick<User, 'id' | 'role'>): ExportSections {
  return {
    ...buildSignInSections(id),
    ...(role === 'patient' && buildPatientSections(id)),
    ...(role === 'clinician' && buildClinicianSections(id)),
    ...buildCommunitySections(id),
  };
}
