import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appLock } from './appLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

it.each([
  { nativeResult: { success: true }, expectedResult: 'success' },
  { nativeResult: { success: false, error: 'user_cancel' }, expectedResult: 'failed' },
] as const)(
  'returns $expectedResult on a phone with only a passcode',
  async ({ nativeResult, expectedResult }) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);

    expect(await appLock.authenticateOwner('Unlock')).toBe(expectedResult);
  },
);

it('returns notEnrolled on a phone without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await appLock.authenticateOwner('Unlock')).toBe('notEnrolled');
});

it.each([
  {
    isEnabled: true,
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  },
  {
    isEnabled: false,
    ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    android: ScreenCapture.allowScreenCaptureAsync,
  },
])("sets the platform's task switcher protection to $isEnabled", async ({ isEnabled, ios, android }) => {
  await appLock.setTaskSwitcherProtection(isEnabled);

  expect(Platform.OS === 'ios' ? ios : android).toHaveBeenCalledTimes(1);
});
