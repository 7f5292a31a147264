import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { startSmtpServer } from '../../dev/smtpServer';
import { findFreePort } from '../support/ports';
import { clock, logLines, sentEmails, TEST_ENVIRONMENT } from '../support/testServer';

interface TestProcess {
  /** The first line of standard output that contains `readyText`. */
  readyLine: string;
  /** Resolves with the exit code, which is null when the signal killed the process. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

interface Instance extends TestProcess {
  serverUrl: string;
}

interface ProcessOptions {
  readyText: string;
  environment?: NodeJS.ProcessEnv;
  onOutputLine?: (line: string) => void;
}

const listeningLogSchema = z.object({ port: z.number() });

/** Resolves when the process prints `readyText`. The process is killed after the test. */
async function startProcess(
  command: string,
  commandArguments: string[],
  { readyText, environment, onOutputLine }: ProcessOptions,
): Promise<TestProcess> {
  const child = spawn(command, commandArguments, { env: environment, stdio: ['ignore', 'pipe', 'inherit'] });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  async function stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });

  return new Promise((resolve, reject) => {
    createInterface(child.stdout)
      .on('line', (line) => {
        onOutputLine?.(line);
        if (line.includes(readyText)) resolve({ readyLine: line, stopProcess });
      })
      .on('close', () => reject(new Error(`${command} exited before it printed "${readyText}"`)));
  });
}

export function startRedis(port: number): Promise<TestProcess> {
  return startProcess('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], {
    readyText: 'Ready to accept connections',
  });
}

async function startInstance(environment: NodeJS.ProcessEnv): Promise<Instance> {
  const serverProcess = await startProcess(process.execPath, ['dist/main.js'], {
    readyText: '"msg":"Listening"',
    environment,
    onOutputLine: (line) => logLines.push(line),
  });
  const { port } = listeningLogSchema.parse(JSON.parse(serverProcess.readyLine));
  return { ...serverProcess, serverUrl: `http://127.0.0.1:${port}` };
}

/** The built server reads the system clock, so the factories must use that time too. */
export function setClockToSystemTime(): void {
  clock.nowMs = Date.now();
}

/** Starts Redis, an SMTP server and two processes of the built server on the test database. */
export async function startCluster() {
  const redisPort = await findFreePort();
  const redis = await startRedis(redisPort);
  const smtpServer = await startSmtpServer((email) => sentEmails.push(email));
  onTestFinished(smtpServer.close);
  const environment = {
    ...TEST_ENVIRONMENT,
    PORT: '0',
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    SMTP_URL: smtpServer.url,
  };
  const [firstInstance, secondInstance] = await Promise.all([
    startInstance(environment),
    startInstance(environment),
  ]);
  return { firstInstance, secondInstance, redis, redisPort };
}

/** Returns a caller whose requests and sockets go to `instance`. */
export function routeToInstance<User>(user: User, { serverUrl }: Instance): User & { serverUrl: string } {
  return { ...user, serverUrl };
}
