import { expect } from '@playwright/test';
import { createReply } from '@/lib/api/generated';
import { signIn } from './support/accounts';
import { getText, pressButton } from './support/actions';
import {
  addReports,
  createMember,
  EDGE_CASE_TEXTS,
  getPostCard,
  MODERATOR_EMAIL,
  openPostMenu,
  publishPost,
} from './support/community';
import { test } from './support/fixtures';

// All accounts share one feed, and each test expects its own post at the top.
test.describe.configure({ mode: 'default' });

test('acceptance 9: a post reported by 3 users leaves the feed of non-moderators', async ({ openApp }) => {
  const post = await publishPost(await createMember(), 'Buy my miracle tea.');
  for (let reportCount = 0; reportCount < 3; reportCount++) {
    const page = await openApp(await createMember(), { path: '/community' });
    await openPostMenu(page, post);
    await pressButton(page, 'Report post');
    await pressButton(page, 'Spam or selling');
    await getText(page, 'Thanks. A moderator will take a look.').waitFor();
    await page.close();
  }

  const readerPage = await openApp(await createMember(), { path: '/community' });
  const moderatorPage = await openApp(await signIn(MODERATOR_EMAIL), { path: '/community' });

  await readerPage
    .getByRole('button', { name: /^Options/ })
    .first()
    .waitFor();
  await expect(getPostCard(readerPage, post)).toBeHidden();
  await expect(getPostCard(moderatorPage, post)).toContainText('Hidden from members');
});

test("an author's open feed replaces a hidden post with a notice", async ({ openApp }) => {
  const author = await createMember();
  const post = await publishPost(author, 'Ask me about my shop.');
  const page = await openApp(author, { path: '/community' });
  await getPostCard(page, post).waitFor();

  await addReports(post, 3);

  await expect(getText(page, 'Your post is hidden')).toBeVisible();
  await expect(getPostCard(page, post)).toBeHidden();
});

test("a reply and a reaction reach the author's open post", async ({ openApp }) => {
  const author = await createMember();
  const post = await publishPost(author, 'Rough night.');
  const path = `/community/posts/${post.id}`;
  const authorPage = await openApp(author, { path });
  await getPostCard(authorPage, post).waitFor();
  const readerPage = await openApp(await createMember(), { path });

  await Promise.all([
    readerPage.waitForResponse('**/reactions/hug'),
    readerPage.getByRole('checkbox', { name: 'Hug, 0' }).click(),
  ]);
  await readerPage.getByLabel('Your message').fill('Rest well today.');
  await pressButton(readerPage, 'Send');

  await expect(getText(authorPage, 'Rest well today.')).toBeVisible();
  await expect(authorPage.getByRole('checkbox', { name: 'Hug, 1' })).toBeVisible();
});

test("a blocked member's post returns after unblocking in Settings", async ({ openApp }) => {
  const post = await publishPost(await createMember(), 'Daily update, part 40.');
  const page = await openApp(await createMember(), { path: '/community' });
  await openPostMenu(page, post);
  await pressButton(page, `Block ${post.author.alias}`);
  await pressButton(page, 'Block');
  await expect(getPostCard(page, post)).toBeHidden();

  await page.goto('/settings');
  await pressButton(page, 'Blocked users');
  await pressButton(page, `Unblock ${post.author.alias}`);
  await pressButton(page, 'Unblock');
  await getText(page, "You haven't blocked anyone").waitFor();

  await page.goto('/community');
  await expect(getPostCard(page, post)).toBeVisible();
});

for (const [name, text] of Object.entries(EDGE_CASE_TEXTS)) {
  test(`${name} text is shown as typed, without horizontal overflow`, async ({ openApp }) => {
    const author = await createMember();
    const post = await publishPost(author, text);

    const page = await openApp(author, { path: `/community/posts/${post.id}` });

    await expect(getText(page, text)).toBeVisible();
    expect(await getPostCard(page, post).evaluate((card) => card.scrollWidth)).toBeLessThan(390);
  });
}

test('scrolling reaches a post on the second page after a new post arrives', async ({ openApp }) => {
  const [firstAuthor, secondAuthor] = [await createMember(), await createMember()];
  const secondPagePost = await publishPost(firstAuthor, 'First post of the second page');
  for (let index = 0; index < 30; index++) {
    await publishPost(index % 2 === 0 ? firstAuthor : secondAuthor, `Post ${index}`);
  }
  const page = await openApp(await createMember(), { path: '/community' });
  await getText(page, 'Post 29').hover();
  await publishPost(firstAuthor, 'Published between the pages');

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(getPostCard(page, secondPagePost)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await getPostCard(page, secondPagePost).evaluate((card) => card.scrollIntoView({ block: 'end' }));
  await expect(getText(page, 'Post 0')).toHaveCount(1);
});

test('a scrolled feed returns to the top for an own new post', async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: '/community' });
  await page
    .getByTestId(/^post-/)
    .first()
    .hover();
  await page.mouse.wheel(0, 1200);

  await pressButton(page, 'Write a post');
  await page.getByLabel('Your post').fill('Back at the top.');
  await pressButton(page, 'Post');

  await expect(page.getByRole('button', { name: 'Back at the top.' })).toBeInViewport();
});

test('a long thread scrolls to an own new reply', async ({ openApp }) => {
  const author = await createMember();
  const { id } = await publishPost(author, 'Share your snacks.');
  for (let index = 0; index < 12; index++) {
    await createReply({ client: author.client, path: { id }, body: { text: `Snack ${index}` } });
  }
  const page = await openApp(author, { path: `/community/posts/${id}` });

  await page.getByLabel('Your message').fill('Thank you all.');
  await pressButton(page, 'Send');

  await expect(page.getByTestId(/^post-/).filter({ hasText: 'Thank you all.' })).toBeInViewport();
});
