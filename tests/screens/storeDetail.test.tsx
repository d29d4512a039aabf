import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore } from '../support/emulators';
import { importNextClaim, pressText, renderMap, seedMapData } from '../support/mapScenario';
import { renderApp } from '../support/renderApp';
import { openGame, pressButton } from '../support/userActions';

async function renderGameDetail({ tier = 'gold', services = {} } = {}) {
  const app = await renderApp({ account: await createTestAccount({ tier }), services });
  await openGame('Bluebonnet Bucks');
  await screen.findByText('Capitol Mart');
  return app;
}

async function openStore(name = 'Sunrise Food Mart') {
  await pressText(name);
  return within(await screen.findByTestId('store-summary'));
}

function listClaimDetails() {
  const details = within(screen.getByTestId('store-claims')).getAllByText(/^#\d+/);
  return details.map((detail) => detail.props.children);
}

beforeEach(seedMapData);

test('shows the address, the count, the total and every claim, newest first', async () => {
  await renderGameDetail();

  const summary = await openStore();

  expect(screen.getByText('100 Main St #4')).toBeOnTheScreen();
  expect(screen.getByText('Houston, TX 77002')).toBeOnTheScreen();
  expect(summary.getByText('3')).toBeOnTheScreen();
  expect(summary.getByText('$1,001,000')).toBeOnTheScreen();
  expect(summary.getByText('2 top prizes')).toBeOnTheScreen();
  expect(listClaimDetails()).toEqual([
    '#1001 · May 30, 2026',
    '#1002 · Mar 1, 2026',
    '#1001 · Jun 1, 2025',
  ]);
});

test('tells Silver that its total and its list cover only its games', async () => {
  await renderGameDetail({ tier: 'silver' });

  const summary = await openStore();

  expect(summary.getByText('3')).toBeOnTheScreen();
  expect(summary.getByText('In your $1 and $5 games only')).toBeOnTheScreen();
  expect(summary.getByText('$1,000')).toBeOnTheScreen();
  expect(listClaimDetails()).toEqual(['#1001 · May 30, 2026', '#1001 · Jun 1, 2025']);
  expect(screen.getByText('1 top prize in another game')).toBeOnTheScreen();
});

test('hides the cached claims of locked games after a downgrade', async () => {
  const { account } = await renderMap();
  await openStore();

  await adminFirestore.doc(`users/${account.userId}`).update({ tier: 'silver', pricePoint: 5 });

  expect(await screen.findByText('1 top prize in another game')).toBeOnTheScreen();
  expect(screen.queryByText('Longhorn Loot')).toBeNull();
});

test("omits a claim that is newer than the phone's catalog", async () => {
  await renderGameDetail({ tier: 'silver' });
  await importNextClaim();

  const summary = await openStore('Capitol Mart');

  expect(summary.getByText('1')).toBeOnTheScreen();
  expect(listClaimDetails()).toEqual(['#1001 · Apr 1, 2026']);
});

test("opens a claim's game", async () => {
  await renderMap();
  await openStore();

  await openGame('Longhorn Loot');

  expect(await screen.findByText('$1,000,000 top prizes left')).toBeOnTheScreen();
});

test('shows the distance to a user who has given the permission', async () => {
  await renderGameDetail({ services: { location: createFakeLocation({ permission: 'granted' }) } });

  await openStore('Capitol Mart');

  expect(await screen.findByText('Austin, TX 78701 · About 3 mi')).toBeOnTheScreen();
});

test('opens directions to the encoded street address', async () => {
  await renderMap();
  await openStore();

  await pressButton('Directions');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/=100%20Main%20St%20%234%2C%20Houston%2C%20TX%2077002$/),
    ),
  );
});

test('says so when no maps app opens', async () => {
  await renderMap();
  await openStore();
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await pressButton('Directions');

  expect(await screen.findByText('Could not open a maps app on this phone.')).toBeOnTheScreen();
});

test("works offline from the map's cache", async () => {
  const { app } = await renderMap();
  await app.setAirplaneMode(true);

  const summary = await openStore();

  expect(summary.getByText('$1,001,000')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Showing saved data.")).toBeOnTheScreen();
});

test('offers a retry when the store does not load', async () => {
  const app = await renderGameDetail();
  app.setServerState('down');
  await pressText('Capitol Mart');
  await screen.findByText('Could not load this store.');

  app.setServerState('up');
  await pressButton('Try again');

  expect(await screen.findByText('9 Congress Ave')).toBeOnTheScreen();
});
