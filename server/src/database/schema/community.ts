import {
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  text,
  varchar,
  type AnyMySqlColumn,
} from 'drizzle-orm/mysql-core';
import {
  MAX_ALIAS_LENGTH,
  MAX_REPORT_NOTE_LENGTH,
  MODERATION_ACTIONS,
  POST_STATUSES,
  POST_TOPICS,
  REACTION_KINDS,
  REPORT_REASONS,
} from '@domain/community';
import { utcDateTime, uuid } from '../columns';
import { users } from './users';

export const communityMembers = mysqlTable('community_members', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Identifies the member in responses, because a patient's clinicians know `userId`. */
  publicId: uuid().notNull().unique('community_members_public_id'),
  alias: varchar({ length: MAX_ALIAS_LENGTH }).notNull().unique(),
  guidelinesAcceptedAt: utcDateTime(),
});

/**
 * Holds posts and their replies, which are reported, moderated and deleted alike. Reply, reaction and report
 * counts are queried instead of stored, so they stay correct when an account deletion cascades.
 */
export const posts = mysqlTable(
  'posts',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The post that this row replies to, or null for a post in the feed. */
    parentId: uuid().references((): AnyMySqlColumn => posts.id, { onDelete: 'cascade' }),
    topic: mysqlEnum(POST_TOPICS),
    text: text().notNull(),
    status: mysqlEnum(POST_STATUSES).notNull().default('visible'),
    /** The time of the first report since the last review, or null when no review is pending. */
    queuedAt: utcDateTime(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [
    index('posts_parent').on(table.parentId, table.createdAt, table.id),
    index('posts_topic').on(table.topic, table.parentId, table.createdAt, table.id),
    index('posts_author').on(table.authorId, table.status),
    index('posts_queue').on(table.queuedAt, table.status),
  ],
);

export const postReactions = mysqlTable(
  'post_reactions',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    kind: mysqlEnum(REACTION_KINDS).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.postId, table.kind, table.userId] })],
);

export const postReports = mysqlTable(
  'post_reports',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: mysqlEnum(REPORT_REASONS).notNull(),
    note: varchar({ length: MAX_REPORT_NOTE_LENGTH }),
    createdAt: utcDateTime().notNull(),
    /** Set by a restore. The row no longer counts, but still prevents a second report by the same user. */
    dismissedAt: utcDateTime(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.reporterId] })],
);

export const communityBlocks = mysqlTable(
  'community_blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);

/** The audit log holds no text, and outlives both the post and the moderator's account. */
export const moderationActions = mysqlTable(
  'moderation_actions',
  {
    id: uuid().primaryKey(),
    postId: uuid().references(() => posts.id, { onDelete: 'set null' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: mysqlEnum(MODERATION_ACTIONS).notNull(),
    /** The number of reports that counted when the moderator acted. */
    reportCount: int().notNull(),
    createdAt: utcDateTime().notNull(),
  },
  (table) => [index('moderation_actions_created_at').on(table.createdAt, table.id)],
);
