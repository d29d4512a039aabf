import { registerRootComponent } from 'expo';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import { App } from './App';
import { createFirebaseClient } from './firebase';
import { expoCamera } from './src/adapters/expoCamera';
import { expoLocation } from './src/adapters/expoLocation';
import { expoNetwork } from './src/adapters/expoNetwork';
import { createNativeMapView } from './src/adapters/nativeMapView';
import { nativePlatformSignIn } from './src/adapters/nativePlatformSignIn';
import { unavailableBilling } from './src/adapters/unavailableBilling';
import { unavailablePush } from './src/adapters/unavailablePush';
import type { Services } from './src/services/services';

const services: Services = {
  // app.config.ts fails the build when one of these settings is missing.
  firebase: createFirebaseClient({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  }),
  network: expoNetwork,
  billing: unavailableBilling,
  push: unavailablePush,
  platformSignIn: nativePlatformSignIn,
  location: expoLocation,
  camera: expoCamera,
  MapView: createNativeMapView(PROVIDER_GOOGLE),
};

registerRootComponent(() => <App services={services} />);
