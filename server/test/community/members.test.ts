import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createPostWithReader,
  createReply,
  clearCommunity,
  getFeed,
  getMembership,
  getPost,
} from '../factories/community';
import { createPatient } from '../factories/users';
import { getError, sendRequest, type Caller } from '../support/requests';

beforeEach(clearCommunity);

function updateMembership(caller: Caller, update: object) {
  return sendRequest(caller, 'patch', '/community/membership', update);
}

describe('membership', () => {
  it('generates one alias for concurrent first visits', async () => {
    const patient = await createPatient();

    const [first, second] = await Promise.all([getMembership(patient), getMembership(patient)]);

    expect(second).toEqual({ alias: first.alias, hasAcceptedGuidelines: false, notices: [] });
  });

  it('stores the acceptance of the guidelines', async () => {
    const patient = await createPatient();

    await updateMembership(patient, { hasAcceptedGuidelines: true });

    expect((await getMembership(patient)).hasAcceptedGuidelines).toBe(true);
  });

  it('shows a changed alias on earlier posts', async () => {
    const { author, reader, post } = await createPostWithReader();

    await updateMembership(author, { alias: 'trail_mix' });

    expect((await getPost(reader, post.id)).author.alias).toBe('trail_mix');
  });

  it("refuses another member's alias in a different case", async () => {
    const { reader, post } = await createPostWithReader();

    const response = await updateMembership(reader, { alias: post.author.alias.toUpperCase() });

    expect(getError(response)).toEqual({ status: 409, code: 'alias_taken' });
  });

  it("refuses the patient's name as the alias", async () => {
    const response = await updateMembership(await createPatient({ displayName: 'Lena Park' }), {
      alias: 'lena_park',
    });

    expect(getError(response)).toEqual({ status: 400, code: 'alias_reveals_identity' });
  });
});

describe('blocks', () => {
  async function createBlockedAuthor() {
    const { author, reader, post } = await createPostWithReader();
    const blockPath = `/community/blocks/${post.author.id}`;
    await sendRequest(reader, 'put', blockPath);
    return { author, blocker: reader, post, blockPath };
  }

  it("hides a blocked member's posts", async () => {
    const { blocker } = await createBlockedAuthor();

    expect((await getFeed(blocker)).items).toEqual([]);
  });

  it("hides a blocked member's replies", async () => {
    const { author, blocker } = await createBlockedAuthor();
    const otherPost = await createPost(await createPatient());
    await createReply(author, otherPost.id);

    expect(await getPost(blocker, otherPost.id)).toMatchObject({ replyCount: 0, replies: { items: [] } });
  });

  it('refuses a reply from a blocked member', async () => {
    const { author, blocker } = await createBlockedAuthor();
    const { id } = await createPost(blocker);

    const response = await sendRequest(author, 'post', `/posts/${id}/replies`, { text: 'Hello' });

    expect(response.status).toBe(404);
  });

  it('lists blocked members', async () => {
    const { blocker, post } = await createBlockedAuthor();

    const response = await sendRequest(blocker, 'get', '/community/blocks');

    expect(response.body).toEqual({ items: [post.author], nextCursor: null });
  });

  it('shows the posts again after unblocking', async () => {
    const { blocker, post, blockPath } = await createBlockedAuthor();

    await sendRequest(blocker, 'delete', blockPath);

    expect((await getFeed(blocker)).items).toMatchObject([{ id: post.id }]);
  });

  it('refuses to block oneself', async () => {
    const { author, blockPath } = await createBlockedAuthor();

    expect((await sendRequest(author, 'put', blockPath)).status).toBe(400);
  });
});
