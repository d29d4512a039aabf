import { isGameOnSale, isOpenGame, type CatalogGame, type Game } from '@prizetally/domain/game';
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

/** In list order: games on sale, closed games, promotional games. */
const AVAILABILITY_GROUPS: ((game: CatalogGame) => boolean)[] = [
  isGameOnSale,
  (game) => !isOpenGame(game) && !game.isPromotional,
  (game) => game.isPromotional,
];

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
      getSortKey(first) - getSortKey(second) || first.gameNumber - second.gameNumber,
  );
}

/** In each group, unlocked games precede locked ones. Only a search finds closed games. */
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
    .sort((first, second) => first.price - second.price);

  const rows = [
    ...sortUnlockedGames(unlockedGames, filters, indexes).map(
      (game) => ({ type: 'unlocked', key: game.id, game }) as const,
    ),
    ...lockedGames.map((game) => ({ type: 'locked', key: game.id, game }) as const),
  ];
  return AVAILABILITY_GROUPS.flatMap((isInGroup) => rows.filter((row) => isInGroup(row.game)));
}

export function insertAdRows(gameRows: readonly GameRow[]): GameRow[] {
  return gameRows.flatMap((row, rowIndex): GameRow[] => {
    if ((rowIndex + 1) % GAME_ROWS_PER_AD !== 0) return [row];
    const adIndex = Math.floor(rowIndex / GAME_ROWS_PER_AD);
    return [row, { type: 'ad', key: `ad-${adIndex}`, adIndex }];
  });
}
