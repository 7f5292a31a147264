import type { z } from 'zod';
import { AUTO_HIDE_REPORT_COUNT, type ModerationAction } from '@domain/community';
import { moderationActions, posts } from '../../src/database/schema/community';
import {
  createdPostSchema,
  membershipSchema,
  postDetailSchema,
  postPageSchema,
  type CreatedPost,
  type Membership,
  type PostDetail,
  type PostRequest,
} from '../../src/modules/community/schemas';
import { setModeratorFlag } from '../../src/modules/moderation/moderators';
import { queuePageSchema, type QueueItem } from '../../src/modules/moderation/schemas';
import { parseResponse } from '../support/parseResponse';
import { sendRequest, type Caller, type TestResponse } from '../support/requests';
import { database } from '../support/testServer';
import { createPatient, type TestUser } from './users';

/** All users share the feed and the action log, so a test that lists either one empties them first. */
export async function clearCommunity(): Promise<void> {
  await database.delete(moderationActions);
  await database.delete(posts);
}

export async function createModerator(
  createUser: () => Promise<TestUser> = createPatient,
): Promise<TestUser> {
  const user = await createUser();
  await setModeratorFlag(database, user.email, true);
  return user;
}

export async function createPost(author: Caller, fields: Partial<PostRequest> = {}): Promise<CreatedPost> {
  const response = await sendRequest(author, 'post', '/posts', { text: 'First 10K today', ...fields });
  return parseResponse(createdPostSchema, response);
}

export async function createReply(
  author: Caller,
  postId: string,
  fields: Partial<PostRequest> = {},
): Promise<CreatedPost> {
  const response = await sendRequest(author, 'post', `/posts/${postId}/replies`, {
    text: 'Well done',
    ...fields,
  });
  return parseResponse(createdPostSchema, response);
}

export async function createPostWithReader(): Promise<{
  author: TestUser;
  reader: TestUser;
  post: CreatedPost;
}> {
  const [author, reader] = await Promise.all([createPatient(), createPatient()]);
  return { author, reader, post: await createPost(author) };
}

export async function getFeed(caller: Caller, query = ''): Promise<z.output<typeof postPageSchema>> {
  return parseResponse(postPageSchema, await sendRequest(caller, 'get', `/posts?${query}`));
}

export async function getPost(caller: Caller, postId: string, query = ''): Promise<PostDetail> {
  return parseResponse(postDetailSchema, await sendRequest(caller, 'get', `/posts/${postId}?${query}`));
}

export async function getMembership(caller: Caller): Promise<Membership> {
  return parseResponse(membershipSchema, await sendRequest(caller, 'get', '/community/membership'));
}

export async function getQueue(moderator: Caller, query = ''): Promise<QueueItem[]> {
  return parseResponse(queuePageSchema, await sendRequest(moderator, 'get', `/moderation/queue?${query}`))
    .items;
}

export function sendReport(reporter: Caller, postId: string, reason?: string): Promise<TestResponse> {
  return sendRequest(reporter, 'post', `/posts/${postId}/reports`, { reason });
}

/** Sends concurrent reports from new users, by default enough to hide the post. Returns the reporters. */
export async function createReports(
  postId: string,
  reporterCount = AUTO_HIDE_REPORT_COUNT,
): Promise<TestUser[]> {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createPatient()));
  await Promise.all(reporters.map((reporter) => sendReport(reporter, postId, 'spam')));
  return reporters;
}

export function sendAction(
  moderator: Caller,
  postId: string,
  action: ModerationAction,
): Promise<TestResponse> {
  return sendRequest(moderator, 'post', '/moderation/actions', { postId, action });
}
