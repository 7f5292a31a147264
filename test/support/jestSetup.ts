// Replaces the native parts of libraries that components import directly. DeviceServices has its own fakes.

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-reanimated', () => jest.requireMock<object>('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => jest.requireActual<object>('@/test/fakes/localization'));
jest.mock('socket.io-client', () => jest.requireActual<object>('@/test/fakes/socketIo'));

// FlashList's own jestSetup.js refers to an export that the package no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React captures a stack for every element that it creates, and Jest raises the depth of a stack from 10 to 100.
Error.stackTraceLimit = 10;

// The preset makes this a jest.fn, which would record each of the React profiler's many calls.
performance.now = Date.now;
