import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { renderMap, seedMapData } from '../support/mapScenario';
import {
  animateToRegion,
  emitMapEvent,
  getNativeMap,
  GoogleMapView,
  listNativeMarkers,
} from '../support/nativeMap';

beforeAll(seedMapData);

test('a Gold user who denied location sees the map centered on Texas, with its pins', async () => {
  await renderMap({
    location: createFakeLocation({ permission: 'denied' }),
    MapView: GoogleMapView,
  });

  emitMapEvent('onMapReady');

  expect(getNativeMap().props.initialRegion).toMatchObject({ latitude: 31, longitude: -100 });
  expect(animateToRegion).not.toHaveBeenCalled();
  expect(listNativeMarkers().map((marker) => marker.accessibilityLabel)).toEqual([
    '4 top prizes, zoom in',
    '1 top prize at Capitol Mart',
  ]);
  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();
});
