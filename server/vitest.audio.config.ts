import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config';

/** These tests need ffmpeg, flite and pocketsphinx on PATH, so `npm test` excludes them. */
export default defineConfig({ ...baseConfig, test: { ...baseConfig.test, include: ['test/**/*.audio.ts'] } });
