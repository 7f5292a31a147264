import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
