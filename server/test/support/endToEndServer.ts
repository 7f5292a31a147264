// Runs the development server on a temporary database for the app's end-to-end tests, and drops it afterwards.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../dev/databases';
import { exitOnStartupError } from '../../src/startupError';

const databaseUrl = createTemporaryDatabaseUrl('e2e');
const serverProcess = fork('dev/main.ts', { env: { ...process.env, DATABASE_URL: databaseUrl } });

// The IPC channel closes however the test runner ends.
for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.once(eventName, () => serverProcess.kill());
}
await once(serverProcess, 'exit');
await dropDatabase(databaseUrl).catch(exitOnStartupError);
process.exit(0);
