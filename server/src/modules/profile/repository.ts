import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/client';
import { clinicianProfiles, patientProfiles, users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import type { User } from './schemas';

export async function getUser(executor: QueryExecutor, userId: string): Promise<User> {
  const [row] = await executor
    .select({ user: users, patientProfile: patientProfiles, clinicianProfile: clinicianProfiles })
    .from(users)
    .leftJoin(patientProfiles, eq(patientProfiles.userId, users.id))
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, users.id))
    .where(eq(users.id, userId));
  if (!row) throw new ApiError('not_found', `User ${userId} does not exist`);
  return { ...row.user, patientProfile: row.patientProfile, clinicianProfile: row.clinicianProfile };
}
