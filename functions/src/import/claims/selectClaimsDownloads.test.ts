import { addDays, countDaysBetween } from '@prizetally/domain/dates';
import { getClaimDeadline } from '@prizetally/domain/game';
import { buildGameWithTopPrizes } from '../../../../tests/support/applyReports';
import { selectClaimsDownloads } from './selectClaimsDownloads';

const CLOSE_DATE = '2026-06-02';
const CLOSED_GAMES = [1001, 1002, 1003, 1004, 1005, 1006, 1007].map((gameNumber) =>
  buildGameWithTopPrizes(1, { gameNumber, status: 'closed', closeDate: CLOSE_DATE }),
);

/** Returns the dates on which a year of daily runs downloads the game's file. */
function listDownloadDates(game) {
  const dates = [];
  for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
    const asOfDate = addDays(CLOSE_DATE, dayIndex);
    const games = selectClaimsDownloads({ asOfDate, games: [game] }, [], {
      [game.id]: dates.at(-1),
    });
    if (games.length > 0) dates.push(asOfDate);
  }
  return dates;
}

test.each([
  { remaining: 2, claims: [], expectedCount: 0 },
  { remaining: 1, claims: [{ gameId: '1002' }], expectedCount: 1 },
  { remaining: 1, claims: [{ gameId: '1001' }], expectedCount: 0 },
])(
  'selects an open game only while it lacks claims: %j',
  ({ remaining, claims, expectedCount }) => {
    const gameState = { asOfDate: '2026-06-01', games: [buildGameWithTopPrizes(remaining)] };

    expect(selectClaimsDownloads(gameState, claims, {})).toHaveLength(expectedCount);
  },
);

test('selects a closed game every seventh day', () => {
  const dates = listDownloadDates(CLOSED_GAMES[0]);

  const intervals = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));

  expect(new Set(intervals)).toEqual(new Set([7]));
});

test('spreads closed games over the week', () => {
  expect(new Set(CLOSED_GAMES.map((game) => listDownloadDates(game)[0])).size).toBe(7);
});

test.each(CLOSED_GAMES)('selects game $id once from its claim deadline on', (game) => {
  expect(listDownloadDates(game).filter((date) => date >= getClaimDeadline(game))).toHaveLength(1);
});

test('catches up on weekly downloads that were missed', () => {
  const gameState = { asOfDate: '2026-06-20', games: CLOSED_GAMES };

  expect(selectClaimsDownloads(gameState, [], {})).toEqual(CLOSED_GAMES);
});
