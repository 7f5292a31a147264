import { screen } from '@testing-library/react-native';
import { buildPost } from '@/test/factories/community';
import { buildClinician } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveMembership, servePosts } from '@/test/fakes/communityServer';
import {
  enterText,
  pressButton,
  pressControl,
  pullToRefresh,
  selectOption,
  setOnline,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const post = buildPost();
const MENU_LABEL = 'Options for the post by nightowl';

beforeEach(() => {
  serveMembership();
  servePosts(post);
});

describe('first visit', () => {
  beforeEach(() => serveMembership({ hasAcceptedGuidelines: false }));

  it.each(['/community', '/community/new', '/community/posts/1'])(
    'shows the guidelines at %s',
    async (path) => {
      await renderApp(path);

      expect(screen.getByRole('button', { name: 'Agree and join' })).toBeOnTheScreen();
    },
  );

  it('shows a clinician the feed after joining from More', async () => {
    await renderApp('/clinician/more', buildClinician());

    await pressButton(/Community/);
    await pressButton('Agree and join');

    expect(screen.getByText(post.text)).toBeOnTheScreen();
  });

  it.each([
    ['ab', 'Use at least 3 characters.'],
    ['sam_runs', 'That alias is too close to your name or e-mail address.'],
    ['nightowl', 'Someone already uses that alias.'],
  ])('explains why the alias %s is refused', async (alias, expectedMessage) => {
    fakeApi.setError('PATCH /community/membership', 'alias_taken');
    await renderApp('/community');

    await enterText('Your alias', alias);
    await pressButton('Agree and join');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('feed', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.setPending('GET /posts');

    await renderApp('/community');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers to write the first post when empty', async () => {
    servePosts();

    await renderApp('/community');

    expect(screen.getByRole('button', { name: 'Write the first one' })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    fakeApi.setError('GET /posts', 'internal_error');
    await renderApp('/community');
    servePosts(post);

    await pressButton('Retry');

    expect(screen.getByText(post.text)).toBeOnTheScreen();
  });

  it('keeps loaded posts under an offline banner', async () => {
    await renderApp('/community');

    await setOnline(false);

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByText(post.text)).toBeOnTheScreen();
  });

  it('requests the selected topic', async () => {
    await renderApp('/community');

    await selectOption('Wins');

    expect(fakeApi.listRequests('GET /posts').at(-1)?.query).toEqual({ topic: 'win' });
  });

  it('shows a new notice after a pull to refresh', async () => {
    await renderApp('/community');
    serveMembership({ notices: [{ ...post, status: 'removed', isAwaitingReview: false }] });

    await pullToRefresh();

    expect(screen.getByText('Your post was removed')).toBeOnTheScreen();
  });

  it('reports a pull to refresh that times out', async () => {
    await renderApp('/community');
    fakeApi.setError('GET /posts', 'timeout');

    await pullToRefresh();

    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
  });

  it("marks a clinician's specialty as self-declared", async () => {
    servePosts(buildPost({ author: { ...post.author, selfDeclaredSpecialty: 'dietitian' } }));

    await renderApp('/community');

    expect(screen.getByText('Dietitian · self-declared')).toBeOnTheScreen();
  });
});

describe('reactions', () => {
  const reactionPath = `/posts/${post.id}/reactions/hug`;

  it('counts a reaction before the server responds', async () => {
    fakeApi.setPending(`PUT ${reactionPath}`);
    await renderApp('/community');

    await pressControl('checkbox', 'Hug, 2');

    expect(screen.getByRole('checkbox', { name: 'Hug, 3' })).toBeChecked();
  });

  it('rolls back a failed reaction', async () => {
    fakeApi.setError(`PUT ${reactionPath}`, 'timeout');
    await renderApp('/community');

    await pressControl('checkbox', 'Hug, 2');

    expect(screen.getByRole('checkbox', { name: 'Hug, 2' })).not.toBeChecked();
    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
  });

  it('rolls a failed withdrawal back to the confirmed reaction', async () => {
    fakeApi.setResponse(`PUT ${reactionPath}`, null);
    fakeApi.setError(`DELETE ${reactionPath}`, 'timeout');
    await renderApp('/community');
    await pressControl('checkbox', 'Hug, 2');

    await pressControl('checkbox', 'Hug, 3');

    expect(screen.getByRole('checkbox', { name: 'Hug, 3' })).toBeChecked();
  });

  it('shows a second press at once and delays its request until the first has finished', async () => {
    fakeApi.setPending(`PUT ${reactionPath}`);
    fakeApi.setResponse(`DELETE ${reactionPath}`, null);
    await renderApp('/community');
    await pressControl('checkbox', 'Hug, 2');

    await pressControl('checkbox', 'Hug, 3');

    expect(screen.getByRole('checkbox', { name: 'Hug, 2' })).not.toBeChecked();
    expect(fakeApi.listRequests(`DELETE ${reactionPath}`)).toEqual([]);
  });
});

describe('reporting', () => {
  it('sends the chosen reason', async () => {
    const route = `POST /posts/${post.id}/reports`;
    fakeApi.setResponse(route, null);
    await renderApp('/community');

    await pressButton(MENU_LABEL);
    await pressButton('Report post');
    await pressButton('Harmful medical advice');

    expect(fakeApi.listRequests(route)).toMatchObject([{ body: { reason: 'harmful_advice' } }]);
  });

  it.each([{ isOwn: true }, { isReportedByViewer: true }])(
    'is not offered for a post with %j',
    async (overrides) => {
      servePosts(buildPost(overrides));
      await renderApp('/community');

      await pressButton(MENU_LABEL);

      expect(screen.queryByRole('button', { name: 'Report post' })).not.toBeOnTheScreen();
    },
  );
});
