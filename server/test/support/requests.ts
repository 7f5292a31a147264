import supertest from 'supertest';
import { errorResponseSchema } from '../../src/http/errors';
import type { Operation } from '../../src/http/route';
import { serverUrl } from './testServer';

export interface Caller {
  accessToken: string;
  /** Defaults to the test file's main server. */
  serverUrl?: string;
}

/** Parse `body` with the operation's response schema to get a typed value. */
export interface TestResponse {
  status: number;
  body: unknown;
  text: string;
  headers: Record<string, string>;
}

/** Returns supertest's request, for tests that attach files or set headers. `caller` null sends no token. */
export function createRequest(
  caller: Caller | null,
  method: Operation['method'],
  path: string,
): supertest.Test {
  const request = supertest(caller?.serverUrl ?? serverUrl)[method](path);
  return caller ? request.auth(caller.accessToken, { type: 'bearer' }) : request;
}

export async function sendRequest(
  caller: Caller | null,
  method: Operation['method'],
  path: string,
  body?: object,
): Promise<TestResponse> {
  return createRequest(caller, method, path).send(body);
}

export function getError(response: TestResponse): { status: number; code: string | undefined } {
  return { status: response.status, code: errorResponseSchema.safeParse(response.body).data?.error.code };
}
