import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { rateLimits } from '../../src/database/schema/auth';
import { users } from '../../src/database/schema/users';
import { findUnsafeLogLines } from './logPrivacy';
import {
  clock,
  closeExtraServers,
  database,
  logLines,
  sentEmails,
  sentPushes,
  START_TIME_MS,
} from './testServer';

beforeEach(({ onTestFailed }) => {
  for (const capturedItems of [sentEmails, sentPushes, logLines]) capturedItems.length = 0;
  onTestFailed(() => console.error(logLines.filter((line) => line.includes('"error"')).join('\n')));
});

afterEach(() => {
  vi.restoreAllMocks();
  clock.nowMs = START_TIME_MS;
  expect(findUnsafeLogLines(logLines), 'log lines outside the allowlist in logPrivacy.ts').toEqual([]);
});

afterAll(async () => {
  await closeExtraServers();
  // The worker's next file uses the same database. Foreign keys cascade from users.
  await database.delete(users);
  await database.delete(rateLimits);
});
