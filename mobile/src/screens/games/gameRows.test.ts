import { buildGame } from '../../../../tests/support/buildGame';
import { DEFAULT_GAME_FILTERS } from './gameFilters';
import { buildGameRows, insertAdRows } from './gameRows';

function listRowKeys({
  games,
  lockedGames = [],
  scoresByGameId = {},
  searchQuery = '',
  ...filters
}) {
  const indexById = (items) => new Map(items.map((item) => [item.id, item]));
  const indexes = {
    catalogGamesById: indexById([...games, ...lockedGames]),
    gamesById: indexById(games),
    scoresByGameId,
  };
  return buildGameRows(indexes, { ...DEFAULT_GAME_FILTERS, ...filters }, searchQuery).map(
    (row) => row.key,
  );
}

function buildTopTier(amount, total, remaining) {
  return {
    prizeTiers: [
      { amount, total, remaining },
      { amount: 5, total: 200, remaining: 100 },
    ],
  };
}

test.each([
  ['topPrizeShare', buildTopTier(500, 100, 50), buildTopTier(500, 4, 3)],
  ['topPrizeCount', buildTopTier(500, 4, 3), buildTopTier(500, 100, 50)],
  ['topPrizeAmount', buildTopTier(500, 4, 3), buildTopTier(9000, 4, 3)],
  ['overallOdds', { overallOdds: 4.5 }, { overallOdds: 3.2 }],
  ['profitOdds', buildTopTier(500, 9, 1), buildTopTier(10, 9, 9)],
  ['returnPerDollar', buildTopTier(10, 9, 9), buildTopTier(500, 9, 1)],
  ['newest', { startDate: '2025-12-31' }, { startDate: '2026-01-01' }],
  ['price', { price: 10 }, { price: 2 }],
])('sorts by %s', (sortOrder, secondFields, firstFields) => {
  const games = [
    buildGame({ gameNumber: 1, ...secondFields }),
    buildGame({ gameNumber: 2, ...firstFields }),
  ];

  expect(listRowKeys({ games, sortOrder })).toEqual(['2', '1']);
});

test('sorts by score', () => {
  const games = [buildGame({ gameNumber: 1 }), buildGame({ gameNumber: 2 })];
  const scoresByGameId = { 1: { total: 40 }, 2: { total: 80 } };

  expect(listRowKeys({ games, scoresByGameId, sortOrder: 'score' })).toEqual(['2', '1']);
});

test('sorts a game without the figure last', () => {
  const games = [buildGame({ gameNumber: 1, overallOdds: null }), buildGame({ gameNumber: 2 })];

  expect(listRowKeys({ games, sortOrder: 'overallOdds' })).toEqual(['2', '1']);
});

test('sorts a promotional game last whatever its figure', () => {
  const games = [
    buildGame({ gameNumber: 1, price: 1, isPromotional: true }),
    buildGame({ gameNumber: 2 }),
  ];

  expect(listRowKeys({ games, sortOrder: 'price' })).toEqual(['2', '1']);
});

test('omits a closed game', () => {
  expect(listRowKeys({ games: [buildGame({ status: 'closed' })] })).toEqual([]);
});

test('finds a closed game by search', () => {
  const games = [buildGame({ gameNumber: 1001, status: 'closed' })];

  expect(listRowKeys({ games, searchQuery: '#1001' })).toEqual(['1001']);
});

test('omits a game with no top prize remaining when requiresTopPrizes is set', () => {
  const games = [
    buildGame({ gameNumber: 1, ...buildTopTier(500, 2, 0) }),
    buildGame({ gameNumber: 2 }),
  ];

  expect(listRowKeys({ games, requiresTopPrizes: true })).toEqual(['2']);
});

test('omits a locked game when requiresTopPrizes is set', () => {
  expect(listRowKeys({ games: [], lockedGames: [buildGame()], requiresTopPrizes: true })).toEqual(
    [],
  );
});

test('inserts an ad after every eighth game row', () => {
  const gameRows = Array.from({ length: 17 }, () => ({ type: 'locked' }));

  const adRowIndexes = insertAdRows(gameRows).flatMap((row, index) =>
    row.type === 'ad' ? [index] : [],
  );

  expect(adRowIndexes).toEqual([8, 17]);
});

test('lists an unlocked promotional game after the locked games on sale', () => {
  const games = [buildGame({ gameNumber: 1, isPromotional: true })];

  expect(listRowKeys({ games, lockedGames: [buildGame({ gameNumber: 2 })] })).toEqual(['2', '1']);
});
