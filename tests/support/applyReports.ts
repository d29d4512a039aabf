import { applyPrizeReport } from '../../functions/src/import/games/applyPrizeReport';
import { buildGame } from './buildGame';

/** Returns the default game with the given counts in its top tier. */
export function buildGameWithTopPrizes(
  remaining: number,
  { amount = 500, total = 2, ...overrides } = {},
) {
  const [, ...lowerTiers] = buildGame().prizeTiers;
  return buildGame({
    prizeTiers: [{ amount, total, remaining }, ...lowerTiers],
    ...overrides,
  });
}

export function buildGameList(asOfDate: string, games) {
  const entries = games
    .filter((game) => !game.isPromotional)
    .map(({ gameNumber, startDate }) => [gameNumber, { startDate, detailLink: null }]);
  return { asOfDate, gamesByNumber: new Map(entries) };
}

/** Returns the parsed report of `games` with the list of the same date. */
export function buildReportInput(
  asOfDate: string,
  games,
  { invalidGameNumbers = [], ...overrides } = {},
) {
  const reportedGames = games.map(({ gameNumber, name, price, closeDate, prizeTiers }) => ({
    gameNumber,
    name,
    price,
    closeDate,
    prizeTiers,
  }));
  return {
    report: { asOfDate, games: reportedGames, invalidGameNumbers, warnings: [] },
    gameList: buildGameList(asOfDate, games),
    gameDetails: [],
    ...overrides,
  };
}

/** Applies the inputs in order, from no state. Returns the last result and its first game. */
export function applyReports(...inputs) {
  let result;
  for (const input of inputs) result = applyPrizeReport(result?.gameState ?? null, input);
  return { ...result, game: result.gameState.games[0] };
}
