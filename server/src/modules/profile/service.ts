import { and, eq, isNull } from 'drizzle-orm';
import { isValidTargetRange, type TargetRange } from '@domain/glucose';
import type { AppContext } from '../../context';
import { clinicianProfiles, patientProfiles, users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { requireAccess, type SessionUser } from '../auth/access';
import { activateInvitations } from '../careLinks/invitations';
import { publishCareLinkChange } from '../careLinks/notifications';
import { getUser } from './repository';
import type { OnboardingRequest, ProfileUpdate, User } from './schemas';

function requireValidTargetRange({ rangeLow, rangeHigh }: TargetRange): void {
  if (!isValidTargetRange({ rangeLow, rangeHigh })) {
    throw new ApiError(
      'invalid_request',
      `rangeLow (${rangeLow}) must be less than rangeHigh (${rangeHigh})`,
    );
  }
}

function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}

export async function completeOnboarding(
  context: AppContext,
  userId: string,
  request: OnboardingRequest,
): Promise<User> {
  const { user, activatedLinks } = await context.database.transaction(async (transaction) => {
    const { role, displayName, timezone, language } = request;
    const [result] = await transaction
      .update(users)
      .set({ role, displayName, timezone, language })
      .where(and(eq(users.id, userId), isNull(users.role)));
    if (result.affectedRows === 0) {
      throw new ApiError('already_onboarded', 'role is already set and cannot change');
    }

    if (request.role === 'patient') {
      const { diabetesType, unit, rangeLow, rangeHigh } = request;
      requireValidTargetRange(request);
      await transaction.insert(patientProfiles).values({ userId, diabetesType, unit, rangeLow, rangeHigh });
    } else {
      const { specialty, organization } = request;
      await transaction.insert(clinicianProfiles).values({ userId, specialty, organization });
    }
    const onboardedUser = await getUser(transaction, userId);
    return {
      user: onboardedUser,
      activatedLinks: role === 'clinician' ? await activateInvitations(transaction, onboardedUser) : [],
    };
  });
  for (const careLink of activatedLinks) await publishCareLinkChange(context, careLink);
  return user;
}

export function updateProfile(
  { database }: AppContext,
  user: SessionUser,
  update: ProfileUpdate,
): Promise<User> {
  const { patientProfile = {}, clinicianProfile = {}, ...accountFields } = update;
  return database.transaction(async (transaction) => {
    // Sync locks patient_profiles before its foreign keys lock users; the same order here prevents a deadlock.
    if (hasFields(patientProfile)) {
      requireAccess(user, 'patient');
      await transaction
        .update(patientProfiles)
        .set(patientProfile)
        .where(eq(patientProfiles.userId, user.id));
    }
    if (hasFields(clinicianProfile)) {
      requireAccess(user, 'clinician');
      await transaction
        .update(clinicianProfiles)
        .set(clinicianProfile)
        .where(eq(clinicianProfiles.userId, user.id));
    }
    if (hasFields(accountFields)) {
      await transaction.update(users).set(accountFields).where(eq(users.id, user.id));
    }

    const updatedUser = await getUser(transaction, user.id);
    // Checked on the merged row, because the update can contain a single bound.
    if (updatedUser.patientProfile) requireValidTargetRange(updatedUser.patientProfile);
    return updatedUser;
  });
}
