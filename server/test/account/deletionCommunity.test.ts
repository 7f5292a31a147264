import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { AUTO_HIDE_REPORT_COUNT } from '@domain/community';
import { posts } from '../../src/database/schema/community';
import { createPost, createReply, createReports, getPost, sendReport } from '../factories/community';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { database } from '../support/testServer';
import { deleteAccount } from './requests';

it("subtracts a deleted member's reply and reaction from a post's counts", async () => {
  const { id: postId } = await createPost(await createPatient());
  const [deletedMember, otherMember] = [await createPatient(), await createPatient()];
  for (const member of [deletedMember, otherMember]) {
    await createReply(member, postId);
    await sendRequest(member, 'put', `/posts/${postId}/reactions/hug`);
  }

  await deleteAccount(deletedMember);

  const { replyCount, reactions } = await getPost(otherMember, postId);
  expect(replyCount).toBe(1);
  expect(reactions).toContainEqual({ kind: 'hug', count: 1, isSelected: true });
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
  const { id: postId } = await createPost(await createPatient());
  const deletedReporter = await createPatient();
  await sendReport(deletedReporter, postId);
  await createReports(postId, reportCount - 1);

  await deleteAccount(deletedReporter);

  const [post] = await database.select().from(posts).where(eq(posts.id, postId));
  expect({ status: post?.status, isQueued: post?.queuedAt !== null }).toEqual(expected);
});
