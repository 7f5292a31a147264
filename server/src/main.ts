import { createApp } from './app';
import { parseConfig } from './config';
import { connectDatabase } from './database/client';
import { createHttpAiModel } from './integrations/httpAiModel';
import { createSmtpMailer } from './integrations/mailer';
import { serveApp } from './lifecycle';
import { createLogger } from './logger';
import { createSocketPushSender } from './modules/notifications/socketPushSender';
import { exitOnStartupError } from './startupError';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const database = await connectDatabase(config.DATABASE_URL);
  const app = await createApp({
    config,
    database,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    aiModel: createHttpAiModel(config),
    createPushSender: (realtime) => createSocketPushSender(database, realtime),
    getNow: () => new Date(),
  });
  await serveApp(app);
}

await startServer().catch(exitOnStartupError);
