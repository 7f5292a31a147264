import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: { '@domain': fileURLToPath(new URL('../domain', import.meta.url)) },
    // domain/ is outside this package; resolve its dependencies from server/node_modules.
    dedupe: ['date-fns', '@date-fns/tz'],
  },
  test: {
    // The audio tests need ffmpeg, flite and pocketsphinx on PATH, so only `npm run test:audio` runs them.
    include: [mode === 'audio' ? 'test/**/*.audio.ts' : 'test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
}));
