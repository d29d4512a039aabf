import type { ClaimSummary } from '@prizetally/domain/claim';
import { addDays, countDaysBetween, type IsoDate } from '@prizetally/domain/dates';
import { CLAIM_PERIOD_DAYS, isOpenGame, type Game } from '@prizetally/domain/game';
import { countClaimedTopPrizes, type GameState } from '../games/gameState';
import type { ClaimsReport } from './applyClaimsReports';

const DAYS_PER_WEEK = 7;
const EPOCH_DATE = '1970-01-01';

/** For each closed game, the as-of date of the last run that read its claims file. */
export type ClaimsDownloadDates = Record<string, IsoDate>;

/** Returns the latest date through asOfDate on the game's weekday, which its number selects. */
function getLastScheduledDate(game: Game, asOfDate: IsoDate): IsoDate {
  const elapsedDays = (countDaysBetween(EPOCH_DATE, asOfDate) + game.gameNumber) % DAYS_PER_WEEK;
  return addDays(asOfDate, -elapsedDays);
}

/** The last download is the first one on or after the claim deadline, so it has the last claims. */
function isWeeklyDownloadDue(game: Game, asOfDate: IsoDate, downloadDate: IsoDate): boolean {
  const scheduledDate = getLastScheduledDate(game, asOfDate);
  const closedDayCount = countDaysBetween(game.closeDate ?? game.asOfDate, scheduledDate);
  return downloadDate < scheduledDate && closedDayCount < CLAIM_PERIOD_DAYS + DAYS_PER_WEEK;
}

/** Returns the open games that lack claims, and the closed games whose weekly download is due. */
export function selectClaimsDownloads(
  { asOfDate, games }: Pick<GameState, 'asOfDate' | 'games'>,
  claims: readonly ClaimSummary[],
  downloadDates: ClaimsDownloadDates,
): Game[] {
  const claimCounts = new Map<string, number>();
  for (const { gameId } of claims) claimCounts.set(gameId, (claimCounts.get(gameId) ?? 0) + 1);

  return games.filter((game) =>
    isOpenGame(game)
      ? (claimCounts.get(game.id) ?? 0) < countClaimedTopPrizes(game)
      : isWeeklyDownloadDue(game, asOfDate, downloadDates[game.id] ?? game.asOfDate),
  );
}

/** Returns the entries that `reports` add to ClaimsDownloadDates. */
export function buildDownloadDates(
  reports: readonly ClaimsReport[],
  asOfDate: IsoDate,
): ClaimsDownloadDates {
  const closedGameReports = reports.filter(({ game }) => !isOpenGame(game));
  return Object.fromEntries(closedGameReports.map(({ game }) => [game.id, asOfDate]));
}
