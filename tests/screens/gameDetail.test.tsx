import { addDays } from '@prizetally/domain/dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { buildClaimRow, seedGameData } from '../support/seedGameData';
import { enterText, openGame, pressButton } from '../support/userActions';

const CLAIM_COUNT = 12;
const [, ...LOWER_TIERS] = buildGame().prizeTiers;

const GAMES = [
  buildGame({ gameNumber: 1001, name: 'Bluebonnet Bucks' }),
  buildGame({
    gameNumber: 1002,
    name: 'Last Call',
    closeDate: '2026-07-15',
    prizeTiers: [{ amount: 500, total: 2, remaining: 0 }, ...LOWER_TIERS],
  }),
  buildGame({ gameNumber: 1003, name: 'Mystery Odds', overallOdds: null }),
  buildGame({
    gameNumber: 1004,
    name: 'Many Winners',
    ticketsPrinted: null,
    prizeTiers: [{ amount: 500, total: 20, remaining: 20 - CLAIM_COUNT }, ...LOWER_TIERS],
  }),
];

beforeAll(async () => {
  const claims = Array.from({ length: CLAIM_COUNT }, (_, index) =>
    buildClaimRow({
      gameNumber: 1004,
      claimDate: addDays('2026-05-01', Math.floor(index / 3)),
      storeName: `CORNER MART ${index}`,
      address: `${index + 1} MAIN ST`,
      packNumber: index + 1,
    }),
  );
  const launchedGame = buildGame({ gameNumber: 1005, name: 'First Day' });
  const closingGame = buildGame({ gameNumber: 1006, name: 'Sundown', closeDate: '2026-06-01' });
  await resetEmulators();
  await seedGameData({ asOfDate: '2026-05-31', games: [...GAMES, closingGame], claims });
  await seedGameData({ asOfDate: '2026-06-01', games: [...GAMES, launchedGame], claims });
});

async function openGameDetail(name, tier = 'gold') {
  await renderApp({ account: await createTestAccount({ tier }) });
  await openGame(name);
  await screen.findByText('Game facts');
}

test('leads with the top prizes left and their amount', async () => {
  await openGameDetail('Many Winners');

  expect(screen.getByTestId('top-prize-card')).toHaveTextContent(
    /^\$500 top prizes left8 of 2040% left/,
  );
});

test('shows the overall odds, profit odds and return per dollar', async () => {
  await openGameDetail('Bluebonnet Bucks');

  expect(screen.getByTestId('top-prize-card')).toHaveTextContent(
    /1 in 4\.00.*1 in 19\.38.*79¢ back/,
  );
});

test('shows the current and printed odds of a tier', async () => {
  await openGameDetail('Bluebonnet Bucks');

  expect(screen.getByTestId('prize-tier-500')).toHaveTextContent(/1 in 252printed 1 in 500$/);
});

test('shows no current odds for a tier with no prize remaining', async () => {
  await openGameDetail('Last Call');

  expect(screen.getByTestId('prize-tier-500')).toHaveTextContent(/0of 2None left/);
});

test('shows "Not published" for the odds of a game without overall odds', async () => {
  await openGameDetail('Mystery Odds');

  expect(screen.getByTestId('prize-tier-500')).toHaveTextContent(/Not published$/);
});

test('shows the odds of the chosen amount or more', async () => {
  await openGameDetail('Bluebonnet Bucks');

  await pressButton('$20');

  expect(screen.getByTestId('amount-odds-card')).toHaveTextContent(
    /Winning \$20 or more.*1 in 19\.38/,
  );
});

test('shows the claim deadline of a closing game', async () => {
  await openGameDetail('Last Call');

  expect(screen.getByLabelText('Last day to claim: Jan 11, 2027')).toBeVisible();
});

test('shows the score and its parts to Platinum', async () => {
  await openGameDetail('Bluebonnet Bucks', 'platinum');

  expect(screen.getByTestId('score-card')).toHaveTextContent(
    /90 of 100.*40\.0 of 40.*40\.0 of 40.*10\.0 of 20/,
  );
});

test('shows Gold the upgrade prompt in place of the score', async () => {
  await openGameDetail('Bluebonnet Bucks', 'gold');

  expect(screen.getByText('Included in Platinum')).toBeVisible();
  expect(screen.queryByTestId('score-card')).toBeNull();
});

test('draws the chart of a history in which every count is 0', async () => {
  await openGameDetail('Last Call');

  fireEvent(await screen.findByTestId('history-plot'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  expect(
    screen.getByLabelText('Top prizes left: 0 on May 31, 2026, and 0 on Jun 1, 2026.'),
  ).toBeVisible();
});

test('shows an empty state for a history of one day', async () => {
  await openGameDetail('First Day');

  expect(
    await screen.findByText('The chart appears once we have two days of counts.'),
  ).toBeVisible();
});

test('pages through the stores of a game that Silver includes', async () => {
  await openGameDetail('Many Winners', 'silver');

  await pressButton('Show more');

  await screen.findByText('Corner Mart 0');
  await screen.findByText('Corner Mart 1');
  expect(screen.getAllByText(/^Corner Mart/)).toHaveLength(CLAIM_COUNT);
});

test('explains the calculations', async () => {
  await openGameDetail('Bluebonnet Bucks');

  await pressButton(/How we calculate this/);

  expect(await screen.findByText(/The state does not report sales/)).toBeVisible();
});

test('shows the stored figures while offline', async () => {
  const app = await renderApp({ account: await createTestAccount({ tier: 'gold' }) });
  await screen.findByText('Bluebonnet Bucks');
  await app.setAirplaneMode(true);

  await openGame('Bluebonnet Bucks');

  await screen.findByText(/Could not load the history/);
  expect(screen.getByTestId('prize-tier-500')).toHaveTextContent(/1 in 252/);
});

describe('a closed game', () => {
  beforeEach(async () => {
    await renderApp({ account: await createTestAccount({ tier: 'gold' }) });
    await enterText('Search name or number', '1006');
    await openGame('Sundown');
    await screen.findByText('Game facts');
  });

  test('shows the date of its last counts', () => {
    expect(screen.getByText(/^Counts stop at May 31, 2026/)).toBeVisible();
  });

  test('does not label its odds as current', () => {
    expect(screen.getByTestId('amount-odds-card')).toHaveTextContent(/Last odds/);
  });
});
