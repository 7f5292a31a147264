import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { connectDatabase } from '../src/database/client';
import { createHttpAiModel } from '../src/integrations/httpAiModel';
import { createSmtpMailer } from '../src/integrations/mailer';
import { serveApp } from '../src/lifecycle';
import { createLogger } from '../src/logger';
import { pushEvent } from '../src/modules/notifications/schemas';
import { exitOnStartupError } from '../src/startupError';
import { createMigratedDatabase, DEV_DATABASE_URL } from './databases';
import { createDevAiModel } from './devAiModel';
import { createFakePushSender } from './fakePushSender';
import { seedDatabase } from './seed';
import { TEST_LOGINS } from './seed/testLogins';
import { startSmtpServer } from './smtpServer';

const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8082';
const AUTH_SECRET_PATH = '.env.auth-secret';

/** Random per checkout, because this server listens on the LAN. Persisted so that sessions survive a restart. */
function loadAuthSecret(): string {
  if (!existsSync(AUTH_SECRET_PATH)) {
    writeFileSync(AUTH_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(AUTH_SECRET_PATH, 'utf8');
}

async function startDevServer(): Promise<void> {
  await createMigratedDatabase(DEV_DATABASE_URL);
  const smtpServer = await startSmtpServer(({ to, text }) =>
    console.log(`E-mail to ${to}: ${text.replaceAll(/\s+/g, ' ')}`),
  );
  const config = parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    AUTH_SECRET: loadAuthSecret(),
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: 'Evenday <no-reply@evenday.test>',
    PUBLIC_URL: PREVIEW_URL,
    CORS_ORIGINS: `${PREVIEW_URL},${PREVIEW_URL.replace('localhost', '127.0.0.1')}`,
    // A phone on the same network must be able to connect.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const app = await createApp({
    config,
    database: await connectDatabase(config.DATABASE_URL),
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    aiModel: createHttpAiModel(config) ?? createDevAiModel(),
    createPushSender: (realtime) =>
      createFakePushSender((userId, payload) => {
        console.log(`Push to ${userId}: ${JSON.stringify(payload)}`);
        realtime.emit(userId, pushEvent, payload);
      }),
    getNow: () => new Date(),
  });

  const isSeeded = await seedDatabase(app.context);
  app.httpServer.once('listening', () => {
    console.log(`API:             http://localhost:${config.PORT}`);
    console.log(`Browser preview: ${PREVIEW_URL}`);
    console.log(
      isSeeded
        ? 'Test logins (sign-in codes appear in this log):'
        : 'Seed skipped: the database has other users.',
    );
    if (isSeeded) {
      for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(28)}${description}`);
    }
  });
  await serveApp(app);
}

await startDevServer().catch(exitOnStartupError);
