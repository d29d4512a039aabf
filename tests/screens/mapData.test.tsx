import * as server from '@prizetally/mobile/src/data/server';
import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore } from '../support/emulators';
import { importNextClaim, listStoreNames, renderMap, seedMapData } from '../support/mapScenario';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

const OFFLINE_BANNER = "You're offline. Showing saved data.";

beforeEach(seedMapData);

test('shows the cached pins with the offline banner after a restart', async () => {
  const { app } = await renderMap();
  await app.setAirplaneMode(true);

  await app.restart();
  await openTab('Map');

  expect(await screen.findByLabelText('4 top prizes, zoom in')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('queries the pages only once for an import', async () => {
  const fetchDocuments = jest.spyOn(server, 'fetchDocuments');
  const { app } = await renderMap();

  await app.restart();
  await openTab('Map');
  await screen.findByText('5 top prizes in view');

  expect(fetchDocuments.mock.calls.filter(([query]) => query.path === 'claimPages')).toHaveLength(
    1,
  );
});

test('replaces the pins after a new import', async () => {
  const { app } = await renderMap();

  await importNextClaim();
  await app.returnToForeground();

  expect(await screen.findByLabelText('2 top prizes at Capitol Mart')).toBeOnTheScreen();
});

test("keeps the cached pins, under their own date, when a new import's pages fail", async () => {
  const { app } = await renderMap();
  await importNextClaim();
  await adminFirestore.doc('claimPages/0').update({ pageCount: 2 });

  await app.returnToForeground();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('5 top prizes in view')).toBeOnTheScreen();
  expect(screen.getByText(/Data as of Jun 1, 2026/)).toBeOnTheScreen();
});

test('offers a retry when there are no cached pins', async () => {
  const app = await renderApp({ account: await createTestAccount({ tier: 'gold' }) });
  await screen.findByText('Bluebonnet Bucks');
  app.setServerState('down');
  await openTab('Map');
  await screen.findByText('Could not load the winning stores.');

  app.setServerState('up');
  await pressButton('Try again');

  expect(await screen.findByText('5 top prizes in view')).toBeOnTheScreen();
});

test('lists a store with no known position, without a pin', async () => {
  await importNextClaim({ storeName: 'RANCH MART', city: 'NOWHERE', zipCode: '79000' });

  await renderMap();

  expect(listStoreNames()[0]).toBe('Ranch Mart');
  expect(screen.queryByLabelText(/at Ranch Mart/)).toBeNull();
});

test('locks the cached pins after a downgrade', async () => {
  const { account } = await renderMap();

  await adminFirestore.doc(`users/${account.userId}`).update({ tier: 'silver', pricePoint: 5 });

  expect(await screen.findByText('Included in Gold')).toBeOnTheScreen();
  expect(screen.queryByTestId('claim-list')).toBeNull();
});
