import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { MAX_SOCKET_PAYLOAD_BYTES } from '../../src/app';
import { users } from '../../src/database/schema/users';
import type { Route } from '../../src/http/route';
import { APPOINTMENT_OFFSET_MS, createPopulatedAccounts } from '../factories/populatedAccounts';
import { createUser } from '../factories/users';
import { createFakeAiModel } from '../fakes/aiModel';
import type { Caller } from '../support/requests';
import { connectSocket, emitEvent } from '../support/sockets';
import { clock, database, startTestServer } from '../support/testServer';
import { createInputArbitrary } from './arbitraries';
import { documentedClientEvents, documentedOperations, type DocumentedOperation } from './openApiDocument';
import { createRequestArbitrary, type GeneratedRequest } from './requestArbitrary';

/** Set FUZZ_SEED and FUZZ_RUN_COUNT for a different or a longer search. */
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 10);
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

const SOCKET_ROLES = ['patient', 'clinician', 'moderator'] as const;
const ROLES = ['anonymous', 'beforeOnboarding', ...SOCKET_ROLES] as const;
type Role = (typeof ROLES)[number];

const ACCESS_LEVELS_BY_ROLE: Record<Role, Route['access'][]> = {
  anonymous: ['public'],
  beforeOnboarding: ['public', 'authenticated'],
  patient: ['public', 'authenticated', 'onboarded', 'patient'],
  clinician: ['public', 'authenticated', 'onboarded', 'clinician'],
  moderator: ['public', 'authenticated', 'onboarded', 'patient', 'moderator'],
};

const { context, serverUrl } = await startTestServer({ aiModel: createFakeAiModel() });

// Rate limits would refuse most inputs before they reach the code under test.
beforeEach(() => void vi.spyOn(context.rateLimiter, 'consume').mockResolvedValue());

async function createScenario() {
  const {
    patient,
    clinician,
    otherPatient: moderator,
    resourceId,
    otherPostId,
  } = await createPopulatedAccounts();
  await database.update(users).set({ isModerator: true }).where(eq(users.id, moderator.id));
  return {
    callers: { anonymous: null, beforeOnboarding: await createUser(), patient, clinician, moderator },
    existingIds: [resourceId, otherPostId, patient.id, clinician.id],
  };
}

/** Shrinking is off, because earlier inputs have changed the database. */
function getRunParameters(role: Role, runCount: number) {
  const seed = SEED * ROLES.length + ROLES.indexOf(role);
  return { seed, numRuns: runCount, timeout: RESPONSE_TIMEOUT_MS, endOnFailure: true, unbiased: true };
}

/** One run is enough when the operation has no input, or refuses `role` before reading it. */
function getRunCount({ description, parameters, requestBody }: DocumentedOperation, role: Role): number {
  const hasInput = parameters.length > 0 || requestBody !== undefined;
  const isAdmitted = ACCESS_LEVELS_BY_ROLE[role].some((access) => description === `Access: ${access}.`);
  return hasInput && isAdmitted ? RUN_COUNT : 1;
}

async function getResponseStatus(
  caller: Caller | null,
  method: string,
  { pathAndQuery, body }: GeneratedRequest,
): Promise<number> {
  const headers = new Headers();
  if (caller) headers.set('Authorization', `Bearer ${caller.accessToken}`);
  if (typeof body === 'string') headers.set('Content-Type', 'application/json');
  const response = await fetch(serverUrl + pathAndQuery, { method, headers, body });
  // Rejects when a download fails after its status line.
  await response.arrayBuffer();
  return response.status;
}

const readOnlyScenario = await createScenario();

it.each(documentedOperations)('$method $path answers every input without a 5xx', async (operation) => {
  const { callers, existingIds } = operation.method === 'GET' ? readOnlyScenario : await createScenario();
  const requestArbitrary = createRequestArbitrary(operation, existingIds);

  for (const role of ROLES) {
    const property = fc.asyncProperty(requestArbitrary, async (request) => {
      expect(await getResponseStatus(callers[role], operation.method, request), role).toBeLessThan(500);
    });
    await fc.assert(property, getRunParameters(role, getRunCount(operation, role)));
  }
});

it.each(documentedClientEvents)(
  '$name acknowledges every payload without an internal error',
  async ({ name, schema }) => {
    const { callers, existingIds } = await createScenario();
    // Call events get past the join-window check only at the time of the visit.
    clock.advance(APPOINTMENT_OFFSET_MS);
    // Socket.IO closes the connection on a larger payload, before any handler runs.
    const payloadArbitrary = createInputArbitrary(schema, existingIds).filter(
      (payload) => Buffer.byteLength(JSON.stringify([name, payload])) < MAX_SOCKET_PAYLOAD_BYTES,
    );

    for (const role of SOCKET_ROLES) {
      const socket = await connectSocket({ ...callers[role], serverUrl });
      const property = fc.asyncProperty(payloadArbitrary, async (payload) => {
        expect(await emitEvent(socket, name, payload), role).not.toMatchObject({
          error: { code: 'internal_error' },
        });
      });
      await fc.assert(property, getRunParameters(role, RUN_COUNT));
    }
  },
);
