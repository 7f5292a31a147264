import { eq, inArray } from 'drizzle-orm';
import { MAX_AI_CHAT_MESSAGE_COUNT } from '@domain/aiChat';
import { READ_COMMITTED, type Database, type QueryExecutor } from '../../database/client';
import { aiChatAgreements, aiChatMessages } from '../../database/schema/aiChat';
import { patientProfiles } from '../../database/schema/users';

export type MessageRow = typeof aiChatMessages.$inferSelect;
export type NewMessage = Omit<MessageRow, 'sequenceNumber' | 'patientId'>;

export async function hasAgreement(database: Database, patientId: string): Promise<boolean> {
  return (await database.$count(aiChatAgreements, eq(aiChatAgreements.patientId, patientId))) > 0;
}

export async function listMessages(executor: QueryExecutor, patientId: string): Promise<MessageRow[]> {
  return executor
    .select()
    .from(aiChatMessages)
    .where(eq(aiChatMessages.patientId, patientId))
    .orderBy(aiChatMessages.sequenceNumber);
}

/** Stores `newMessages` unless a concurrent retry already did, and drops the oldest messages over the limit. */
export async function appendMessages(
  database: Database,
  patientId: string,
  newMessages: NewMessage[],
): Promise<void> {
  await database.transaction(async (transaction) => {
    // The row lock serializes concurrent messages of one patient, so that the limit holds.
    await transaction
      .select({ userId: patientProfiles.userId })
      .from(patientProfiles)
      .where(eq(patientProfiles.userId, patientId))
      .for('update');
    const history = await listMessages(transaction, patientId);
    if (history.some(({ id }) => id === newMessages[0]?.id)) return;

    await transaction
      .insert(aiChatMessages)
      .values(newMessages.map((message) => ({ ...message, patientId })));
    const excessCount = history.length + newMessages.length - MAX_AI_CHAT_MESSAGE_COUNT;
    if (excessCount <= 0) return;
    const excessSequenceNumbers = history.slice(0, excessCount).map((row) => row.sequenceNumber);
    await transaction
      .delete(aiChatMessages)
      .where(inArray(aiChatMessages.sequenceNumber, excessSequenceNumbers));
  }, READ_COMMITTED);
}

export async function deleteMessages(database: Database, patientId: string): Promise<void> {
  await database.delete(aiChatMessages).where(eq(aiChatMessages.patientId, patientId));
}
