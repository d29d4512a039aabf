import { App } from '@prizetally/mobile/App';
import type { Services } from '@prizetally/mobile/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { AppState } from 'react-native';
import { CLIENT_PORTS, createEmulatorClient } from '../../dev/app/emulatorClient';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakePlatformSignIn } from '../../dev/fakes/fakePlatformSignIn';
import { createFakePush } from '../../dev/fakes/fakePush';
import { DrawnMapView } from '../../dev/preview/DrawnMapView';
import type { TestAccount } from './createTestAccount';
import { startTcpProxy, type ServerState } from './tcpProxy';

interface RenderOptions {
  /** Signs this account in before the first launch. */
  account?: TestAccount;
  /** Replaces the default fakes. */
  services?: Partial<Services>;
}

const appStateListeners = new Set<(state: string) => void>();
let discardDevice: (() => Promise<void>) | undefined;

// Firestore logs each connection that a test interrupts.
setLogLevel('silent');

afterEach(async () => {
  await discardDevice?.();
  discardDevice = undefined;
  await AsyncStorage.clear();
});

function recordAppStateListeners() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  }
}

/** Launches the whole app on a simulated device that is connected to the emulators. */
export async function renderApp({ account, services: overrides }: RenderOptions = {}) {
  const proxies = await Promise.all(
    [CLIENT_PORTS.auth, CLIENT_PORTS.firestore, CLIENT_PORTS.functions].map(startTcpProxy),
  );
  const [auth, firestore, functions] = proxies.map((proxy) => proxy.port);
  const deviceServices = {
    network: createFakeNetwork(),
    billing: createFakeBilling(),
    platformSignIn: createFakePlatformSignIn(),
    location: createFakeLocation(),
    camera: createFakeCamera(),
    MapView: DrawnMapView,
  };

  function createServices() {
    const firebase = createEmulatorClient({
      host: '127.0.0.1',
      ports: { auth, firestore, functions },
    });
    return { ...deviceServices, firebase, push: createFakePush(firebase), ...overrides };
  }

  async function launch(services = createServices()) {
    app.services = services;
    render(<App services={app.services} />);
    await act(async () => {});
  }

  /** Kills the app. AsyncStorage and the device's services survive. */
  async function stop() {
    screen.unmount();
    await deleteApp(app.services.firebase.auth.app);
  }

  const app = {
    services: createServices(),
    launch,
    stop,
    returnToForeground,
    /** Changes the server's side alone: the device still reports a connection. */
    setServerState(state: ServerState) {
      proxies.forEach((proxy) => proxy.setState(state));
    },
    /** Like setServerState, but Auth and the functions keep their state. */
    setFirestoreState(state: ServerState) {
      proxies.find((proxy) => proxy.port === firestore)?.setState(state);
    },
    async setAirplaneMode(isEnabled: boolean) {
      app.setServerState(isEnabled ? 'down' : 'up');
      await act(async () => deviceServices.network.setConnected(!isEnabled));
    },
    async restart(whileStopped?: () => Promise<unknown>) {
      await stop();
      await whileStopped?.();
      await launch();
    },
  };

  discardDevice = async () => {
    await deleteApp(app.services.firebase.auth.app);
    proxies.forEach((proxy) => proxy.close());
  };
  // Real connections and timers update state at any time, so React must not expect act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  recordAppStateListeners();
  if (account) await signInWithCustomToken(app.services.firebase.auth, account.customToken);
  await launch(app.services);
  return app;
}
