import { beforeEach, describe, expect, it } from 'vitest';
import { seedAccount } from '../../dev/seed/accounts';
import { seedCommunity } from '../../dev/seed/community';
import { MODERATOR } from '../../dev/seed/testLogins';
import { clearCommunity, getFeed, getQueue } from '../factories/community';
import { createUserSession } from '../factories/users';
import { context } from '../support/testServer';

beforeEach(async () => {
  await clearCommunity();
  await seedAccount(context, MODERATOR);
  await seedCommunity(context);
});

describe('seedCommunity', () => {
  it('gives the moderator login visible and hidden items to review', async () => {
    const queue = await getQueue(await createUserSession(MODERATOR));

    expect(new Set(queue.map((item) => item.hidden))).toEqual(new Set([true, false]));
  });

  it('changes nothing on a second run', async () => {
    const moderator = await createUserSession(MODERATOR);
    const expectedFeed = await getFeed(moderator);

    await seedCommunity(context);

    expect(await getFeed(moderator)).toEqual(expectedFeed);
  });
});
