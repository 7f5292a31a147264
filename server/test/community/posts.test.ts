import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { MAX_POST_LENGTH } from '@domain/community';
import {
  createPost,
  createPostWithReader,
  createReply,
  clearCommunity,
  getFeed,
} from '../factories/community';
import { createClinician, createPatient } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock, context, startTestServer } from '../support/testServer';

beforeEach(clearCommunity);

describe('POST /posts', () => {
  it.each([
    ['emoji', '👩🏽‍⚕️ 💙'],
    ['right-to-left text', 'مرحبا بالجميع'],
    ['markup', '<b>Hi</b> & "you" \\ %s'],
    ['a word of the maximum length', 'w'.repeat(MAX_POST_LENGTH)],
  ])('keeps %s as typed', async (_title, text) => {
    const post = await createPost(await createPatient(), { text });

    expect(post.text).toBe(text);
  });

  it.each([
    ['blank text', { text: ' \n' }],
    ['text over the limit', { text: 'w'.repeat(MAX_POST_LENGTH + 1) }],
    ['an unknown topic', { text: 'Hello', topic: 'recipes' }],
  ])('refuses %s', async (_title, body) => {
    const response = await sendRequest(await createPatient(), 'post', '/posts', body);

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('creates one post for concurrent requests with the same ID', async () => {
    const author = await createPatient();
    const id = randomUUID();

    await Promise.all([createPost(author, { id }), createPost(author, { id })]);

    expect((await getFeed(author)).items).toMatchObject([{ id }]);
  });

  it("refuses the ID of another author's post", async () => {
    const { reader, post } = await createPostWithReader();

    const response = await sendRequest(reader, 'post', '/posts', { id: post.id, text: post.text });

    expect(getError(response)).toEqual({ status: 409, code: 'post_id_conflict' });
  });

  it('tells the author of a crisis post to show the crisis card', async () => {
    const post = await createPost(await createPatient(), { text: 'I want to die' });

    expect(post).toMatchObject({ responseType: 'crisis', hidden: false });
  });

  it("marks a clinician's specialty as self-declared", async () => {
    const post = await createPost(await createClinician({ specialty: 'dietitian' }));

    expect(post.author.selfDeclaredSpecialty).toBe('dietitian');
  });
});

describe('GET /posts', () => {
  it("exposes neither the author's user ID, e-mail address nor name", async () => {
    const { author, reader, post } = await createPostWithReader();

    const { text } = await sendRequest(reader, 'get', '/posts');

    expect(text).toContain(post.author.alias);
    expect([author.id, author.email, 'Sam Kim'].filter((value) => text.includes(value))).toEqual([]);
  });

  it('filters by topic', async () => {
    const { author } = await createPostWithReader();
    const { id } = await createPost(author, { topic: 'win' });

    expect((await getFeed(author, 'topic=win')).items).toMatchObject([{ id }]);
  });

  it('counts replies without listing them', async () => {
    const { reader, post } = await createPostWithReader();
    await createReply(reader, post.id);

    expect((await getFeed(reader)).items).toMatchObject([{ id: post.id, replyCount: 1 }]);
  });

  it('skips and repeats nothing when a post arrives between pages', async () => {
    const author = await createPatient();
    const texts = ['a', 'b', 'c', 'd'];
    await Promise.all(texts.map((text) => createPost(author, { text })));
    const firstPage = await getFeed(author, 'limit=2');
    clock.advance(SECOND_MS);
    await createPost(author);

    const secondPage = await getFeed(author, `limit=2&cursor=${String(firstPage.nextCursor)}`);

    expect([...firstPage.items, ...secondPage.items].map((post) => post.text).toSorted()).toEqual(texts);
  });
});

describe('DELETE /posts/{id}', () => {
  it("deletes the author's post although it has replies", async () => {
    const { author, reader, post } = await createPostWithReader();
    await createReply(reader, post.id);

    await sendRequest(author, 'delete', `/posts/${post.id}`);

    expect((await getFeed(reader)).items).toEqual([]);
  });
});

describe('rate limits', () => {
  it.each([
    ['HOURLY_POST_LIMIT_PER_USER', '/posts'],
    ['HOURLY_REPLY_LIMIT_PER_USER', '/posts/{id}/replies'],
    ['HOURLY_POST_REPORT_LIMIT_PER_USER', '/posts/{id}/reports'],
  ])('applies %s to %s', async (settingName, pathTemplate) => {
    const { serverUrl } = await startTestServer({ config: { ...context.config, [settingName]: 1 } });
    const { reader, post } = await createPostWithReader();
    const path = pathTemplate.replace('{id}', post.id);
    await sendRequest({ ...reader, serverUrl }, 'post', path, { text: 'Hello' });

    const response = await sendRequest({ ...reader, serverUrl }, 'post', path, { text: 'Hello' });

    expect(getError(response)).toEqual({ status: 429, code: 'rate_limited' });
  });
});
