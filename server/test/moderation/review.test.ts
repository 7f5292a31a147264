import { eq, inArray } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { MODERATION_ACTIONS } from '@domain/community';
import { users } from '../../src/database/schema/users';
import { setModeratorFlag } from '../../src/modules/moderation/moderators';
import {
  createModerator,
  createPost,
  createPostWithReader,
  createReports,
  clearCommunity,
  getFeed,
  getMembership,
  getQueue,
  sendAction,
  sendReport,
} from '../factories/community';
import { createClinician, createEmailAddress } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { database } from '../support/testServer';

beforeEach(clearCommunity);

async function createReportedPost(reporterCount?: number) {
  const { author, reader, post } = await createPostWithReader();
  const reporters = await createReports(post.id, reporterCount);
  return { author, reader, post, reporters, moderator: await createModerator(createClinician) };
}

describe('review queue', () => {
  it('lists a post from its first report', async () => {
    const { post, moderator } = await createReportedPost(1);

    expect(await getQueue(moderator)).toMatchObject([
      { id: post.id, hidden: false, reportCount: 1, reasons: [{ reason: 'spam', count: 1 }] },
    ]);
  });

  it('shows a free-text reason as a note', async () => {
    const { reader, post, moderator } = await createReportedPost(0);

    await sendReport(reader, post.id, 'Sells test strips');

    expect(await getQueue(moderator)).toMatchObject([
      { reasons: [{ reason: 'other', count: 1 }], notes: ['Sells test strips'] },
    ]);
  });

  it('exposes no user ID or e-mail address', async () => {
    const { author, reporters, moderator } = await createReportedPost();

    const { text } = await sendRequest(moderator, 'get', '/moderation/queue');

    expect(
      [author, ...reporters].filter(({ id, email }) => text.includes(id) || text.includes(email)),
    ).toEqual([]);
  });

  it('keeps a hidden post after its reporters delete their accounts', async () => {
    const { reporters, moderator } = await createReportedPost();
    const reporterIds = reporters.map(({ id }) => id);

    await database.delete(users).where(inArray(users.id, reporterIds));

    expect(await getQueue(moderator)).toMatchObject([{ hidden: true, reportCount: 0 }]);
  });

  it('lists the post of an author who blocked the moderator', async () => {
    const { author, post, moderator } = await createReportedPost();
    const moderatorPost = await createPost(moderator);

    await sendRequest(author, 'put', `/community/blocks/${moderatorPost.author.id}`);

    expect(await getQueue(moderator)).toMatchObject([{ id: post.id }]);
  });

  it("omits the moderator's own post", async () => {
    const { author } = await createReportedPost();
    await setModeratorFlag(database, author.email, true);

    expect(await getQueue(author)).toEqual([]);
  });
});

describe('moderation actions', () => {
  it.each(MODERATION_ACTIONS)('%s ends the pending review', async (action) => {
    const { post, moderator } = await createReportedPost();

    await sendAction(moderator, post.id, action);

    expect(await getQueue(moderator)).toEqual([]);
  });

  it.each(MODERATION_ACTIONS)('records a retried %s once', async (action) => {
    const { post, moderator } = await createReportedPost();
    const { alias } = await getMembership(moderator);
    await sendAction(moderator, post.id, action);
    await sendAction(moderator, post.id, action);

    const response = await sendRequest(moderator, 'get', '/moderation/actions');

    expect(response.body).toMatchObject({
      items: [{ postId: post.id, action, reportCount: 3, moderatorAlias: alias }],
    });
  });

  it("keeps the record after the moderator's account is deleted", async () => {
    const { post, moderator } = await createReportedPost();
    await sendAction(moderator, post.id, 'remove');
    await database.delete(users).where(eq(users.id, moderator.id));

    const response = await sendRequest(await createModerator(), 'get', '/moderation/actions');

    expect(response.body).toMatchObject({ items: [{ postId: post.id, moderatorAlias: null }] });
  });

  it('lists a post that a moderator hid under the hidden state', async () => {
    const { post, moderator } = await createReportedPost(1);

    await sendAction(moderator, post.id, 'hide');

    expect(await getQueue(moderator, 'state=hidden')).toMatchObject([{ id: post.id, hidden: true }]);
  });

  it('ignores the earlier reporters after a restore', async () => {
    const { reader, post, reporters, moderator } = await createReportedPost();
    await sendAction(moderator, post.id, 'restore');

    await Promise.all(reporters.map((reporter) => sendReport(reporter, post.id)));

    expect((await getFeed(reader)).items).toMatchObject([{ id: post.id }]);
  });

  it('counts only new reports after a restore', async () => {
    const { post, moderator } = await createReportedPost();
    await sendAction(moderator, post.id, 'restore');

    await createReports(post.id, 2);

    expect(await getQueue(moderator)).toMatchObject([{ hidden: false, reportCount: 2 }]);
  });

  it("omits a removed post from a moderator's feed", async () => {
    const { post, moderator } = await createReportedPost();

    await sendAction(moderator, post.id, 'remove');

    expect((await getFeed(moderator)).items).toEqual([]);
  });

  it('refuses to restore a removed post', async () => {
    const { post, moderator } = await createReportedPost();
    await sendAction(moderator, post.id, 'remove');

    expect(getError(await sendAction(moderator, post.id, 'restore'))).toEqual({
      status: 409,
      code: 'post_removed',
    });
  });

  it("refuses an action on the moderator's own post", async () => {
    const { author, post } = await createReportedPost();
    await setModeratorFlag(database, author.email, true);

    expect(getError(await sendAction(author, post.id, 'restore'))).toEqual({ status: 403, code: 'own_post' });
  });
});

describe('setModeratorFlag', () => {
  it('ends access to the queue as soon as the flag is withdrawn', async () => {
    const moderator = await createModerator();

    await setModeratorFlag(database, moderator.email, false);

    expect((await sendRequest(moderator, 'get', '/moderation/queue')).status).toBe(403);
  });

  it('returns true when the account already has the flag', async () => {
    const { email } = await createModerator();

    expect(await setModeratorFlag(database, email, true)).toBe(true);
  });

  it('returns false for an unknown address', async () => {
    expect(await setModeratorFlag(database, createEmailAddress(), true)).toBe(false);
  });
});
