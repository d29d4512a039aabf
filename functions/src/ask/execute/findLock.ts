import { getSilverPrices, hasFeature } from '@prizetally/domain/access';
import { isGameOnSale, type CatalogGame } from '@prizetally/domain/game';
import { satisfiesCondition } from '../metrics/condition';
import type { DataQuery, GameSelection } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { matchesNameFilters } from './selectGames';

export type Lock =
  { reason: 'ask' | 'score' | 'map' | 'otherPrices' } | { reason: 'game'; game: CatalogGame };

function usesScore(query: DataQuery): boolean {
  const metrics = query.selection.filters.map(({ metric }) => metric);
  if (query.subject === 'games') metrics.push(...query.metrics);
  return metrics.some(({ id }) => id === 'score');
}

/** Silver sees the stores of its own games, as on Game Detail, and no search by area. */
function searchesStores(query: DataQuery): boolean {
  if (query.subject !== 'claims') return false;
  const { locations, selection } = query;
  const hasGames = selection.namedGameIds.length > 0 || selection.isFavoritesOnly;
  return !hasGames || locations.some(({ kind }) => kind !== 'storeName');
}

/** A range such as "under $10" is answered for the plan's own prices; "$10 games" is not. */
function asksForLockedPrices(selection: GameSelection, records: RestrictedRecords): boolean {
  const unlockedPrices = getSilverPrices(records.access);
  const conditions = selection.filters
    .filter(({ metric, referenceGameId }) => metric.id === 'price' && !referenceGameId)
    .map(({ condition }) => condition);
  const listsLockedPrice = conditions.some(
    ({ operator, isNegated, values }) =>
      operator === 'oneOf' && !isNegated && values.some((price) => !unlockedPrices.includes(price)),
  );
  const coversUnlockedPrice = unlockedPrices.some((price) =>
    conditions.every((condition) => satisfiesCondition(price, condition)),
  );
  const games = [...records.names.catalogGamesById.values()].filter(
    (game) => isGameOnSale(game) && matchesNameFilters(game.id, selection),
  );
  const areAllLocked = games.length > 0 && games.every(({ id }) => !records.gamesById.has(id));
  return listsLockedPrice || !coversUnlockedPrice || areAllLocked;
}

/** Returns why the tier excludes `query`. The records hold no locked figure whatever this returns. */
export function findLock(query: DataQuery, records: RestrictedRecords): Lock | null {
  const { access, gamesById, names } = records;
  if (query.subject === 'tickets') return null;
  if (usesScore(query) && !hasFeature(access, 'score')) return { reason: 'score' };
  if (hasFeature(access, 'allGames')) return null;

  const { namedGameIds, filters } = query.selection;
  const gameIds = [...namedGameIds, ...filters.flatMap((filter) => filter.referenceGameId ?? [])];
  const game = names.catalogGamesById.get(gameIds.find((id) => !gamesById.has(id)) ?? '');
  if (game) return { reason: 'game', game };
  if (searchesStores(query)) return { reason: 'map' };
  const isLocked = namedGameIds.length === 0 && asksForLockedPrices(query.selection, records);
  return isLocked ? { reason: 'otherPrices' } : null;
}
