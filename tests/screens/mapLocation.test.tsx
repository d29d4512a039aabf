import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { AUSTIN, OKLAHOMA_CITY } from '../support/buildMapData';
import { listStoreNames, pressText, renderMap, seedMapData } from '../support/mapScenario';
import { pressButton } from '../support/userActions';

beforeAll(seedMapData);

test('centers on a user who has given the permission', async () => {
  await renderMap({ location: createFakeLocation({ permission: 'granted' }) });

  await screen.findByLabelText('Your location');

  expect(listStoreNames()).toEqual(['Capitol Mart']);
});

test('asks for the permission only when the locate button is tapped', async () => {
  const location = createFakeLocation();
  await renderMap({ location });
  expect(location.state.permission).toBe('undetermined');

  await pressButton('Show my location');

  expect(await screen.findByText('1 top prize in view')).toBeOnTheScreen();
});

test('does not move a map that the user touched before the fix came', async () => {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  await renderMap({
    location: { ...createFakeLocation({ permission: 'granted' }), getPosition: () => fix },
  });
  fireEvent(screen.getByTestId('map-view'), 'touchStart');

  await act(async () => resolveFix(AUSTIN));
  await screen.findByLabelText('Your location');

  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();
});

test.each([
  ['a refused permission', createFakeLocation({ promptAnswer: 'denied' }), /Allow location/],
  [
    'location services that are off',
    createFakeLocation({ areServicesEnabled: false }),
    /turned off/,
  ],
  ['a user outside Texas', createFakeLocation({ position: OKLAHOMA_CITY }), /outside Texas/],
  [
    'a failed fix',
    { ...createFakeLocation(), getPosition: () => Promise.reject(new Error('No fix')) },
    /Could not find your location/,
  ],
])('stays on Texas and explains %s', async (_description, location, expectedMessage) => {
  await renderMap({ location });

  await pressButton('Show my location');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();
});

test('finds a user who returns from the settings with the permission', async () => {
  const location = createFakeLocation({ permission: 'denied' });
  const { app } = await renderMap({ location });
  await pressButton('Show my location');
  await screen.findByLabelText('Open settings');

  location.state.permission = 'granted';
  await app.returnToForeground();

  expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open settings')).toBeNull();
});

test('asks for the location to sort by nearest, and keeps the region', async () => {
  await renderMap();

  await pressButton('Sort top prizes');
  await pressText('Nearest');

  expect(await screen.findByText('Austin · Apr 1 · About 3 mi')).toBeOnTheScreen();
  expect(listStoreNames().slice(0, 2)).toEqual(['Capitol Mart', 'Heights Mart']);
});

test('does not store the position', async () => {
  await renderMap({
    location: createFakeLocation({ position: { latitude: 30.123456, longitude: -97.654321 } }),
  });
  await pressButton('Show my location');
  await screen.findByLabelText('Your location');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toMatch(/30\.123|97\.654/);
});
