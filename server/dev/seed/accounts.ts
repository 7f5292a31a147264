import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context';
import { users } from '../../src/database/schema/users';
import type { OnboardingRequest } from '../../src/modules/profile/schemas';
import { completeOnboarding } from '../../src/modules/profile/service';

export interface SeedAccount {
  id: string;
  email: string;
  description: string;
  profile: OnboardingRequest;
}

/** The developer's zone, so that seeded meals fall at mealtimes and the app does not offer a zone change. */
export const SEED_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Derives a stable UUID from `key`, so that seeding again creates no duplicate. */
export function createSeedId(key: string): string {
  const digest = createHash('sha256').update(key).digest('hex');
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function defineSeedAccount(
  email: string,
  description: string,
  profile: OnboardingRequest,
): SeedAccount {
  return { id: createSeedId(email), email, description, profile };
}

export async function seedAccount(context: AppContext, { id, email, profile }: SeedAccount): Promise<void> {
  if ((await context.database.$count(users, eq(users.id, id))) > 0) return;
  // A tester may have deleted the test login and signed up again with its address.
  await context.database.delete(users).where(eq(users.email, email));
  await context.database.insert(users).values({ id, email, createdAt: context.getNow() });
  await completeOnboarding(context, id, profile);
}
