import { screen } from '@testing-library/react-native';
import { buildPost } from '@/test/factories/community';
import { fakeApi } from '@/test/fakes/api';
import { serveMembership, servePosts } from '@/test/fakes/communityServer';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pullToRefresh,
  setOnline,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const post = buildPost();
const POST_PATH = `/community/posts/${post.id}`;
const REPLY_ROUTE = `POST /posts/${post.id}/replies`;
const CRISIS_TEXT = 'I want to end my life';
const CRISIS_CARD_PATTERN = /thinking about hurting yourself/;

async function submitPost(text: string) {
  await enterText('Your post', text);
  await pressButton('Post');
}

async function submitReply(text: string) {
  await enterText('Your message', text);
  await pressButton('Send');
}

beforeEach(() => {
  serveMembership();
  servePosts(post);
  fakeApi.setResponse('POST /posts', { ...post, responseType: 'reply' });
  fakeApi.setResponse(REPLY_ROUTE, { ...buildPost({ parentId: post.id }), responseType: 'reply' });
});

describe('composer', () => {
  it('sends only an ID, the text and the topic', async () => {
    await renderApp('/community/new');

    await pressControl('checkbox', 'Win');
    await submitPost(' First 10K! ');

    expect(fakeApi.listRequests('POST /posts')[0]?.body).toEqual({
      id: expect.any(String) as unknown,
      text: 'First 10K!',
      topic: 'win',
    });
  });

  it('counts the characters', async () => {
    await renderApp('/community/new');

    await enterText('Your post', 'Hello');

    expect(screen.getByText('5 of 1,500 characters')).toBeOnTheScreen();
  });

  it.each([
    { length: 0, expectedMessage: 'Write something to post' },
    { length: 1501, expectedMessage: 'Too long by 1 character' },
  ])('refuses $length characters', async ({ length, expectedMessage }) => {
    await renderApp('/community/new');

    await submitPost('a'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(fakeApi.listRequests('POST /posts')).toEqual([]);
  });

  it('keeps the draft after a failure', async () => {
    fakeApi.setError('POST /posts', 'rate_limited');
    await renderApp('/community/new');

    await submitPost('Hello');

    expect(screen.getByRole('alert')).toHaveTextContent(/a lot in a short time/);
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
  });

  it('retries with the same ID', async () => {
    fakeApi.setError('POST /posts', 'timeout');
    await renderApp('/community/new');
    await submitPost('Hello');

    await pressButton('Post');

    const [firstRequest, retryRequest] = fakeApi.listRequests('POST /posts');
    expect(retryRequest).toMatchObject({ body: firstRequest?.body });
  });

  it('keeps the draft while the alias is changed', async () => {
    await renderApp('/community/new');
    await enterText('Your post', 'Hello');

    await pressButton(/Posting as steady_heron/);
    await enterText('Your alias', 'early_bird');
    await pressButton('Save');

    expect(screen.getByText('Posting as early_bird')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
  });
});

describe('crisis card', () => {
  it('follows a post that the server classes as a crisis', async () => {
    fakeApi.setResponse('POST /posts', { ...post, responseType: 'crisis' });
    await renderApp('/community/new');

    await submitPost('Text that only the server flags');

    expect(screen.getByText(CRISIS_CARD_PATTERN)).toBeOnTheScreen();
  });

  it.each([
    { kind: 'post', path: '/community/new', submitText: submitPost },
    { kind: 'reply', path: POST_PATH, submitText: submitReply },
  ])('follows a crisis $kind that fails offline', async ({ path, submitText }) => {
    await renderApp(path);
    fakeApi.isReachable = false;
    await setOnline(false);

    await submitText(CRISIS_TEXT);

    expect(screen.getByText(CRISIS_CARD_PATTERN)).toBeOnTheScreen();
  });
});

describe('post screen', () => {
  it('loads the next page of replies without repeating the post', async () => {
    fakeApi.setHandler(`GET /posts/${post.id}`, ({ query: { cursor } }) => ({
      ...post,
      replies: {
        items: [buildPost({ parentId: post.id, text: cursor ?? 'page-1' })],
        nextCursor: cursor ? null : 'page-2',
      },
    }));

    await renderApp(POST_PATH);
    await advanceTime();

    expect(screen.getByText('page-2')).toBeOnTheScreen();
    expect(screen.getAllByText(post.text)).toHaveLength(1);
  });

  it('clears the input after a reply is sent', async () => {
    await renderApp(POST_PATH);

    await submitReply('Rest well.');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });

  it('keeps a reply that failed to send', async () => {
    fakeApi.setError(REPLY_ROUTE, 'timeout');
    await renderApp(POST_PATH);

    await submitReply('Rest well.');

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Rest well.');
  });

  it('explains that a hidden or deleted post is unavailable', async () => {
    fakeApi.setError(`GET /posts/${post.id}`, 'not_found');

    await renderApp(POST_PATH);

    expect(screen.getByText("This post isn't available")).toBeOnTheScreen();
  });

  it('does not show a deleted post again after a connection failure', async () => {
    await renderApp(POST_PATH);
    fakeApi.setError(`GET /posts/${post.id}`, 'not_found');
    await pullToRefresh();
    await setOnline(false);
    fakeApi.setError(`GET /posts/${post.id}`, 'timeout');

    await setOnline(true);

    expect(screen.queryByText(post.text)).not.toBeOnTheScreen();
  });

  it('keeps a draft whose post is hidden or deleted meanwhile', async () => {
    await renderApp(POST_PATH);
    await enterText('Your message', 'Rest well.');
    fakeApi.setError(`GET /posts/${post.id}`, 'not_found');

    await pullToRefresh();

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Rest well.');
  });

  it('removes a deleted reply even when the refetch fails', async () => {
    const reply = buildPost({ parentId: post.id, isOwn: true, text: 'Rest well.' });
    servePosts(post, reply);
    fakeApi.setResponse(`DELETE /posts/${reply.id}`, null);
    await renderApp(POST_PATH);
    fakeApi.setError(`GET /posts/${post.id}`, 'timeout');

    await pressButton(/^Options for the reply/);
    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(screen.queryByText(reply.text)).not.toBeOnTheScreen();
    expect(screen.getByText(post.text)).toBeOnTheScreen();
  });

  it('returns to the feed after the author deletes the post', async () => {
    servePosts({ ...post, isOwn: true });
    fakeApi.setHandler(`DELETE /posts/${post.id}`, () => {
      servePosts();
      fakeApi.setError(`GET /posts/${post.id}`, 'not_found');
    });
    await renderApp('/community');
    await pressButton(post.text);

    await pressButton(/^Options for the post/);
    await pressButton('Delete post');
    await pressButton('Delete');

    expect(screen.getByText('No posts here yet')).toBeOnTheScreen();
  });
});
