import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
}));

it('reports the state at the time of subscribing', async () => {
  const listener = jest.fn();

  networkMonitor.subscribe(listener);
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('ignores an initial state that resolves after a change', async () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});
