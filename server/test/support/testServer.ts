import { inject } from 'vitest';
import { createMigratedDatabase } from '../../dev/databases';
import { createFakePushSender } from '../../dev/fakePushSender';
import { createApp, type App } from '../../src/app';
import { parseConfig } from '../../src/config';
import type { AppDependencies } from '../../src/context';
import { connectDatabase } from '../../src/database/client';
import type { Email } from '../../src/integrations/mailer';
import type { PushPayload } from '../../src/integrations/pushSender';
import { startListening } from '../../src/lifecycle';
import { createLogger } from '../../src/logger';

export const START_TIME_MS = Date.parse('2027-01-08T14:00:00Z');

/** The injected clock. It stands still, and is reset to START_TIME_MS after each test. */
export const clock = {
  nowMs: START_TIME_MS,
  advance(durationMs: number): void {
    clock.nowMs += durationMs;
  },
  /** Returns the time `offsetMs` from now in ISO 8601. */
  getTimestamp(offsetMs = 0): string {
    return new Date(clock.nowMs + offsetMs).toISOString();
  },
};

export const sentEmails: Email[] = [];
export const sentPushes: { userId: string; payload: PushPayload }[] = [];
export const logLines: string[] = [];

export const TEST_ENVIRONMENT = {
  DATABASE_URL: inject('databaseUrls')[Number(process.env.VITEST_POOL_ID) - 1],
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:1',
  EMAIL_FROM: 'no-reply@evenday.test',
  PUBLIC_URL: 'https://api.evenday.test',
  HOURLY_SIGN_IN_LIMIT_PER_IP: '1000000',
};

const config = parseConfig(TEST_ENVIRONMENT);
await createMigratedDatabase(config.DATABASE_URL);
export const database = await connectDatabase(config.DATABASE_URL);

interface TestServer extends App {
  serverUrl: string;
}

async function startServer(overrides: Partial<AppDependencies>): Promise<TestServer> {
  const app = await createApp({
    config,
    database,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: { sendEmail: (email) => Promise.resolve(void sentEmails.push(email)) },
    aiModel: null,
    createPushSender: () => createFakePushSender((userId, payload) => sentPushes.push({ userId, payload })),
    getNow: () => new Date(clock.nowMs),
    ...overrides,
  });
  const port = await startListening(app.httpServer, 0, '127.0.0.1');
  return { ...app, serverUrl: `http://127.0.0.1:${port}` };
}

/** The main server, which runs until the worker exits. */
export const { context, serverUrl } = await startServer({});

const extraServers: TestServer[] = [];

/** Starts a further instance on the same database. It is closed after the test file. */
export async function startTestServer(overrides: Partial<AppDependencies> = {}): Promise<TestServer> {
  const server = await startServer(overrides);
  extraServers.push(server);
  return server;
}

export async function closeExtraServers(): Promise<void> {
  await Promise.all(extraServers.splice(0).map((server) => server.close()));
}
