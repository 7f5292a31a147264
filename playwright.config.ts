import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

/** Replaces Playwright's own list. */
const DISABLED_FEATURES = [
  // Each of these starts a further renderer for every window, which costs a quarter of a test's time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These make background network requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-quic',
  '--use-fake-device-for-media-stream',
];

/** A test's pages close before V8's optimizing compilers repay their CPU time. */
const NO_OPTIMIZATION_ARGUMENT = '--js-flags=--max-opt=1 --liftoff-only';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'test-results/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.test.ts',
      use: { launchOptions: { executablePath, args: [...CHROMIUM_ARGUMENTS, NO_OPTIMIZATION_ARGUMENT] } },
    },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.capture.ts', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.benchmark.ts', timeout: 1_200_000 },
  ],
});
