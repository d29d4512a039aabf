import { addDays } from '@prizetally/domain/dates';
import { getTexasDate } from '@prizetally/functions/src/texasTime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { openHub } from '../support/playerActions';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { pressButton, selectOption } from '../support/userActions';

const OFFLINE_BANNER = "You're offline. Showing saved data.";
const STALE_BANNER = /Out of date/;
const FIRST_DAY_COUNT = '2 of 2';
const NEXT_DAY_COUNT = '1 of 2';
const YESTERDAY = addDays(getTexasDate(Date.now()), -1);

let account;
let app;

beforeEach(async () => {
  await resetEmulators();
  await seedGameData({ asOfDate: addDays(YESTERDAY, -1), games: [buildGame()] });
  account = await createTestAccount({ tier: 'gold' });
  app = await renderApp({ account });
  await screen.findByText(FIRST_DAY_COUNT);
});

function importNextDay() {
  const [topTier, ...otherTiers] = buildGame().prizeTiers;
  const game = buildGame({ prizeTiers: [{ ...topTier, remaining: 1 }, ...otherTiers] });
  return seedGameData({ asOfDate: YESTERDAY, games: [game] });
}

function expireCatalog() {
  return adminFirestore.doc('catalog/current').update({ importId: 'stale', staleAt: Date.now() });
}

function pullToRefresh() {
  return act(async () => screen.getByTestId('games-list').props.onRefresh());
}

function updateUser(fields) {
  return act(() => adminFirestore.doc(`users/${account.userId}`).update(fields));
}

test('loads a new import on pull to refresh', async () => {
  await importNextDay();

  await pullToRefresh();

  expect(await screen.findByText(NEXT_DAY_COUNT)).toBeVisible();
});

test('loads a new import on return to the foreground', async () => {
  await importNextDay();

  await app.returnToForeground();

  expect(await screen.findByText(NEXT_DAY_COUNT)).toBeVisible();
});

test('loads a new import when the connection returns', async () => {
  await app.setAirplaneMode(true);
  await importNextDay();

  await app.setAirplaneMode(false);

  expect(await screen.findByText(NEXT_DAY_COUNT)).toBeVisible();
});

test.each(['down', 'unresponsive'])(
  'keeps the stored games when the server is %s',
  async (serverState) => {
    app.setServerState(serverState);

    await pullToRefresh();

    await screen.findByText(OFFLINE_BANNER);
    expect(screen.getByText(FIRST_DAY_COUNT)).toBeVisible();
  },
);

test('shows the stored games on launch before the server answers', async () => {
  app.setServerState('unresponsive');

  await app.restart();

  await screen.findByText(FIRST_DAY_COUNT);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('offers a retry when the server is down and no games are stored', async () => {
  app.setServerState('down');
  await app.restart(() => AsyncStorage.removeItem(`users/${account.userId}/cache/games`));
  await screen.findByText('Could not load the games.');

  app.setServerState('up');
  await pressButton('Try again');

  expect(await screen.findByText(FIRST_DAY_COUNT)).toBeVisible();
});

test("shows no stale banner for yesterday's data", async () => {
  await importNextDay();
  await pullToRefresh();
  await screen.findByText(NEXT_DAY_COUNT);

  expect(screen.queryByText(STALE_BANNER)).toBeNull();
});

test('shows the stale banner once staleAt has passed', async () => {
  await expireCatalog();

  await pullToRefresh();

  expect(await screen.findByText(STALE_BANNER)).toBeVisible();
});

test("shows the stale banner above the Hub's favorites", async () => {
  await pressButton('Add Bluebonnet Bucks to favorites');
  await expireCatalog();
  await pullToRefresh();
  await screen.findByText(STALE_BANNER);

  await openHub();
  await selectOption('Favorites');

  expect(within(screen.getByTestId('hub-list')).getByText(STALE_BANNER)).toBeVisible();
});

test('locks a cached game on a downgrade', async () => {
  await updateUser({ tier: 'silver', pricePoint: 10 });

  await screen.findByText(/Unlock with Gold/);
  expect(screen.queryByText(FIRST_DAY_COUNT)).toBeNull();
});

test('hides the cached games when the entitlement expires', async () => {
  await updateUser({ entitlementExpiresAt: Timestamp.fromMillis(Date.now() + 2000) });

  await screen.findByText('Choose a plan to see odds and top prizes left.');
  expect(screen.queryByText(FIRST_DAY_COUNT)).toBeNull();
});

test('removes the offline banner when the connection returns', async () => {
  await app.setAirplaneMode(true);
  await pullToRefresh();
  await screen.findByText(OFFLINE_BANNER);

  await app.setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});
