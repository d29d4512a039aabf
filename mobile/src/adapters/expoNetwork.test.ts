import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';
import { expoNetwork } from './expoNetwork';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function createEventSource() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async emitEvent(event) {
      listeners.forEach((listener) => listener(event));
      await setImmediate();
    },
  };
}

async function startWatching(initialState) {
  const network = createEventSource();
  const appState = createEventSource();
  const reports = [];
  addNetworkStateListener.mockImplementation(network.addListener);
  AppState.addEventListener.mockImplementation((_type, listener) => appState.addListener(listener));
  getNetworkStateAsync.mockResolvedValue(initialState);
  const unsubscribe = expoNetwork.watchConnection((isConnected) => reports.push(isConnected));
  await setImmediate();
  return { network, appState, reports, unsubscribe };
}

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('reports an initial isConnected of %s as %s', async (isConnected, expected) => {
  const { reports } = await startWatching({ isConnected });

  expect(reports).toEqual([expected]);
});

test('reports a lost connection', async () => {
  const { network, reports } = await startWatching({ isConnected: true });

  await network.emitEvent({ isConnected: false });

  expect(reports).toEqual([true, false]);
});

test('reads the state again on return to the foreground', async () => {
  const { appState, reports } = await startWatching({ isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  await appState.emitEvent('active');

  expect(reports).toEqual([false, true]);
});

test('reports no event after unsubscribing', async () => {
  const { network, appState, reports, unsubscribe } = await startWatching({ isConnected: true });

  unsubscribe();
  await network.emitEvent({ isConnected: false });
  await appState.emitEvent('active');

  expect(reports).toEqual([true]);
});
