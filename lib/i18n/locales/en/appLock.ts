export const appLock = {
  title: 'App lock',
  description: 'Locks after 1 minute away and hides Evenday when you switch apps',
  changePrompt: "Confirm it's you",
  unlockPrompt: 'Unlock Evenday',
  enabled: 'App lock is on',
  disabled: 'App lock is off',
  passcodeRequired: "Set a passcode in your phone's settings first, then turn on app lock.",
  passcodeRemoved: 'App lock is off, because this phone no longer has a passcode.',
  lockedTitle: 'Evenday is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to pick up where you left off.',
  unlock: 'Unlock',
};
