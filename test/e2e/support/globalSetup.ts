import { exec, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import sirv from 'sirv';
import { SERVER_LOG_PATH } from './environment';

const POLL_INTERVAL_MS = 200;
const BUNDLE_DIRECTORY = 'dev/dist/_expo/static/js/web';

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

async function buildPreview(): Promise<void> {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  // Metro's default worker count uses one of two cores.
  const command = `npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`;
  await promisify(exec)(command, {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  // Chromium parses the bundle for every simulated phone. esbuild minifies it in a fraction of Metro's time.
  await build({
    entryPoints: [`${BUNDLE_DIRECTORY}/*.js`],
    outdir: BUNDLE_DIRECTORY,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
}

/** Returns a function that stops the server. */
async function startApiServer(port: number, previewUrl: string): Promise<() => Promise<void>> {
  mkdirSync('test-results', { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  const serverProcess = fork('test/support/endToEndServer.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', logFile, logFile, 'ipc'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PREVIEW_URL: previewUrl,
      HOURLY_SIGN_IN_LIMIT_PER_EMAIL: '1000',
    },
  });
  while (!readFileSync(SERVER_LOG_PATH, 'utf8').includes('Test logins')) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The server exited:\n${readFileSync(SERVER_LOG_PATH, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  };
}

export default async function startServices(): Promise<() => Promise<void>> {
  const previewServer = createServer(sirv('dev/dist', { single: true, dev: true }));
  const previewUrl = `http://localhost:${await listenOnFreePort(previewServer)}`;
  const apiPort = await findFreePort();
  const [stopApiServer] = await Promise.all([startApiServer(apiPort, previewUrl), buildPreview()]);
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;

  return async () => {
    previewServer.close();
    await stopApiServer();
  };
}
