// Runs before `tsx watch`, which keeps running after its script exits.
import { exitOnStartupError } from '../src/startupError';
import { checkDatabaseServer } from './databases';

await checkDatabaseServer().catch(exitOnStartupError);
