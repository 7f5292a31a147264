import { randomUUID } from 'node:crypto';
import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import { careLinks } from '../../src/database/schema/careLinks';
import { users } from '../../src/database/schema/users';
import { createSession, SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions';
import type { OnboardingRequest } from '../../src/modules/profile/schemas';
import { completeOnboarding } from '../../src/modules/profile/service';
import type { Caller } from '../support/requests';
import { clock, context, database } from '../support/testServer';

export interface TestUser extends Caller {
  id: string;
  email: string;
  sessionId: string;
  refreshToken: string;
}

type Overrides<Role> = Partial<Extract<OnboardingRequest, { role: Role }>> & { email?: string };
type CareLinkRow = typeof careLinks.$inferSelect;

export function createEmailAddress(): string {
  return `${randomUUID()}@example.test`;
}

/** The access token lasts as long as the session, so that a test can advance the clock without refreshing. */
export async function createUserSession({ id, email }: { id: string; email: string }): Promise<TestUser> {
  const { refreshToken } = await createSession(context, id, 'Test phone');
  const { sessionId } = context.tokenSigner.verify('refresh', refreshToken);
  const accessToken = context.tokenSigner.sign(
    'access',
    { userId: id, sessionId },
    new Date(clock.nowMs + SESSION_IDLE_TIMEOUT_MS),
  );
  return { id, email, sessionId, accessToken, refreshToken };
}

/** Creates a signed-in user who has not completed onboarding. */
export async function createUser(email = createEmailAddress()): Promise<TestUser> {
  const id = randomUUID();
  await database.insert(users).values({ id, email, createdAt: context.getNow() });
  return createUserSession({ id, email });
}

export async function createPatient({ email, ...profile }: Overrides<'patient'> = {}): Promise<TestUser> {
  const user = await createUser(email);
  await completeOnboarding(context, user.id, {
    role: 'patient',
    displayName: 'Sam Kim',
    timezone: 'UTC',
    diabetesType: 'type1',
    unit: 'mgdl',
    ...DEFAULT_TARGET_RANGE,
    ...profile,
  });
  return user;
}

export async function createClinician({ email, ...profile }: Overrides<'clinician'> = {}): Promise<TestUser> {
  const user = await createUser(email);
  await completeOnboarding(context, user.id, {
    role: 'clinician',
    displayName: 'Dr. Ana Rivera',
    timezone: 'UTC',
    specialty: 'physician',
    organization: 'Lakeside Clinic',
    ...profile,
  });
  return user;
}

/** Inserts an active link without consent, unless `overrides` say otherwise. */
export async function createCareLink(
  patient: TestUser,
  clinician: TestUser,
  overrides: Partial<CareLinkRow> = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  await database.insert(careLinks).values({
    id,
    patientId: patient.id,
    clinicianId: clinician.id,
    inviteEmail: clinician.email,
    status: 'active',
    createdAt: context.getNow(),
    ...overrides,
  });
  return { id };
}

export async function createCareTeam(
  overrides: Partial<CareLinkRow> = {},
): Promise<{ patient: TestUser; clinician: TestUser; careLink: { id: string } }> {
  const [patient, clinician] = await Promise.all([createPatient(), createClinician()]);
  return { patient, clinician, careLink: await createCareLink(patient, clinician, overrides) };
}
