import { index, int, mysqlTable, primaryKey, uniqueIndex, varchar } from 'drizzle-orm/mysql-core';
import { MAX_MESSAGE_LENGTH } from '@domain/messages';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

/** One per patient and clinician, not per care link, so that a second invitation continues the history. */
export const threads = mysqlTable(
  'threads',
  {
    id: uuid().primaryKey(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clinicianId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastSequenceNumber: int({ unsigned: true }).notNull().default(0),
    lastMessageAt: utcDateTime(),
  },
  (table) => [uniqueIndex('threads_participants').on(table.patientId, table.clinicianId)],
);

export const messages = mysqlTable(
  'messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    /** Counts from 1 without gaps in each thread. It defines the order, since `sentAt` values can be equal. */
    sequenceNumber: int({ unsigned: true }).notNull(),
    /** Chosen by the client, so that a retry is recognized. */
    id: uuid().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: varchar({ length: MAX_MESSAGE_LENGTH }).notNull(),
    sentAt: utcDateTime().notNull(),
    readAt: utcDateTime(),
    /** When to e-mail the recipient. Null once the message is read or an instance has claimed the e-mail. */
    emailDueAt: utcDateTime(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.sequenceNumber] }),
    uniqueIndex('messages_client_id').on(table.threadId, table.id),
    index('messages_unread').on(table.threadId, table.readAt, table.senderId),
    index('messages_email_due_at').on(table.emailDueAt),
  ],
);
