import { isGameOnSale, isOpenGame, type CatalogGame, type Game } from '@prizetally/domain/game';
import type { AskUserData } from '../askRequest';
import { satisfiesCondition, type Condition } from '../metrics/condition';
import { METRICS } from '../metrics/metricTable';
import { mergePrizeTiers } from '../metrics/prizeSelector';
import type { Filter, GameSelection, Metric } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';

export interface ExecutionContext extends AskUserData {
  records: RestrictedRecords;
}

const STATUS_PREDICATES: Record<GameSelection['status'], (game: CatalogGame) => boolean> = {
  onSale: isGameOnSale,
  closed: (game) => !isOpenGame(game) && !game.isPromotional,
  any: (game) => !game.isPromotional,
};

export function getMetricValue(
  game: Game,
  { id, prizes }: Metric,
  { scoresByGameId }: RestrictedRecords,
): number | null {
  const tier = mergePrizeTiers(game, prizes);
  return METRICS[id].getValue({ game, tier, score: scoresByGameId[game.id] });
}

/** Fills in the value of the filter's reference game, if it has one. */
export function resolveCondition(filter: Filter, records: RestrictedRecords): Condition {
  const referenceGame = records.gamesById.get(filter.referenceGameId ?? '');
  if (!referenceGame) return filter.condition;
  const value = getMetricValue(referenceGame, filter.metric, records);
  return value === null
    ? { operator: 'oneOf', values: [] }
    : { ...filter.condition, values: [value] };
}

export function matchesNameFilters(gameId: string, { nameFilters }: GameSelection): boolean {
  const included = nameFilters.filter((filter) => !filter.isExcluded);
  const matches = nameFilters.filter((filter) => filter.gameIds.includes(gameId));
  return (
    !matches.some((filter) => filter.isExcluded) && (included.length === 0 || matches.length > 0)
  );
}

function matchesFilters(
  game: Game,
  filters: readonly Filter[],
  records: RestrictedRecords,
): boolean {
  return filters.every((filter) =>
    satisfiesCondition(
      getMetricValue(game, filter.metric, records),
      resolveCondition(filter, records),
    ),
  );
}

function selectNamedGames(
  { namedGameIds, edition, editionFilters = [] }: GameSelection,
  records: RestrictedRecords,
): Game[] {
  const games = namedGameIds.flatMap((id) => records.gamesById.get(id) ?? []);
  const supersedes = (game: Game, other: Game): boolean => {
    if (game.name !== other.name) return false;
    if (!matchesFilters(other, editionFilters, records))
      return matchesFilters(game, editionFilters, records);
    if (!edition || !game.startDate || !other.startDate) return false;
    return edition === 'newest'
      ? game.startDate > other.startDate
      : game.startDate < other.startDate;
  };
  return games.filter((game) => !games.some((other) => supersedes(other, game)));
}

/** Returns the named games in the question's order, or else the matching games by gameNumber. */
export function selectGames(selection: GameSelection, context: ExecutionContext): Game[] {
  const { records, favoriteGameIds } = context;
  const { namedGameIds, isFavoritesOnly, status, filters } = selection;
  if (namedGameIds.length > 0) return selectNamedGames(selection, records);

  // A favorite that has closed is still the user's favorite.
  const hasStatus = isFavoritesOnly && status !== 'closed' ? () => true : STATUS_PREDICATES[status];
  return [...records.gamesById.values()].filter(
    (game) =>
      hasStatus(game) &&
      (!isFavoritesOnly || favoriteGameIds.includes(game.id)) &&
      matchesNameFilters(game.id, selection) &&
      matchesFilters(game, filters, records),
  );
}

export function isUnrestricted(selection: GameSelection): boolean {
  const { namedGameIds, nameFilters, filters, isFavoritesOnly, status } = selection;
  const conditionCount = namedGameIds.length + nameFilters.length + filters.length;
  return conditionCount === 0 && !isFavoritesOnly && status === 'any';
}

/** An unrestricted selection also accepts the games that the records omit. */
export function createGameIdFilter(
  selection: GameSelection,
  context: ExecutionContext,
): (gameId: string) => boolean {
  if (isUnrestricted(selection)) return () => true;
  const gameIds = new Set(selectGames(selection, context).map((game) => game.id));
  return (gameId) => gameIds.has(gameId);
}
