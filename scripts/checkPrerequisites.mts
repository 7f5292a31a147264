// Runs before `npm run dev` and `npm test`, so that a missing prerequisite is the only output.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

const { status } = spawnSync('npm run --silent db:check --prefix server', { shell: true, stdio: 'inherit' });
process.exit(status ?? 1);
