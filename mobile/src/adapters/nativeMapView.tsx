import type { ComponentType } from 'react';
import MapView, { type Provider } from 'react-native-maps';
import type { MapViewProps } from '../services/mapView';

export function createNativeMapView(provider: Provider): ComponentType<MapViewProps> {
  return () => <MapView provider={provider} />;
}
