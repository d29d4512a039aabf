import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform, Text, useColorScheme } from 'react-native';
import { AUSTIN, HOUSTON } from '../../../tests/support/buildMapData';
import {
  animateToRegion,
  emitMapEvent,
  getNativeMap,
  GoogleMapView,
  listNativeMarkers,
} from '../../../tests/support/nativeMap';

const FIRST_REGION = { ...AUSTIN, latitudeDelta: 1, longitudeDelta: 1 };
const SECOND_REGION = { ...HOUSTON, latitudeDelta: 2, longitudeDelta: 2 };

function buildMarker(id) {
  return {
    id,
    position: HOUSTON,
    accessibilityLabel: id,
    content: <Text>{id}</Text>,
    onPress: jest.fn(),
  };
}

function TestMap({ markerIds = [], ...overrides }) {
  return (
    <GoogleMapView
      initialRegion={FIRST_REGION}
      targetRegion={FIRST_REGION}
      markers={markerIds.map(buildMarker)}
      isScreenFocused
      onRegionChange={jest.fn()}
      {...overrides}
    />
  );
}

function renderReadyMap(props) {
  render(<TestMap {...props} />);
  emitMapEvent('onMapReady');
}

function setAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(state));
}

const listMarkerIds = () => listNativeMarkers().map((marker) => marker.accessibilityLabel);

afterEach(() => jest.useRealTimers());

test("creates Google's native view on the initial region", () => {
  renderReadyMap();

  expect(getNativeMap().type).toBe(
    Platform.select({ ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' }),
  );
  expect(getNativeMap().props.initialRegion).toEqual(FIRST_REGION);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('reports the region when the map stops moving', () => {
  const onRegionChange = jest.fn();
  renderReadyMap({ onRegionChange });

  emitMapEvent('onRegionChangeComplete', { region: SECOND_REGION, isGesture: true });

  expect(onRegionChange.mock.calls).toEqual([[SECOND_REGION]]);
});

test('moves once to each new target', () => {
  renderReadyMap();

  screen.rerender(<TestMap targetRegion={SECOND_REGION} />);
  screen.rerender(<TestMap targetRegion={SECOND_REGION} markerIds={['a']} />);

  expect(animateToRegion.mock.calls).toEqual([[SECOND_REGION, 300]]);
});

test('delays a move until the map is ready', () => {
  render(<TestMap />);
  screen.rerender(<TestMap targetRegion={SECOND_REGION} />);
  expect(animateToRegion).not.toHaveBeenCalled();

  emitMapEvent('onMapReady');

  expect(animateToRegion.mock.calls).toEqual([[SECOND_REGION, 300]]);
});

test('passes a tap to its marker', () => {
  const markers = ['a', 'b'].map(buildMarker);
  renderReadyMap({ markers });

  listNativeMarkers()[1].onPress({ nativeEvent: {} });

  expect(markers.map((marker) => marker.onPress.mock.calls.length)).toEqual([0, 1]);
});

test('tracks view changes only until a marker is drawn', () => {
  jest.useFakeTimers();
  renderReadyMap({ markerIds: ['drawn'] });
  act(() => jest.advanceTimersByTime(500));

  screen.rerender(<TestMap markerIds={['drawn', 'new']} />);

  expect(listNativeMarkers().map((marker) => marker.tracksViewChanges)).toEqual([false, true]);
});

test('mounts new markers after the remaining ones, which keep their order', () => {
  renderReadyMap({ markerIds: ['a', 'b', 'c'] });

  screen.rerender(<TestMap markerIds={['d', 'c', 'e', 'a']} />);

  expect(listMarkerIds()).toEqual(['a', 'c', 'd', 'e']);
});

test('delays a change of markers while the app is in the background', () => {
  renderReadyMap({ markerIds: ['a'] });
  setAppState('background');
  screen.rerender(<TestMap markerIds={['b']} />);
  expect(listMarkerIds()).toEqual(['a']);

  setAppState('active');

  expect(listMarkerIds()).toEqual(['b']);
});

test('keeps the map of a hidden screen on iOS only', () => {
  renderReadyMap();

  screen.rerender(<TestMap isScreenFocused={false} />);

  expect(screen.queryAllByTestId('map-view')).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

test('creates the map again on its visible region when the color scheme changes', () => {
  renderReadyMap();
  useColorScheme.mockReturnValueOnce('dark');

  screen.rerender(<TestMap initialRegion={SECOND_REGION} />);

  expect(getNativeMap().props.initialRegion).toEqual(SECOND_REGION);
  expect(getNativeMap().props.userInterfaceStyle).toBe('system');
});
