import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkMonitor, OFFLINE_POLL_INTERVAL_MS } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

function setNativeState(isConnected: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
}

function emitNetworkEvent(isConnected: boolean): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

it('reports the state at the time of subscribing', async () => {
  setNativeState(false);
  const listener = jest.fn();

  networkMonitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[false]]);
});

it('ignores an initial state that resolves after a change', async () => {
  setNativeState(false);
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  emitNetworkEvent(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('recovers from an offline event that no online event follows', async () => {
  setNativeState(true);
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  emitNetworkEvent(false);
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not poll while online', async () => {
  setNativeState(true);
  const listener = jest.fn();

  networkMonitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops polling after unsubscribing', async () => {
  setNativeState(false);
  const listener = jest.fn();
  const unsubscribe = networkMonitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});
