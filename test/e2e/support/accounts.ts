import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  completeOnboarding,
  requestSignInCode,
  syncRecords,
  verifySignInCode,
  type OnboardingRequest,
  type SignInResult,
  type SyncRequest,
  type SyncResult,
} from '@/lib/api/generated';
import { createClient, type Client } from '@/lib/api/generated/client';
import { getServiceUrl, SERVER_LOG_PATH } from './environment';

/** Pass `client` to a generated operation to call it as this account. */
export interface Account extends SignInResult {
  client: Client;
}

type ProfileOverrides<Role> = Partial<Extract<OnboardingRequest, { role: Role }>> & { email?: string };

const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

export function readSignInCode(email: string): string {
  const emailLines = readFileSync(SERVER_LOG_PATH, 'utf8')
    .split('\n')
    .filter((line) => line.startsWith(`E-mail to ${email}:`));
  const code = emailLines.flatMap((line) => / (\d{6}) /.exec(line)?.[1] ?? []).at(-1);
  if (!code) throw new Error(`${SERVER_LOG_PATH} has no sign-in code for ${email}`);
  return code;
}

/** Retries, because parallel tests that sign in as one seeded user replace each other's code. */
export async function signIn(email: string, attemptNumber = 1): Promise<Account> {
  const client = createClient({ baseURL: getServiceUrl('E2E_API_URL'), throwOnError: true, proxy: false });
  await requestSignInCode({ client, body: { email } });
  try {
    const { data } = await verifySignInCode({
      client,
      body: { email, code: readSignInCode(email), deviceName: 'Test phone' },
    });
    client.setConfig({ auth: data.accessToken });
    return { ...data, client };
  } catch (error) {
    if (attemptNumber === MAX_SIGN_IN_ATTEMPT_COUNT) throw error;
    return signIn(email, attemptNumber + 1);
  }
}

async function createAccount(body: OnboardingRequest, email = createEmailAddress()): Promise<Account> {
  const account = await signIn(email);
  const { data: user } = await completeOnboarding({ client: account.client, body });
  return { ...account, user };
}

export function createPatient({ email, ...profile }: ProfileOverrides<'patient'> = {}): Promise<Account> {
  return createAccount(
    {
      role: 'patient',
      displayName: 'Alex Moreno',
      timezone,
      diabetesType: 'type1',
      unit: 'mgdl',
      ...profile,
    },
    email,
  );
}

export function createClinician({ email, ...profile }: ProfileOverrides<'clinician'> = {}): Promise<Account> {
  return createAccount(
    {
      role: 'clinician',
      displayName: 'Dr. Mia Novak',
      timezone,
      specialty: 'physician',
      organization: 'Hill Clinic',
      ...profile,
    },
    email,
  );
}

export async function postSync({ client }: Account, body: SyncRequest = {}): Promise<SyncResult> {
  return (await syncRecords({ client, body })).data;
}
