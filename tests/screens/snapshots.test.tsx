import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressText } from '../support/alertActions';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { pressButton } from '../support/userActions';

const GUSHER = { gameNumber: 1002, name: 'Gusher', price: 10, topPrizeAmount: 1e6 };
const SUNDOWN = { gameNumber: 1003, name: 'Sundown', closeDate: '2026-06-10' };
const COMET = { gameNumber: 1004, name: 'Comet' };

async function renderSnapshots(tier = 'gold') {
  const account = await createTestAccount({ tier });
  const app = await renderApp({ account });
  await pressText('Snapshots');
  const latestCard = await screen.findByTestId('snapshot-2026-06-10');
  return { app, account, latestCard };
}

async function renderOfflineSnapshots() {
  const { app } = await renderSnapshots();
  await app.setAirplaneMode(true);
  await app.restart();
  await pressText('Snapshots');
  await screen.findByTestId('snapshot-2026-06-10');
  return app;
}

function listGameNumbers(section) {
  return within(section)
    .getAllByText(/^#/)
    .map(({ props }) => props.children.slice(1, 5));
}

beforeAll(async () => {
  await resetEmulators();
  const games = [{}, GUSHER, SUNDOWN].map((overrides) => buildTopPrizeGame(4, overrides));
  for (let day = 1; day <= 8; day++) await seedGameData({ games, asOfDate: `2026-06-0${day}` });
  await seedGameData({
    asOfDate: '2026-06-10',
    games: [
      buildTopPrizeGame(2),
      buildTopPrizeGame(3, GUSHER),
      buildTopPrizeGame(4, { ...SUNDOWN, status: 'closed' }),
      buildTopPrizeGame(4, COMET),
    ],
  });
  const latest = await adminFirestore.doc('snapshots/2026-06-10').get();
  await adminFirestore.doc('snapshots/2026-06-11').set({ ...latest.data(), date: '2026-06-11' });
});

test('a card lists its claims, largest first', async () => {
  const { latestCard } = await renderSnapshots();

  expect(latestCard).toHaveTextContent(
    /3 top prizes claimed.*#1002 · 3 left1 × \$1M.*#1001 · 2 left2 × \$500/,
  );
});

test('a card lists the games that launched or closed', async () => {
  const { latestCard } = await renderSnapshots();

  expect(latestCard).toHaveTextContent(/Launched\$5Comet#1004.*Closed\$5Sundown#1003/);
});

test('ranks the top games', async () => {
  await renderSnapshots();

  expect(listGameNumbers(screen.getByTestId('top-games'))).toEqual(['1004', '1002', '1001']);
});

test('names a day without a report', async () => {
  const { latestCard } = await renderSnapshots();

  expect(latestCard).toHaveTextContent(/Covers Jun 9 – Jun 10/);
  expect(screen.getByText(/No report for Jun 9, 2026/)).toBeOnTheScreen();
});

test('names a day without a change', async () => {
  await renderSnapshots();

  expect(screen.getByTestId('snapshot-2026-06-08')).toHaveTextContent(/A quiet day/);
});

test('omits a day after catalog.asOfDate', async () => {
  await renderSnapshots();

  expect(screen.queryByTestId('snapshot-2026-06-11')).toBeNull();
});

test('a closed game opens its detail', async () => {
  await renderSnapshots();

  await pressText('Sundown');

  expect(await screen.findByText(/This game closed on Jun 10, 2026/)).toBeOnTheScreen();
});

test('pages back to the baseline, which is not called quiet', async () => {
  await renderSnapshots();
  expect(screen.queryByTestId('snapshot-2026-06-01')).toBeNull();

  fireEvent(screen.getByTestId('snapshots-list'), 'endReached');

  expect(await screen.findByTestId('snapshot-2026-06-01')).toHaveTextContent(
    /Our records start on this day/,
  );
});

test('browses to a date without a report', async () => {
  await renderSnapshots();

  await pressButton('Choose a date');
  await pressButton('Jun 9, 2026');

  await screen.findByTestId('snapshot-2026-06-02');
  expect(screen.getByText(/No report for Jun 9, 2026/)).toBeOnTheScreen();
  expect(screen.queryByTestId('snapshot-2026-06-10')).toBeNull();
});

test('shows Silver no figure of a single game', async () => {
  const { latestCard } = await renderSnapshots('silver');

  expect(latestCard).toHaveTextContent(/3 top prizes claimed.*Included in Gold/);
  expect(latestCard).not.toHaveTextContent(/\$1M|\d left/);
});

test('shows Silver the top games without their rank', async () => {
  await renderSnapshots('silver');

  expect(listGameNumbers(screen.getByTestId('top-games'))).toEqual(['1001', '1002', '1004']);
});

test("a downgrade to Silver does not reuse Gold's cached figures", async () => {
  const { account } = await renderSnapshots();

  await adminFirestore.doc(`users/${account.userId}`).update({ tier: 'silver', pricePoint: 5 });

  await screen.findByText('See which games');
  expect(screen.queryByText(/\$1M/)).toBeNull();
});

test('shows the cached page after an offline restart', async () => {
  await renderOfflineSnapshots();

  expect(screen.getByText('1 × $1M')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Showing saved data.")).toBeOnTheScreen();
});

test('loads the next page after reconnecting', async () => {
  const app = await renderOfflineSnapshots();
  fireEvent(screen.getByTestId('snapshots-list'), 'endReached');
  await screen.findByText('Could not load the snapshots.');

  await app.setAirplaneMode(false);
  await pressButton('Show more');

  expect(await screen.findByTestId('snapshot-2026-06-01')).toBeOnTheScreen();
});
