import { z } from 'zod';
import { MAX_POST_LENGTH, POST_STATUSES, POST_TOPICS, REACTION_KINDS } from '@domain/community';
import { SPECIALTIES } from '@domain/profile';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { idSchema } from '../../http/schemas';
import { responseTypeSchema } from '../aiChat/schemas';

const communityMemberSchema = z
  .object({
    /** Valid in the community only. It is not the user ID. */
    id: idSchema,
    alias: z.string(),
    /** Null for a patient. Nobody verifies a clinician's specialty. */
    selfDeclaredSpecialty: z.enum(SPECIALTIES).nullable(),
  })
  .meta({ id: 'CommunityMember' });
export type CommunityMember = z.output<typeof communityMemberSchema>;

export const memberPageSchema = createPageSchema(communityMemberSchema).meta({ id: 'CommunityMemberPage' });

export const postSchema = z
  .object({
    id: idSchema,
    /** The post that this is a reply to, or null for a post in the feed. */
    parentId: idSchema.nullable(),
    author: communityMemberSchema,
    topic: z.enum(POST_TOPICS).nullable(),
    text: z.string(),
    hidden: z.boolean(),
    isOwn: z.boolean(),
    isReportedByViewer: z.boolean(),
    replyCount: z.int(),
    reactions: z.array(z.object({ kind: z.enum(REACTION_KINDS), count: z.int(), isSelected: z.boolean() })),
    createdAt: z.date(),
  })
  .meta({ id: 'Post' });
export type Post = z.output<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema).meta({ id: 'PostPage' });

/** Only the author receives the screening result. */
export const createdPostSchema = z
  .object({ ...postSchema.shape, responseType: responseTypeSchema })
  .meta({ id: 'CreatedPost' });
export type CreatedPost = z.output<typeof createdPostSchema>;

export const postDetailSchema = z
  .object({ ...postSchema.shape, replies: postPageSchema })
  .meta({ id: 'PostDetail' });
export type PostDetail = z.output<typeof postDetailSchema>;

export const feedQuerySchema = pageQuerySchema.extend({ topic: z.enum(POST_TOPICS).optional() });
export type FeedQuery = z.output<typeof feedQuerySchema>;

export const replyRequestSchema = z.object({
  /** A retry with the same ID returns the first result. */
  id: idSchema.optional(),
  text: z.string().trim().min(1).max(MAX_POST_LENGTH),
});

export const postRequestSchema = replyRequestSchema.extend({ topic: z.enum(POST_TOPICS).nullish() });
export type PostRequest = z.output<typeof postRequestSchema>;

export const reactionParamsSchema = z.object({ id: idSchema, kind: z.enum(REACTION_KINDS) });
export type ReactionParams = z.output<typeof reactionParamsSchema>;

const moderationNoticeSchema = postSchema
  .pick({ id: true, parentId: true, text: true, createdAt: true })
  .extend({ status: z.enum(POST_STATUSES), isAwaitingReview: z.boolean() })
  .meta({ id: 'ModerationNotice' });

export const membershipSchema = z
  .object({
    alias: z.string(),
    hasAcceptedGuidelines: z.boolean(),
    /** The member's hidden and removed posts and replies. Deleting one dismisses its notice. */
    notices: z.array(moderationNoticeSchema),
  })
  .meta({ id: 'CommunityMembership' });
export type Membership = z.output<typeof membershipSchema>;

export const membershipUpdateSchema = z
  .object({ alias: z.string().trim(), hasAcceptedGuidelines: z.literal(true) })
  .partial()
  .strict();
export type MembershipUpdate = z.output<typeof membershipUpdateSchema>;
