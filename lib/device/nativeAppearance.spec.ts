import { Appearance } from 'react-native';
import { setNativeAppearance } from './nativeAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the %s setting to the %s colour scheme', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
