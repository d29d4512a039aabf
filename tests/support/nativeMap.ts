import { act, screen } from '@testing-library/react-native';
import { NativeModules, UIManager } from 'react-native';

// react-native-maps looks for its native parts when it is imported. Its JavaScript runs unchanged.
NativeModules.RNMapsAirModule = {};
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

const { default: MapView, Marker, PROVIDER_GOOGLE } = jest.requireActual('react-native-maps');
const { createNativeMapView } = jest.requireActual('@prizetally/mobile/src/adapters/nativeMapView');

/** The map view of the release. */
export const GoogleMapView = createNativeMapView(PROVIDER_GOOGLE);

export const animateToRegion = jest
  .spyOn(MapView.prototype, 'animateToRegion')
  .mockReturnValue(undefined);

afterEach(() => animateToRegion.mockClear());

export function getNativeMap() {
  return screen.getByTestId('map-view');
}

/** Sends an event as the native view does, through the library's own handler. */
export function emitMapEvent(handlerName: string, nativeEvent: object = {}) {
  act(() => getNativeMap().props[handlerName]({ nativeEvent }));
}

/** Returns the props of the native view of each mounted marker. */
export function listNativeMarkers() {
  return screen
    .UNSAFE_queryAllByType(Marker)
    .map((marker) => marker.find(({ type }) => typeof type === 'string').props);
}
