import { screen } from '@testing-library/react-native';
import { AUSTIN, EL_PASO } from '../support/buildMapData';
import { createTestAccount } from '../support/createTestAccount';
import { listStoreNames, pressText, renderMap, seedMapData } from '../support/mapScenario';
import { emitMapEvent, GoogleMapView } from '../support/nativeMap';
import { renderApp } from '../support/renderApp';
import { enterText, openGame, openTab, pressButton } from '../support/userActions';

function panTo(position) {
  emitMapEvent('onRegionChangeComplete', {
    region: { ...position, latitudeDelta: 1, longitudeDelta: 1 },
  });
}

async function searchStores(searchQuery) {
  await pressButton('Search stores');
  await enterText('City, ZIP code or store', searchQuery);
}

async function showGameOnMap(name) {
  await openTab('Games');
  await openGame(name);
  await pressButton('See on map');
}

beforeAll(seedMapData);

test('lists the store claims of the last 365 days, newest first', async () => {
  await renderMap();

  expect(listStoreNames()).toEqual([
    'Sunrise Food Mart',
    'Bayou Mart',
    'Heights Mart',
    'Capitol Mart',
    'Sunrise Food Mart',
  ]);
  expect(screen.getByText('Austin · Apr 1')).toBeOnTheScreen();
});

test('sorts by largest, with the caveat on past wins', async () => {
  await renderMap();

  await pressButton('Sort top prizes');
  await pressText('Largest');

  expect(listStoreNames().slice(0, 3)).toEqual([
    'Sunrise Food Mart',
    'Sunrise Food Mart',
    'Bayou Mart',
  ]);
  expect(screen.getByText('Past wins say nothing about the next ticket.')).toBeOnTheScreen();
});

test('follows the visible region with the list', async () => {
  await renderMap({ MapView: GoogleMapView });

  panTo(AUSTIN);

  expect(listStoreNames()).toEqual(['Capitol Mart']);
});

test('offers all of Texas in a region without claims', async () => {
  await renderMap({ MapView: GoogleMapView });
  panTo(EL_PASO);

  await pressButton('Show all of Texas');

  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();
});

test('zooms in on a cluster', async () => {
  await renderMap();

  await pressButton('4 top prizes, zoom in');

  expect(screen.getByLabelText('1 top prize at Heights Mart')).toBeOnTheScreen();
  expect(screen.getByText('4 top prizes in view')).toBeOnTheScreen();
});

test('opens Store Detail from a pin with one store', async () => {
  await renderMap();

  await pressButton('1 top prize at Capitol Mart');

  expect(await screen.findByText('9 Congress Ave')).toBeOnTheScreen();
});

test('lists the stores of a shared position', async () => {
  await renderMap();
  await pressButton('4 top prizes, zoom in');

  await pressButton('3 top prizes at 2 stores');
  expect(listStoreNames('pin-store-list')).toEqual(['Sunrise Food Mart', 'Bayou Mart']);
  expect(screen.getByText('$1,000,500')).toBeOnTheScreen();
});

test("hides a shared position's store list behind Store Detail", async () => {
  await renderMap();
  await pressButton('4 top prizes, zoom in');
  await pressButton('3 top prizes at 2 stores');

  await pressText('1 top prize · 7 Travis St');

  expect(await screen.findByText('7 Travis St')).toBeOnTheScreen();
  expect(screen.queryByTestId('pin-store-list', { includeHiddenElements: true })).toBeNull();
});

test('remembers the amount filter after a restart', async () => {
  const { app } = await renderMap();
  await pressButton('$10K+');

  await app.restart();
  await openTab('Map');

  expect(await screen.findByText('1 top prize in view')).toBeOnTheScreen();
});

test('shows a game from Game Detail whatever the amount filter and the region were', async () => {
  await renderMap({ MapView: GoogleMapView });
  await pressButton('$1M+');
  panTo(EL_PASO);

  await showGameOnMap('Bluebonnet Bucks');

  expect(await screen.findByText('4 top prizes in view')).toBeOnTheScreen();
});

test('shows the same game again after its filter was cleared', async () => {
  await renderMap();
  await showGameOnMap('Longhorn Loot');
  await pressButton('Longhorn Loot · #1002');
  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();

  await showGameOnMap('Longhorn Loot');

  expect(await screen.findByText('1 top prize in view')).toBeOnTheScreen();
});

test('goes to a searched city offline, with a map that never becomes ready', async () => {
  const { app } = await renderMap({ MapView: GoogleMapView });
  await app.setAirplaneMode(true);

  await searchStores('austin');
  await pressText('Show on map');

  expect(listStoreNames()).toEqual(['Capitol Mart']);
});

test('opens a searched store', async () => {
  await renderMap();

  await searchStores('bayou');
  await pressText('Bayou Mart');

  expect(await screen.findByText('7 Travis St')).toBeOnTheScreen();
});

test('shows the upgrade prompt to Silver', async () => {
  await renderApp({ account: await createTestAccount({ tier: 'silver' }) });

  await openTab('Map');

  expect(await screen.findByText('Included in Gold')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-view')).toBeNull();
});
