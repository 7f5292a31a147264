import { bigint, mysqlEnum, mysqlTable, text } from 'drizzle-orm/mysql-core';
import { AI_CHAT_ROLES } from '@domain/aiChat';
import { SCREENING_CATEGORIES } from '@domain/screening/categories';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

/** A row exists while the patient agrees to their chat text being sent to the model. */
export const aiChatAgreements = mysqlTable('ai_chat_agreements', {
  patientId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  agreedAt: utcDateTime().notNull(),
});

export const aiChatMessages = mysqlTable('ai_chat_messages', {
  /** Orders the messages. It counts across all patients, so responses contain `id` instead. */
  sequenceNumber: bigint({ mode: 'number', unsigned: true }).autoincrement().primaryKey(),
  id: uuid().notNull(),
  patientId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  role: mysqlEnum(AI_CHAT_ROLES).notNull(),
  text: text().notNull(),
  /** A reply has the category of the message that it answers. Only `none` is sent to the model. */
  screeningCategory: mysqlEnum(SCREENING_CATEGORIES).notNull(),
  at: utcDateTime().notNull(),
});
