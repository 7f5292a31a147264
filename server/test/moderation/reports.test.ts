import { beforeEach, describe, expect, it } from 'vitest';
import {
  createModerator,
  createPostWithReader,
  createReply,
  createReports,
  clearCommunity,
  getFeed,
  getMembership,
  getPost,
  sendReport,
} from '../factories/community';
import { getError, sendRequest } from '../support/requests';
import { sentPushes } from '../support/testServer';

beforeEach(clearCommunity);

describe('reports', () => {
  it.each(['reader', 'author'] as const)(
    'hides a post from its %s after three concurrent reports',
    async (viewerKey) => {
      const scenario = await createPostWithReader();

      await createReports(scenario.post.id, 3);

      expect((await getFeed(scenario[viewerKey])).items).toEqual([]);
    },
  );

  it('keeps a post with two reports visible', async () => {
    const { reader, post } = await createPostWithReader();

    await createReports(post.id, 2);

    expect((await getFeed(reader)).items).toMatchObject([{ id: post.id }]);
  });

  it('hides nothing after three reports from one user', async () => {
    const { reader, post } = await createPostWithReader();

    await Promise.all([
      sendReport(reader, post.id),
      sendReport(reader, post.id),
      sendReport(reader, post.id),
    ]);

    expect((await getFeed(reader)).items).toMatchObject([{ id: post.id, isReportedByViewer: true }]);
  });

  it('refuses a report from the author', async () => {
    const { author, post } = await createPostWithReader();

    expect(getError(await sendReport(author, post.id))).toEqual({ status: 403, code: 'own_post' });
  });

  it('hides a reply without hiding its post', async () => {
    const { author, reader, post } = await createPostWithReader();
    const reply = await createReply(reader, post.id);

    await createReports(reply.id);

    expect(await getPost(author, post.id)).toMatchObject({ replyCount: 0, replies: { items: [] } });
  });

  it('notifies the author once after five concurrent reports', async () => {
    const { author, post } = await createPostWithReader();

    await createReports(post.id, 5);

    expect(sentPushes).toEqual([
      { userId: author.id, payload: { type: 'community_hidden', resourceId: post.id } },
    ]);
  });
});

describe('a hidden post', () => {
  it.each([
    ['get', ''],
    ['post', '/replies'],
    ['put', '/reactions/heart'],
  ] as const)('responds 404 to %s /posts/{id}%s', async (method, pathSuffix) => {
    const { reader, post } = await createPostWithReader();
    await createReports(post.id);

    const response = await sendRequest(reader, method, `/posts/${post.id}${pathSuffix}`, { text: 'Hello' });

    expect(getError(response)).toEqual({ status: 404, code: 'not_found' });
  });

  it("stays in a moderator's feed", async () => {
    const { post } = await createPostWithReader();

    await createReports(post.id);

    expect((await getFeed(await createModerator())).items).toMatchObject([{ id: post.id, hidden: true }]);
  });

  it('gives its author a notice', async () => {
    const { author, post } = await createPostWithReader();

    await createReports(post.id);

    expect((await getMembership(author)).notices).toMatchObject([
      { id: post.id, status: 'hidden', isAwaitingReview: true },
    ]);
  });
});
