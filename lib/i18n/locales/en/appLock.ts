export const appLock = {
  title: 'App lock',
  description: 'Locks after 1 minute away',
  changePrompt: "Confirm it's you",
  unlockPrompt: 'Unlock Evenday',
  enabled: 'App lock is on. Evenday is also hidden when you switch apps.',
  disabled: 'App lock is off',
  passcodeRequired: "Set a passcode in your phone's settings first, then turn on app lock.",
  passcodeRemoved: 'App lock is off, because this phone no longer has a passcode.',
  lockedTitle: 'Evenday is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to pick up where you left off.',
  unlock: 'Unlock',
};
