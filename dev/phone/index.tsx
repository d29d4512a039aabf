import { expoCamera } from '@prizetally/mobile/src/adapters/expoCamera';
import { expoLocation } from '@prizetally/mobile/src/adapters/expoLocation';
import { expoNetwork } from '@prizetally/mobile/src/adapters/expoNetwork';
import { createNativeMapView } from '@prizetally/mobile/src/adapters/nativeMapView';
import type { Services } from '@prizetally/mobile/src/services/services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { PROVIDER_DEFAULT } from 'react-native-maps';
import { DevApp } from '../app/DevApp';
import { createEmulatorClient } from '../app/emulatorClient';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePlatformSignIn } from '../fakes/fakePlatformSignIn';
import { createFakePush } from '../fakes/fakePush';

// The emulators run on the computer that serves this bundle.
const firebase = createEmulatorClient({
  host: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
});

const services: Services = {
  firebase,
  network: expoNetwork,
  billing: createFakeBilling(),
  push: createFakePush(firebase),
  platformSignIn: createFakePlatformSignIn(),
  location: expoLocation,
  camera: expoCamera,
  // Expo Go on iOS has no Google Maps.
  MapView: createNativeMapView(PROVIDER_DEFAULT),
};

registerRootComponent(() => <DevApp services={services} />);
