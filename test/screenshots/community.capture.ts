import { MAX_POST_LENGTH } from '@/domain/community';
import { createPatient, signIn } from '@/test/e2e/support/accounts';
import { getButton, getText, pressButton, selectOption } from '@/test/e2e/support/actions';
import {
  addReports,
  createMember,
  EDGE_CASE_TEXTS,
  MODERATOR_EMAIL,
  publishPost,
} from '@/test/e2e/support/community';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen, captureSheet } from './captureScreen';

const EMPTY_PAGE = { items: [], nextCursor: null };

// All accounts share one feed, so the captures that change it run last.
test.describe.configure({ mode: 'default' });

test('first visit', async ({ openApp }) => {
  const page = await openApp(await createPatient(), { path: '/community' });
  await page.getByLabel('Your alias').waitFor();
  await captureScreen(page, 'community/join');
  await page.goto('/community/alias');
  await page.getByLabel('Your alias').fill('nightowl');
  await pressButton(page, 'Save');
  await getText(page, 'Someone already uses that alias.').waitFor();
  await captureScreen(page, 'community/alias-taken');
});

test('feed and post', async ({ openApp }) => {
  const page = await openApp(await signIn('okafor@evenday.test'), { path: '/clinician/more' });
  await getText(page, 'Community').waitFor();
  await captureScreen(page, 'community/more-clinician');
  await pressButton(page, /^Community/);
  await getText(page, /^First 10K/).waitFor();
  await captureScreen(page, 'community/feed');
  await selectOption(page, 'Questions');
  await pressButton(page, /^Any breakfast ideas/);
  await getText(page, /^Plain Greek yogurt/).waitFor();
  await page.route('**/reactions/*', (route) => route.fulfill({ status: 204 }));
  await page.getByRole('checkbox', { name: /^Heart/ }).click();
  await captureScreen(page, 'community/post');
  await page.goto('/community/posts/00000000-0000-4000-8000-000000000000');
  await getText(page, "This post isn't available").waitFor();
  await captureScreen(page, 'community/post-unavailable');
});

test('feed states', async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: '/community' });
  await page.route(/topic=win/, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await page.route(/topic=need_support/, () => undefined);
  await selectOption(page, 'Wins');
  await captureScreen(page, 'community/feed-empty');
  await selectOption(page, 'Need support');
  await captureScreen(page, 'community/feed-loading');
  await getText(page, "This didn't load").waitFor();
  await captureScreen(page, 'community/feed-error');
  await page.context().setOffline(true);
  await selectOption(page, 'All');
  await captureScreen(page, 'community/feed-offline');
});

test('composer', async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: '/community/new?topic=need_support' });
  const input = page.getByLabel('Your post');
  await input.waitFor();
  await captureScreen(page, 'community/composer');
  await input.fill('Long text. '.repeat(MAX_POST_LENGTH / 10));
  await captureScreen(page, 'community/composer-too-long');
  await page.context().setOffline(true);
  await input.fill('I want to end my life');
  await pressButton(page, 'Post');
  await captureScreen(page, 'community/composer-crisis');
  await page.getByTestId('sheet').getByRole('button', { name: 'Close' }).click();
  await input.fill('This week has been a lot.');
  await captureScreen(page, 'community/composer-offline');
});

test('reporting and blocking', async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: '/settings/blocked-users' });
  await getText(page, "You haven't blocked anyone").waitFor();
  await captureScreen(page, 'community/blocked-users-empty');
  await page.goto('/community');
  await captureSheet(page, 'community/post-menu', getButton(page, 'Options for the post by maple_runner'));
  await page.reload();
  await captureSheet(
    page,
    'community/block-confirmation',
    getButton(page, 'Options for the post by maple_runner'),
    1,
  );
  await pressButton(page, 'Block');
  await captureSheet(
    page,
    'community/report-reasons',
    getButton(page, 'Options for the post by nightowl').first(),
    0,
  );
  await page.goto('/settings/blocked-users');
  await getText(page, 'maple_runner').waitFor();
  await captureScreen(page, 'community/blocked-users');
});

test('moderation', async ({ openApp }) => {
  const page = await openApp(await signIn(MODERATOR_EMAIL), { path: '/community' });
  await getText(page, '3 waiting').waitFor();
  await captureScreen(page, 'community/feed-moderator');
  await pressButton(page, /^Review queue/);
  await getText(page, '3 reports').waitFor();
  await captureScreen(page, 'community/queue', { height: 1200 });
  await pressButton(page, 'Keep hidden');
  await selectOption(page, 'Hidden');
  await getText(page, '3 reports').waitFor();
  await captureScreen(page, 'community/queue-hidden');
  await selectOption(page, 'History');
  await captureScreen(page, 'community/queue-history');
  await page.route(/state=pending/, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await selectOption(page, 'Waiting');
  await captureScreen(page, 'community/queue-empty');
});

test('edge-case text and the notice', async ({ openApp }) => {
  const author = await createMember();
  for (const text of Object.values(EDGE_CASE_TEXTS)) await publishPost(author, text);
  const page = await openApp(author, { path: '/community' });
  await getText(page, EDGE_CASE_TEXTS.emoji).waitFor();
  await captureScreen(page, 'community/feed-edge-case-text', { height: 1300 });
  await pressButton(page, EDGE_CASE_TEXTS['long-word']);
  await captureScreen(page, 'community/post-long-word');

  await addReports(await publishPost(author, 'Selling spare test strips, message me for prices.'), 3);
  await page.goto('/community');
  await getText(page, 'Your post is hidden').waitFor();
  await captureScreen(page, 'community/feed-notice');
});
