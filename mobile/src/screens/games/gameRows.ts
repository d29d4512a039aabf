import { isOpenGame, type CatalogGame, type Game } from '@prizetally/domain/game';
import { searchGames } from '@prizetally/domain/gameSearch';
import { parseSearchTerms } from '@prizetally/domain/text';
import type { GameDataState } from '../../hooks/useGameData';
import type { GameFilters } from './gameFilters';
import { SORT_ORDERS } from './gameSortOrders';

const GAME_ROWS_PER_AD = 8;

export type GameRow =
  | { type: 'unlocked'; key: string; game: Game }
  | { type: 'locked'; key: string; game: CatalogGame }
  | { type: 'ad'; key: string; adIndex: number };

type GameIndexes = Pick<GameDataState, 'catalogGamesById' | 'gamesById' | 'scoresByGameId'>;

/** Games on sale come first, then closed games, then promotional games. */
function compareAvailability(first: CatalogGame, second: CatalogGame): number {
  return (
    Number(first.isPromotional) - Number(second.isPromotional) ||
    Number(isOpenGame(second)) - Number(isOpenGame(first))
  );
}

function sortUnlockedGames(
  games: Game[],
  { sortOrder }: GameFilters,
  { scoresByGameId }: GameIndexes,
): Game[] {
  const { direction, getValue } = SORT_ORDERS[sortOrder];

  function getSortKey(game: Game): number {
    const value = getValue(game, scoresByGameId[game.id]?.total ?? null);
    if (value === null) return Number.MAX_SAFE_INTEGER;
    return direction === 'ascending' ? value : -value;
  }

  return [...games].sort(
    (first, second) =>
      compareAvailability(first, second) ||
      getSortKey(first) - getSortKey(second) ||
      first.gameNumber - second.gameNumber,
  );
}

/** Returns the unlocked games, then the locked ones. Only a search finds closed games. */
export function buildGameRows(
  indexes: GameIndexes,
  filters: GameFilters,
  searchQuery: string,
): GameRow[] {
  const isSearching = parseSearchTerms(searchQuery).length > 0;
  const matches = searchGames([...indexes.catalogGamesById.values()], searchQuery)
    .filter((game) => isSearching || isOpenGame(game))
    .filter((game) => filters.price === null || game.price === filters.price);

  const unlockedGames = matches
    .flatMap((game) => indexes.gamesById.get(game.id) ?? [])
    .filter((game) => !filters.requiresTopPrizes || game.topPrizesRemaining > 0);
  // The top prizes of a locked game are unknown, so it cannot pass that filter.
  const lockedGames = matches
    .filter((game) => !filters.requiresTopPrizes && !indexes.gamesById.has(game.id))
    .sort((first, second) => compareAvailability(first, second) || first.price - second.price);

  return [
    ...sortUnlockedGames(unlockedGames, filters, indexes).map((game): GameRow => ({
      type: 'unlocked',
      key: game.id,
      game,
    })),
    ...lockedGames.map((game): GameRow => ({ type: 'locked', key: game.id, game })),
  ];
}

export function insertAdRows(gameRows: readonly GameRow[]): GameRow[] {
  return gameRows.flatMap((row, rowIndex): GameRow[] => {
    if ((rowIndex + 1) % GAME_ROWS_PER_AD !== 0) return [row];
    const adIndex = Math.floor(rowIndex / GAME_ROWS_PER_AD);
    return [row, { type: 'ad', key: `ad-${adIndex}`, adIndex }];
  });
}
