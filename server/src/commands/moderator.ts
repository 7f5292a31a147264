import { z } from 'zod';
import { StartupError } from '../config';
import { connectDatabase } from '../database/client';
import { emailSchema } from '../http/schemas';
import { exitOnStartupError } from '../lifecycle';
import { setModeratorFlag } from '../modules/moderation/service';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function runModeratorCommand(): Promise<void> {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!commandArguments)
    throw new StartupError('Usage: npm run moderator -- <grant|revoke> <e-mail address>');
  if (!process.env.DATABASE_URL) throw new StartupError('DATABASE_URL is required');
  const [action, email] = commandArguments;
  const isModerator = action === 'grant';

  const database = await connectDatabase(process.env.DATABASE_URL);
  const hasAccount = await setModeratorFlag(database, email, isModerator);
  await database.$client.end();
  if (!hasAccount) throw new StartupError(`No account has the address ${email}`);
  process.stdout.write(`isModerator is ${String(isModerator)} for ${email}\n`);
}

await runModeratorCommand().catch(exitOnStartupError);
