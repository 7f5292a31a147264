import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { users } from '../../src/database/schema/users';
import { createPostWithReader, createReply, getPost } from '../factories/community';
import { sendRequest } from '../support/requests';
import { clock, context, database, sentPushes } from '../support/testServer';

describe('replies', () => {
  it('pages replies oldest first', async () => {
    const { reader, post } = await createPostWithReader();
    for (const text of ['first', 'second', 'third']) {
      clock.advance(SECOND_MS);
      await createReply(reader, post.id, { text });
    }

    const { replies: firstPage } = await getPost(reader, post.id, 'limit=2');
    const { replies: secondPage } = await getPost(reader, post.id, `cursor=${String(firstPage.nextCursor)}`);

    expect([firstPage.items, secondPage.items]).toMatchObject([
      [{ text: 'first' }, { text: 'second' }],
      [{ text: 'third' }],
    ]);
  });

  it('notifies the author once of a retried reply', async () => {
    const { author, reader, post } = await createPostWithReader();
    const id = randomUUID();

    await Promise.all([createReply(reader, post.id, { id }), createReply(reader, post.id, { id })]);

    expect(sentPushes).toEqual([
      { userId: author.id, payload: { type: 'community_reply', resourceId: post.id } },
    ]);
  });

  it('does not notify authors of their own reply', async () => {
    const { author, post } = await createPostWithReader();

    await createReply(author, post.id);

    expect(sentPushes).toEqual([]);
  });

  it('saves the reply when the push fails', async () => {
    const { reader, post } = await createPostWithReader();
    vi.spyOn(context.pushSender, 'send').mockRejectedValue(new Error('Push failed'));

    await createReply(reader, post.id);

    expect((await getPost(reader, post.id)).replyCount).toBe(1);
  });

  it('refuses a reply to a reply', async () => {
    const { author, reader, post } = await createPostWithReader();
    const reply = await createReply(reader, post.id);

    const response = await sendRequest(author, 'post', `/posts/${reply.id}/replies`, { text: 'Thanks' });

    expect(response.status).toBe(404);
  });

  it('stops counting the reply of a deleted account', async () => {
    const { author, reader, post } = await createPostWithReader();
    await createReply(reader, post.id);

    await database.delete(users).where(eq(users.id, reader.id));

    expect((await getPost(author, post.id)).replyCount).toBe(0);
  });
});

describe('reactions', () => {
  async function createHuggedPost() {
    const { author, reader, post } = await createPostWithReader();
    const reactionPath = `/posts/${post.id}/reactions/hug`;
    await sendRequest(reader, 'put', reactionPath);
    return { author, reader, post, reactionPath };
  }

  it('counts a repeated reaction once', async () => {
    const { reader, post, reactionPath } = await createHuggedPost();

    await sendRequest(reader, 'put', reactionPath);

    expect((await getPost(reader, post.id)).reactions).toContainEqual({
      kind: 'hug',
      count: 1,
      isSelected: true,
    });
  });

  it("does not mark another user's reaction as selected", async () => {
    const { author, post } = await createHuggedPost();

    expect((await getPost(author, post.id)).reactions).toContainEqual({
      kind: 'hug',
      count: 1,
      isSelected: false,
    });
  });

  it('withdraws a reaction', async () => {
    const { reader, post, reactionPath } = await createHuggedPost();

    await sendRequest(reader, 'delete', reactionPath);

    expect((await getPost(reader, post.id)).reactions).toContainEqual({
      kind: 'hug',
      count: 0,
      isSelected: false,
    });
  });

  it('stops counting the reaction of a deleted account', async () => {
    const { author, reader, post } = await createHuggedPost();

    await database.delete(users).where(eq(users.id, reader.id));

    expect((await getPost(author, post.id)).reactions).toContainEqual({
      kind: 'hug',
      count: 0,
      isSelected: false,
    });
  });
});
