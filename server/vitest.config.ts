import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: { '@domain': fileURLToPath(new URL('../domain', import.meta.url)) },
    // domain/ is outside this package; resolve its dependencies from server/node_modules.
    dedupe: ['date-fns', '@date-fns/tz'],
  },
  test: {
    // `mode` is `test` by default. The `audio` and `cluster` tests need further programs on PATH.
    include: [`test/**/*.${mode}.ts`],
    globalSetup: 'test/support/globalSetup.ts',
    setupFiles: 'test/support/hooks.ts',
    // A worker loads and starts the server once. The hooks reset its state between tests and files.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: mode === 'cluster' ? 120_000 : 30_000,
    hookTimeout: 60_000,
  },
}));
