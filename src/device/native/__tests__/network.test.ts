import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '../network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.useFakeTimers();

async function heardAfter(...events) {
  const listener = jest.fn();
  network.onChange(listener);
  getNetworkStateAsync.mockResolvedValue(events.at(-1));
  events.forEach(addNetworkStateListener.mock.lastCall[0]);
  await jest.runAllTimersAsync();
  return listener.mock.calls.flat();
}

test('an unknown state is not offline', async () => {
  getNetworkStateAsync.mockResolvedValue({});
  expect(await network.read()).toEqual({ connected: true, wifi: false });
});

test('the gap in a handover is not reported', async () => {
  expect(await heardAfter({ isConnected: false }, { isConnected: true, type: 'WIFI' })).toEqual([
    { connected: true, wifi: true },
  ]);
});

test('a lasting loss is reported', async () => {
  expect(await heardAfter({ isConnected: false })).toEqual([{ connected: false, wifi: false }]);
});
