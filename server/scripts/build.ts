import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Otherwise esbuild also reads the app's tsconfig.json, which needs the app's packages.
  tsconfig: 'tsconfig.json',
  // Without splitting, the packages of a dynamically imported module load at start-up.
  splitting: true,
  packages: 'external',
  // tsconfig.json's paths put the date packages in the bundle, and only their ES modules can be tree-shaken.
  mainFields: ['module', 'main'],
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
