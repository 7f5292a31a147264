import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export function emitAppState(status: AppStateStatus): void {
  for (const listener of [...listeners]) listener(status);
}
