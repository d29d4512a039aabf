import type { ComponentType } from 'react';
import type { FirebaseClient } from '../../firebase';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DeviceLocation } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { PlatformSignIn } from './platformSignIn';
import type { Push } from './push';

/** Everything outside the app that it depends on. An entry point passes these to App. */
export interface Services {
  firebase: FirebaseClient;
  network: Network;
  billing: Billing;
  push: Push;
  platformSignIn: PlatformSignIn;
  location: DeviceLocation;
  camera: Camera;
  MapView: ComponentType<MapViewProps>;
}
