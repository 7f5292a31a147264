import { and, eq, or, type SQL } from 'drizzle-orm';
import { READ_COMMITTED, type Database, type QueryExecutor, type Transaction } from '../../database/client';
import { threads } from '../../database/schema/messages';
import { ApiError } from '../../http/errors';

type ThreadRow = typeof threads.$inferSelect;

export function matchMember(userId: string): SQL | undefined {
  return or(eq(threads.patientId, userId), eq(threads.clinicianId, userId));
}

/** A thread of other users is reported as absent, so that its existence is not revealed. */
export function requireThread<Row>([thread]: Row[]): Row {
  if (!thread) throw new ApiError('not_found', 'The thread does not exist');
  return thread;
}

export function getOtherMemberId({ patientId, clinicianId }: ThreadRow, memberId: string): string {
  return memberId === patientId ? clinicianId : patientId;
}

export async function getThreadRow(
  executor: QueryExecutor,
  memberId: string,
  id: string,
): Promise<ThreadRow> {
  return requireThread(
    await executor
      .select()
      .from(threads)
      .where(and(eq(threads.id, id), matchMember(memberId))),
  );
}

/** Serializes the writers of one thread's messages. */
export function runWithThreadLock<Result>(
  database: Database,
  id: string,
  write: (transaction: Transaction, thread: ThreadRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const rows = await transaction.select().from(threads).where(eq(threads.id, id)).for('update');
    return write(transaction, requireThread(rows));
  }, READ_COMMITTED);
}
