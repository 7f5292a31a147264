import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@domain/calendar';
import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import { countBands } from '@domain/timeInRange';
import type { Transaction } from '../../src/database/client';
import { aiChatAgreements, aiChatMessages } from '../../src/database/schema/aiChat';
import { appointments, callParticipants, slots } from '../../src/database/schema/appointments';
import { signInCodes } from '../../src/database/schema/auth';
import {
  accessEvents,
  careLinks,
  consentEvents,
  glucoseSummaries,
} from '../../src/database/schema/careLinks';
import {
  communityBlocks,
  communityMembers,
  moderationActions,
  postReactions,
  postReports,
  posts,
} from '../../src/database/schema/community';
import { deviceTokens } from '../../src/database/schema/deviceTokens';
import { imports } from '../../src/database/schema/imports';
import { messages, threads } from '../../src/database/schema/messages';
import { passkeyChallenges, passkeys } from '../../src/database/schema/passkeys';
import {
  entries,
  moodLogs,
  reminders,
  supersededVersions,
  tombstones,
} from '../../src/database/schema/records';
import { context, database } from '../support/testServer';
import { createClinician, createPatient, type TestUser } from './users';

interface PopulatedAccounts {
  patient: TestUser;
  clinician: TestUser;
  /** Has invited, reported and blocked both of the others. */
  otherPatient: TestUser;
  /** The ID of the patient's row in each table that has an `id`: the care link, thread, appointment, post and so on. */
  resourceId: string;
  otherPostId: string;
}

export const APPOINTMENT_OFFSET_MS = DAY_MS;

export const PATIENT_TEXTS = {
  entryNote: 'Felt shaky',
  message: 'I was low overnight',
  visitReason: 'Night-time lows',
};

async function insertSignInRows(
  transaction: Transaction,
  { id: userId, email, sessionId }: TestUser,
  id: string,
) {
  const createdAt = context.getNow();
  const expiresAt = new Date(createdAt.getTime() + HOUR_MS);
  await transaction.insert(signInCodes).values({ email, codeHash: 'hash', attemptCount: 0, expiresAt });
  await transaction
    .insert(passkeys)
    .values({ id, userId, credentialId: id, publicKey: 'key', signatureCount: 0, createdAt });
  await transaction.insert(passkeyChallenges).values({ challenge: id, userId, expiresAt });
  await transaction.insert(deviceTokens).values({ token: randomUUID(), platform: 'ios', userId, sessionId });
}

async function insertHealthRows(transaction: Transaction, { patient, resourceId: id }: PopulatedAccounts) {
  const now = context.getNow();
  const bandCounts = countBands([], DEFAULT_TARGET_RANGE);
  const row = { id, patientId: patient.id, createdAt: now };
  const time = now.toISOString();
  const record = {
    ...row,
    revision: 0,
    occurredAt: time,
    createdAt: time,
    updatedAt: time,
    clientUpdatedAt: time,
  };
  await transaction.insert(entries).values({
    ...record,
    type: 'glucose',
    value: 61,
    unit: 'mgdl',
    source: 'manual',
    note: PATIENT_TEXTS.entryNote,
  });
  await transaction.insert(moodLogs).values({ ...record, score: 2, tags: ['tired'] });
  await transaction
    .insert(reminders)
    .values({ ...record, type: 'meal', label: '', time: '09:00', weekdays: [1], enabled: true });
  await transaction.insert(tombstones).values({ ...record, id: randomUUID(), collection: 'entries' });
  await transaction.insert(supersededVersions).values(record);
  await transaction
    .insert(glucoseSummaries)
    .values({ ...row, cacheKey: '', bandCounts, previousBandCounts: bandCounts });
  await transaction.insert(aiChatAgreements).values({ ...row, agreedAt: now });
  await transaction
    .insert(aiChatMessages)
    .values({ ...row, role: 'user', text: 'Hello', screeningCategory: 'none', at: now });
  await transaction.insert(imports).values({
    ...row,
    fileName: 'meter.csv',
    format: 'evenday',
    timezone: 'UTC',
    entryCounts: { glucose: 1, carbs: 0, insulin: 0, activity: 0, medication: 0, a1c: 0 },
    firstOccurredAt: now,
    lastOccurredAt: now,
  });
}

async function insertCareTeamRows(
  transaction: Transaction,
  { patient, clinician, resourceId: id }: PopulatedAccounts,
) {
  const now = context.getNow();
  const start = new Date(now.getTime() + APPOINTMENT_OFFSET_MS);
  const row = { id, patientId: patient.id, clinicianId: clinician.id, createdAt: now };
  const slot = { ...row, start, end: new Date(start.getTime() + HOUR_MS) };
  const message = { threadId: id, sentAt: now };
  await transaction
    .insert(careLinks)
    .values({ ...row, inviteEmail: clinician.email, status: 'active', reportConsent: true });
  await transaction.insert(consentEvents).values({ ...row, careLinkId: id, action: 'grant', at: now });
  await transaction.insert(accessEvents).values({ ...row, resource: 'report', at: now });
  await transaction.insert(slots).values(slot);
  await transaction
    .insert(appointments)
    .values({ ...slot, slotId: id, status: 'booked', reason: PATIENT_TEXTS.visitReason });
  await transaction.insert(callParticipants).values({
    appointmentId: id,
    role: 'patient',
    socketId: id,
    presence: 'left',
    isMuted: false,
    isCameraOff: false,
  });
  await transaction.insert(threads).values({ ...row, lastSequenceNumber: 2, lastMessageAt: now });
  await transaction.insert(messages).values([
    { ...message, id, sequenceNumber: 1, senderId: patient.id, text: PATIENT_TEXTS.message },
    { ...message, id: randomUUID(), sequenceNumber: 2, senderId: clinician.id, text: 'Let us talk' },
  ]);
}

async function insertMemberWithPost(transaction: Transaction, { id: userId }: TestUser, id: string) {
  const now = context.getNow();
  await transaction
    .insert(communityMembers)
    .values({ userId, publicId: id, alias: id.slice(-12), guidelinesAcceptedAt: now });
  await transaction.insert(posts).values({ id, authorId: userId, text: 'A post', createdAt: now });
}

/** Inserts what `user` and `otherPatient` did to each other. `postId` is the post of `user`. */
async function insertInteractions(
  transaction: Transaction,
  user: TestUser,
  postId: string,
  { otherPatient, otherPostId }: PopulatedAccounts,
) {
  const createdAt = context.getNow();
  const row = { id: randomUUID(), createdAt };
  await transaction
    .insert(careLinks)
    .values({ ...row, patientId: otherPatient.id, inviteEmail: user.email, status: 'invited' });
  await transaction.insert(posts).values({ ...row, authorId: user.id, parentId: otherPostId, text: 'Reply' });
  await transaction.insert(postReactions).values({ postId: otherPostId, userId: user.id, kind: 'hug' });
  await transaction.insert(postReports).values([
    { postId: otherPostId, reporterId: user.id, reason: 'spam', createdAt },
    { postId, reporterId: otherPatient.id, reason: 'spam', createdAt },
  ]);
  await transaction.insert(communityBlocks).values([
    { blockerId: user.id, blockedId: otherPatient.id, createdAt },
    { blockerId: otherPatient.id, blockedId: user.id, createdAt },
  ]);
  await transaction
    .insert(moderationActions)
    .values({ ...row, postId: otherPostId, moderatorId: user.id, action: 'restore', reportCount: 1 });
}

/** Creates a linked patient and clinician who have a row in every table that can refer to their role. */
export async function createPopulatedAccounts(): Promise<PopulatedAccounts> {
  const [patient, clinician, otherPatient] = await Promise.all([
    createPatient(),
    createClinician(),
    createPatient(),
  ]);
  const accounts = { patient, clinician, otherPatient, resourceId: randomUUID(), otherPostId: randomUUID() };
  await database.transaction(async (transaction) => {
    await insertHealthRows(transaction, accounts);
    await insertCareTeamRows(transaction, accounts);
    await insertMemberWithPost(transaction, otherPatient, accounts.otherPostId);
    for (const user of [patient, clinician]) {
      const id = user === patient ? accounts.resourceId : randomUUID();
      await insertSignInRows(transaction, user, id);
      await insertMemberWithPost(transaction, user, id);
      await insertInteractions(transaction, user, id, accounts);
    }
  });
  return accounts;
}
