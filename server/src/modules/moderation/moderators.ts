import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { users } from '../../database/schema/users';

/** Returns false when no account has the address. No route calls this, so only an operator can set the flag. */
export async function setModeratorFlag(
  database: Database,
  email: string,
  isModerator: boolean,
): Promise<boolean> {
  const [result] = await database.update(users).set({ isModerator }).where(eq(users.email, email));
  return result.affectedRows > 0;
}
