import supertest from 'supertest';
import type { Email } from '../../src/integrations/mailer';
import { sendRequest, type TestResponse } from '../support/requests';
import { serverUrl as mainServerUrl } from '../support/testServer';

export function requestCode(email: string, serverUrl = mainServerUrl): supertest.Test {
  return supertest(serverUrl).post('/auth/code').send({ email });
}

/** Returns the six-digit code in the last of `emails`. */
export function extractCode(emails: Email[]): string {
  const code = emails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error('The last e-mail contains no six-digit code');
  return code;
}

export function verifyCode(email: string, code: string): Promise<TestResponse> {
  return sendRequest(null, 'post', '/auth/verify', { email, code });
}
