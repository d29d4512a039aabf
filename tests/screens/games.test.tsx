import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { getListedGameIds } from '../support/gameList';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { enterText, pressButton, selectOption } from '../support/userActions';

const TIERS_WITHOUT_TOP_PRIZES = [
  { amount: 500, total: 2, remaining: 0 },
  { amount: 5, total: 248, remaining: 100 },
];

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    asOfDate: '2026-06-01',
    games: [
      buildGame({ gameNumber: 1000, name: 'Fair Giveaway', isPromotional: true }),
      buildGame({ gameNumber: 1001, name: 'Bluebonnet Bucks' }),
      buildGame({
        gameNumber: 1002,
        name: 'Gran Lotería',
        price: 10,
        overallOdds: 3.9,
        startDate: '2026-05-20',
      }),
      buildGame({
        gameNumber: 1003,
        name: 'Last Call',
        closeDate: '2026-07-15',
        prizeTiers: TIERS_WITHOUT_TOP_PRIZES,
      }),
    ],
  });
});

async function openGames(tier = 'gold') {
  const app = await renderApp({ account: await createTestAccount({ tier }) });
  await screen.findByText('Bluebonnet Bucks');
  return app;
}

test('shows the as-of date', async () => {
  await openGames();

  expect(screen.getByText(/data as of Jun 1, 2026/i)).toBeVisible();
});

test.each([
  ['the number and overall odds', 'game-1001', '#1001 · Odds 1 in 4.00'],
  ['the new badge', 'game-1002', 'New'],
  ['the closing badge', 'game-1003', 'Closes Jul 15'],
  ['the no-top-prizes badge', 'game-1003', 'No top prizes left'],
  ['the promotional mark', 'game-1000', "Not on the state's list of games on sale"],
])('shows %s on a card', async (_description, testId, expectedText) => {
  await openGames();

  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText, { exact: false });
});

test('shows the score to Platinum', async () => {
  await openGames('platinum');

  expect(screen.getByTestId('game-1001')).toHaveTextContent(/90Score/);
});

test('shows no score to Gold', async () => {
  await openGames('gold');

  expect(screen.queryByText('Score')).toBeNull();
});

test('searches without regard to case and accents', async () => {
  await openGames();

  await enterText('Search name or number', 'LOTERIA');

  expect(getListedGameIds()).toEqual(['1002']);
});

test('sorts by the chosen order', async () => {
  await openGames();

  await pressButton('Sort games');
  await selectOption('Best odds of any prize');

  expect(getListedGameIds()).toEqual(['1002', '1001', '1003', '1000']);
});

test('clears the filters from the empty state', async () => {
  await openGames();
  await pressButton('$10');
  await enterText('Search name or number', 'bluebonnet');
  await screen.findByText('No games match these filters.');

  await pressButton('Clear filters');

  expect(getListedGameIds()).toHaveLength(4);
});

test('remembers the filters after a restart', async () => {
  const app = await openGames();
  await pressButton('$10');

  await app.restart();

  await screen.findByText('Gran Lotería');
  expect(getListedGameIds()).toEqual(['1002']);
});

test('keeps a favorite after a restart', async () => {
  const app = await openGames();
  await pressButton('Add Last Call to favorites');
  await screen.findByLabelText('Remove Last Call from favorites');

  await app.restart();

  expect(await screen.findByLabelText('Remove Last Call from favorites')).toBeVisible();
});
