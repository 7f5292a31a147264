/// <reference types="vite/types/importMeta.d.ts" />
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { careLinks } from '../../src/database/schema/careLinks';
import { errorResponseSchema } from '../../src/http/errors';
import type { Route } from '../../src/http/route';
import { serverModules } from '../../src/modules';
import { createCareTeam, createClinician, createPatient } from '../factories/users';
import { createRequest, getError, type Caller } from '../support/requests';
import { connectSocket, emitEvent } from '../support/sockets';
import { database } from '../support/testServer';
import {
  CALLER_KINDS,
  type AuthorizationCases,
  type CallerKind,
  type CaseInput,
  type Scenario,
} from './authorizationCase';

const caseFiles = import.meta.glob<AuthorizationCases>('./cases/*.ts', { eager: true, import: 'cases' });
const namedCases = Object.values(caseFiles).flatMap((cases) => Object.entries(cases));

// The OpenAPI document is built from the same list.
const routes = serverModules.flatMap((module) => module.routes);
const eventNames = serverModules.flatMap((module) => module.clientEvents ?? []).map((event) => event.name);

const LINK_UPDATES: Partial<Record<CallerKind, Partial<typeof careLinks.$inferInsert>>> = {
  clinicianWithoutConsent: { reportConsent: false },
  // reportConsent stays true, so that the status alone must deny access.
  removedClinician: { status: 'removed' },
};

async function createScenario(callerKind: CallerKind): Promise<Scenario> {
  const careTeam = await createCareTeam({ reportConsent: true });
  if (callerKind in LINK_UPDATES) return { ...careTeam, caller: careTeam.clinician };
  return {
    ...careTeam,
    caller: await (callerKind === 'unlinkedClinician' ? createClinician() : createPatient()),
  };
}

async function getRequestOutcome(
  caller: Caller | null,
  route: Route,
  input: CaseInput,
): Promise<string | undefined> {
  const { params = {}, query = {}, body, file } = input;
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) => {
    if (!params[name]) throw new Error(`The case for ${route.operationId} must return params.${name}`);
    return params[name];
  });
  const request = createRequest(caller, route.method, path).query(query);
  const response = await (file && route.upload
    ? request.attach(route.upload.fieldName, file.content, file.fileName)
    : request.send(body));
  return response.ok ? 'allowed' : getError(response).code;
}

function getEventOutcome(caller: Caller | null, eventName: string, { body }: CaseInput): Promise<string> {
  return connectSocket(caller).then(
    async (socket) =>
      errorResponseSchema.safeParse(await emitEvent(socket, eventName, body)).data?.error.code ?? 'allowed',
    (handshakeError: unknown) =>
      handshakeError instanceof Error ? handshakeError.message : String(handshakeError),
  );
}

it('has exactly one case for every operation and client socket event', () => {
  const expectedNames = [...routes.map((route) => route.operationId), ...eventNames];

  expect(namedCases.map(([name]) => name).toSorted()).toEqual(expectedNames.toSorted());
});

describe.each(namedCases)('%s', (name, { expected, arrange }) => {
  const route = routes.find(({ operationId }) => operationId === name);

  it.each(CALLER_KINDS.map((kind) => [kind, expected[kind]] as const))(
    '%s: %s',
    async (callerKind, expectedOutcome) => {
      const scenario = await createScenario(callerKind);
      const input = (await arrange?.(scenario)) ?? {};
      const linkUpdate = LINK_UPDATES[callerKind];
      if (linkUpdate) {
        await database.update(careLinks).set(linkUpdate).where(eq(careLinks.id, scenario.careLink.id));
      }
      const caller = callerKind === 'noToken' ? null : scenario.caller;

      const outcome = await (route
        ? getRequestOutcome(caller, route, input)
        : getEventOutcome(caller, name, input));

      expect(outcome).toBe(expectedOutcome);
    },
  );
});
