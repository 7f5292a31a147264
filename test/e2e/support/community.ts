import type { Locator, Page } from '@playwright/test';
import { MAX_POST_LENGTH } from '@/domain/community';
import { createPost, reportPost, updateCommunityMembership, type Post } from '@/lib/api/generated';
import { createPatient, type Account } from './accounts';

export const MODERATOR_EMAIL = 'morgan@evenday.test';

export const EDGE_CASE_TEXTS = {
  'long-word': 'W'.repeat(MAX_POST_LENGTH),
  markup: '<b>Bold?</b> **Bold?** &amp; {{alias}}\n<img src="photo.png">',
  'right-to-left': 'شكرا لكم جميعا! بعد 30 يوما مع Evenday أصبحت أفهم قراءاتي بشكل أفضل.\nתודה רבה!',
  emoji: 'One year in 🎉🎂 Thanks to my 👨‍👩‍👧‍👦 and all of you 👏🏽🇲🇽',
};

/** A patient who has accepted the guidelines. */
export async function createMember(): Promise<Account> {
  const account = await createPatient();
  await updateCommunityMembership({ client: account.client, body: { hasAcceptedGuidelines: true } });
  return account;
}

export async function publishPost({ client }: Account, text: string): Promise<Post> {
  return (await createPost({ client, body: { text } })).data;
}

/** Sends concurrent reports from `reporterCount` new accounts. */
export async function addReports({ id }: Post, reporterCount: number): Promise<void> {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, createMember));
  await Promise.all(
    reporters.map(({ client }) => reportPost({ client, path: { id }, body: { reason: 'spam' } })),
  );
}

export function getPostCard(page: Page, { id }: Post): Locator {
  return page.getByTestId(`post-${id}`).filter({ visible: true });
}

export async function openPostMenu(page: Page, post: Post): Promise<void> {
  await getPostCard(page, post)
    .getByRole('button', { name: /^Options/ })
    .click();
}
