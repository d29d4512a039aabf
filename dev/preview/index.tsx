import '@expo/metro-runtime';
import { expoNetwork } from '@prizetally/mobile/src/adapters/expoNetwork';
import type { Services } from '@prizetally/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { DevApp } from '../app/DevApp';
import { createEmulatorClient } from '../app/emulatorClient';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeCamera } from '../fakes/fakeCamera';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakePlatformSignIn } from '../fakes/fakePlatformSignIn';
import { createFakePush } from '../fakes/fakePush';
import { DrawnMapView } from './DrawnMapView';

const firebase = createEmulatorClient({
  host: location.hostname,
  persistence: browserLocalPersistence,
});

const services: Services = {
  firebase,
  network: expoNetwork,
  billing: createFakeBilling(),
  push: createFakePush(firebase),
  platformSignIn: createFakePlatformSignIn(),
  location: createFakeLocation(),
  camera: createFakeCamera(),
  MapView: DrawnMapView,
};

registerRootComponent(() => <DevApp services={services} />);
