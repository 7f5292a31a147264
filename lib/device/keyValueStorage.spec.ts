import { createStoredValue } from '@/lib/storage/storedValue';
import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads a value stored in format version 1', async () => {
  await keyValueStorage.setItem('settings', '{"version":1,"value":{"appearance":"dark"}}');

  expect(await createStoredValue(keyValueStorage, 'settings').read()).toEqual({ appearance: 'dark' });
});
