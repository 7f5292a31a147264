import { Appearance } from 'react-native';

export type AppearanceSetting = 'system' | 'light' | 'dark';

/** Makes the keyboard, pickers and system dialogs follow the in-app setting. */
export function setNativeAppearance(appearance: AppearanceSetting): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
