const { availableParallelism } = require('node:os');

/** Packages that publish ES modules or Flow, which Jest has to transform. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native(?!-gifted-charts)',
  '@react-native',
  'expo',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'standard-navigation',
];

/** Reading a global is slow in Jest's sandbox, and React reads these for every element. */
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Reflect', 'Set'];

function definePlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/lib', '<rootDir>/test'],
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      'react-native-(reanimated|worklets)/plugin/',
      '@react-native/babel-preset/',
    ],
  };
}

const SCREEN_TESTS = '<rootDir>/test/screens.spec.ts';

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores doubles the duration. Each worker loads the whole app.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/domain'], testMatch: ['<rootDir>/domain/**/*.spec.ts'] },
    definePlatformProject('ios', [SCREEN_TESTS, '<rootDir>/lib/**/*.spec.ts?(x)']),
    // Outside lib/device/, the code in lib/ does not depend on the platform, so its specs run once.
    definePlatformProject('android', [SCREEN_TESTS, '<rootDir>/lib/device/**/*.spec.ts?(x)']),
  ],
};
