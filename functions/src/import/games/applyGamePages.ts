import type { IsoDate } from '@prizetally/domain/dates';
import { estimateOriginalTickets } from '@prizetally/domain/figures';
import { isOpenGame, type Game } from '@prizetally/domain/game';
import type { GameDetails } from '../parse/parseDetailPage';
import type { GameList } from '../parse/parseGameList';

const MAX_TICKET_COUNT_DEVIATION_PERCENT = 5;

/**
 * `game` must be in the report of asOfDate. Only a list of that date sets isPromotional,
 * and only for an open game, because a closed game leaves the list anyway. Any list clears it.
 */
export function applyGameList(game: Game, gameList: GameList | null, asOfDate: IsoDate): Game {
  if (!gameList) return game;
  const listedGame = gameList.gamesByNumber.get(game.gameNumber);
  const isListDecisive = gameList.asOfDate === asOfDate && isOpenGame(game);
  return {
    ...game,
    startDate: listedGame?.startDate ?? game.startDate,
    isPromotional: !listedGame && (isListDecisive || game.isPromotional),
  };
}

function findDetailWarnings(game: Game): string[] {
  const expectedCount = estimateOriginalTickets(game);
  if (expectedCount === null) return [`Game ${game.id}: its detail page states no overall odds`];
  if (game.ticketsPrinted === null) return [];

  const deviationPercent = (100 * Math.abs(game.ticketsPrinted - expectedCount)) / expectedCount;
  if (deviationPercent <= MAX_TICKET_COUNT_DEVIATION_PERCENT) return [];
  return [
    `Game ${game.id}: ${game.ticketsPrinted} tickets printed is over ` +
      `${MAX_TICKET_COUNT_DEVIATION_PERCENT}% away from TOTAL × overall odds, ` +
      `which is ${Math.round(expectedCount)}`,
  ];
}

export function applyGameDetails(
  game: Game,
  details: GameDetails | undefined,
  warnings: string[],
): Game {
  if (!details) return game;
  const detailedGame = { ...game, ...details };
  warnings.push(...findDetailWarnings(detailedGame));
  return detailedGame;
}
