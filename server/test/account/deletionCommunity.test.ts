import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { AUTO_HIDE_REPORT_COUNT } from '@domain/community';
import { posts } from '../../src/database/schema/community';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { database } from '../support/testServer';
import { deleteAccount } from './requests';

async function createPostId(): Promise<string> {
  const id = randomUUID();
  await sendRequest(await createPatient(), 'post', '/posts', { id, text: 'A post' });
  return id;
}

it("subtracts a deleted member's reply and reaction from a post's counts", async () => {
  const postId = await createPostId();
  const [deletedMember, otherMember] = [await createPatient(), await createPatient()];
  for (const member of [deletedMember, otherMember]) {
    await sendRequest(member, 'post', `/posts/${postId}/replies`, { text: 'A reply' });
    await sendRequest(member, 'put', `/posts/${postId}/reactions/hug`);
  }

  await deleteAccount(deletedMember);

  const response = await sendRequest(otherMember, 'get', `/posts/${postId}`);
  expect(response.body).toMatchObject({ post: { replyCount: 1, reactionCounts: { hug: 1 } } });
});

it.each([
  {
    title: 'removes a post from the queue when its only reporter is deleted',
    reportCount: 1,
    expected: { status: 'visible', isQueued: false },
  },
  {
    title: 'keeps a post queued while another report remains',
    reportCount: 2,
    expected: { status: 'visible', isQueued: true },
  },
  {
    title: 'keeps a hidden post hidden until a moderator reviews it',
    reportCount: AUTO_HIDE_REPORT_COUNT,
    expected: { status: 'hidden', isQueued: true },
  },
])('$title', async ({ reportCount, expected }) => {
  const postId = await createPostId();
  const deletedReporter = await createPatient();
  const otherReporters = await Promise.all(Array.from({ length: reportCount - 1 }, () => createPatient()));
  for (const reporter of [deletedReporter, ...otherReporters])
    await sendRequest(reporter, 'post', `/posts/${postId}/reports`, {});

  await deleteAccount(deletedReporter);

  const [post] = await database.select().from(posts).where(eq(posts.id, postId));
  expect({ status: post?.status, isQueued: post?.queuedAt !== null }).toEqual(expected);
});
