import { screen } from '@testing-library/react-native';
import type { ModerationQueueItem } from '@/lib/api/generated';
import { buildPost } from '@/test/factories/community';
import { buildClinician } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveMembership, servePosts } from '@/test/fakes/communityServer';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const ACTION_ROUTE = 'POST /moderation/actions';
const moderator = { ...buildClinician(), isModerator: true };
const item: ModerationQueueItem = {
  ...buildPost(),
  reportCount: 2,
  reasons: [{ reason: 'spam', count: 2 }],
  notes: [],
};

beforeEach(() => {
  serveMembership();
  servePosts(item);
  fakeApi.setResponse('GET /moderation/queue', { items: [item], nextCursor: null });
  fakeApi.setResponse(ACTION_ROUTE, null);
});

it('redirects a member without the moderator flag to the feed', async () => {
  await renderApp('/community/moderation');

  expect(screen.getByText(item.text)).toBeOnTheScreen();
  expect(fakeApi.listRequests('GET /moderation/queue')).toEqual([]);
});

it('shows reasons and counts in the queue that the feed links to', async () => {
  await renderApp('/community', moderator);

  await pressButton(/1 waiting/);

  expect(screen.getByText('2 reports')).toBeOnTheScreen();
  expect(screen.getByText('Spam or selling')).toBeOnTheScreen();
});

it.each([
  { action: 'restore', labels: ['Keep visible'] },
  { action: 'hide', labels: ['Hide'] },
  { action: 'remove', labels: ['Remove', 'Remove for good'] },
])('sends $action from the queue', async ({ action, labels }) => {
  await renderApp('/community/moderation', moderator);

  for (const label of labels) await pressButton(label);

  expect(fakeApi.listRequests(ACTION_ROUTE)).toMatchObject([{ body: { postId: item.id, action } }]);
});

it('sends nothing when a removal is cancelled', async () => {
  await renderApp('/community/moderation', moderator);

  await pressButton('Remove');
  await pressButton('Cancel');

  expect(fakeApi.listRequests(ACTION_ROUTE)).toEqual([]);
});

it('hides a post from its menu in the feed', async () => {
  await renderApp('/community', moderator);

  await pressButton(/^Options/);
  await pressButton('Hide');

  expect(fakeApi.listRequests(ACTION_ROUTE)).toMatchObject([{ body: { postId: item.id, action: 'hide' } }]);
});
