import { z } from 'zod';
import { parseDatabaseUrl } from '../config';
import { connectDatabase } from '../database/client';
import { emailSchema } from '../http/schemas';
import { setModeratorFlag } from '../modules/moderation/moderators';
import { exitOnStartupError, StartupError } from '../startupError';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function runModeratorCommand(): Promise<void> {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!commandArguments) {
    throw new StartupError('Usage: npm run moderator -- <grant|revoke> <e-mail address>');
  }
  const [action, email] = commandArguments;
  const isModerator = action === 'grant';

  const database = await connectDatabase(parseDatabaseUrl(process.env));
  const hasAccount = await setModeratorFlag(database, email, isModerator);
  await database.$client.end();
  if (!hasAccount) throw new StartupError(`No account has the address ${email}`);
  process.stdout.write(`isModerator is ${String(isModerator)} for ${email}\n`);
}

await runModeratorCommand().catch(exitOnStartupError);
