import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { careLinks } from '../../src/database/schema/careLinks';
import type { Message, SendMessageRequest } from '../../src/modules/messages/schemas';
import { sendMessage } from '../../src/modules/messages/service';
import { openThread } from '../../src/modules/messages/threads';
import { context, database } from '../support/testServer';
import { createCareLink, createClinician, createPatient, type TestUser } from './users';

interface TestThread {
  patient: TestUser;
  clinician: TestUser;
  careLinkId: string;
  threadId: string;
}

/** Links the given members, or new ones, and opens their thread. */
export async function createThread(
  members: { patient?: TestUser; clinician?: TestUser } = {},
): Promise<TestThread> {
  const patient = members.patient ?? (await createPatient());
  const clinician = members.clinician ?? (await createClinician());
  const careLink = await createCareLink(patient, clinician);
  const thread = await openThread(context, { id: patient.id, role: 'patient' }, clinician.id);
  return { patient, clinician, careLinkId: careLink.id, threadId: thread.id };
}

export function buildMessageRequest(threadId: string, text = 'Hello'): SendMessageRequest {
  return { id: randomUUID(), threadId, text };
}

export function createMessage(sender: TestUser, threadId: string, text?: string): Promise<Message> {
  return sendMessage(context, sender.id, buildMessageRequest(threadId, text));
}

export async function markCareLinkRemoved(careLinkId: string): Promise<void> {
  await database.update(careLinks).set({ status: 'removed' }).where(eq(careLinks.id, careLinkId));
}
