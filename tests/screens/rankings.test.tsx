import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressText } from '../support/alertActions';
import { buildGame } from '../support/buildGame';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { openGame, pressButton } from '../support/userActions';

async function renderRankings(tier = 'platinum') {
  await renderApp({ account: await createTestAccount({ tier }) });
  await pressText('Rankings');
}

function listRankedGameIds() {
  return screen
    .queryAllByTestId(/^ranking-/)
    .map(({ props }) => props.testID.replace('ranking-', ''));
}

function getCheckbox(gameId) {
  return screen.getByLabelText(new RegExp(`^Compare .* #${gameId}$`));
}

function selectGames(...gameIds) {
  gameIds.forEach((gameId) => fireEvent.press(getCheckbox(gameId)));
}

function readComparison() {
  return screen.getAllByTestId('comparison-row').map((row) =>
    within(row)
      .getAllByText(/./)
      .map(({ props }) => props.children),
  );
}

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } }));
}

beforeEach(() => setFontScale(1));

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    asOfDate: '2026-06-01',
    games: [
      buildGame(),
      buildTopPrizeGame(0, { gameNumber: 1002, name: 'Cactus Cash' }),
      buildTopPrizeGame(1, {
        gameNumber: 1003,
        name: 'Gusher',
        price: 10,
        topPrizeAmount: 1e6,
        overallOdds: null,
      }),
      buildGame({ gameNumber: 1004, name: 'Promotion', isPromotional: true }),
      buildGame({ gameNumber: 1005, name: 'Sundown', status: 'closed', closeDate: '2026-05-20' }),
      buildTopPrizeGame(3, { gameNumber: 1006, name: 'Comet', price: 10, startDate: '2024-01-01' }),
    ],
  });
});

test('ranks only the games on sale, by score and then by remaining value', async () => {
  await renderRankings();
  expect(listRankedGameIds()).toEqual(['1001', '1006', '1003', '1002']);
  expect(screen.getByTestId('ranking-1001')).toHaveTextContent(/#1001 · \$590\$1\.98K$/);

  await pressButton('Sort by prize money left');

  expect(listRankedGameIds()).toEqual(['1003', '1006', '1001', '1002']);
});

test('filters by price and keeps the selection', async () => {
  await renderRankings();
  selectGames('1001');

  await pressButton('$10');
  selectGames('1003');

  expect(listRankedGameIds()).toEqual(['1006', '1003']);
  expect(screen.getByLabelText('Compare 2 games')).toBeEnabled();
});

test('a row opens Game Detail', async () => {
  await renderRankings();

  await openGame('Gusher');

  expect(await screen.findByTestId('score-card')).toBeOnTheScreen();
});

test('disables a fourth checkbox until the selection is cleared', async () => {
  await renderRankings();
  selectGames('1001', '1002', '1003');
  expect(getCheckbox('1006')).toBeDisabled();

  await pressButton('Clear');

  expect(getCheckbox('1006')).toBeEnabled();
});

test('compares three games on every headline figure', async () => {
  await renderRankings();
  selectGames('1001', '1002', '1003');

  await pressButton('Compare 3 games');

  expect(readComparison()).toEqual([
    ['Score', '90', '20', '37'],
    ['Top prize', '$500', '$500', '$1M'],
    ['Top prizes left', '2 of 2', '0 of 4', '1 of 4'],
    ['Share of top prizes left', '100%', '0%', '25%'],
    ['Odds of the top prize (est.)', '1 in 252', 'None left', 'Not published'],
    ['Odds of any prize', '1 in 4.00', '1 in 4.00', 'Not published'],
    ['Odds of a profit (est.)', '1 in 19.38', '1 in 20.67', 'Not published'],
    ['Back per $1 (est.)', '79¢', '40¢', 'Not published'],
    ['Prize money left', '$1.98K', '$980', '$1M'],
    ['Tickets sold (est.)', '50%', '51%', '50%'],
    ['Tickets left (est.)', '504', '496', 'Not published'],
    ['Start date', 'Jun 1, 2025', 'Jun 1, 2025', 'Jun 1, 2025'],
    ['Close date', 'Not announced', 'Not announced', 'Not announced'],
    ['Counts as of', 'Jun 1, 2026', 'Jun 1, 2026', 'Jun 1, 2026'],
  ]);
});

test('gives each game a labeled line at a font scale of 2', async () => {
  setFontScale(2);
  await renderRankings();
  selectGames('1001', '1002');

  await pressButton('Compare 2 games');

  expect(readComparison()[0]).toEqual([
    'Score',
    'Bluebonnet Bucks · #1001 · $5',
    '90',
    'Cactus Cash · #1002 · $5',
    '20',
  ]);
});

test('shows Gold the upgrade prompt and no ranking', async () => {
  await renderRankings('gold');

  expect(screen.getByText('Included in Platinum')).toBeOnTheScreen();
  expect(listRankedGameIds()).toEqual([]);
});
