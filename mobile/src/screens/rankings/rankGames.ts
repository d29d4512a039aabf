import { sumRemainingValue } from '@prizetally/domain/figures';
import { isGameOnSale, type Game } from '@prizetally/domain/game';
import type { GameDataState } from '../../hooks/useGameData';

export const RANKING_COLUMNS = ['score', 'remainingValue'] as const;
export type RankingColumn = (typeof RANKING_COLUMNS)[number];

export interface RankedGame {
  game: Game;
  /** Null when the game has no start date. */
  score: number | null;
  remainingValue: number;
}

/** Returns the games on sale at `price` (null for any), descending by sortColumn with nulls last. */
export function rankGames(
  { gamesById, scoresByGameId }: Pick<GameDataState, 'gamesById' | 'scoresByGameId'>,
  price: number | null,
  sortColumn: RankingColumn,
): RankedGame[] {
  return [...gamesById.values()]
    .filter((game) => isGameOnSale(game) && (price === null || game.price === price))
    .map((game) => ({
      game,
      score: scoresByGameId[game.id]?.total ?? null,
      remainingValue: sumRemainingValue(game),
    }))
    .sort(
      (first, second) =>
        (second[sortColumn] ?? -1) - (first[sortColumn] ?? -1) ||
        first.game.gameNumber - second.game.gameNumber,
    );
}
