import type { Game } from '@prizetally/domain/game';
import { sumValues } from '../collections';
import { isLowerBetter, METRICS } from '../metrics/metricTable';
import type { GameQuery, Sort } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { getMetricValue, selectGames, type ExecutionContext } from './selectGames';

export interface GameResult {
  subject: 'games';
  query: GameQuery;
  /** Every match. A ranking omits the games that lack its metric. */
  games: Game[];
  /** The sum or average of the first metric; null when no game has it. */
  aggregateValue: number | null;
  /** The position of a single named game in the ranking that query.sort asks for. */
  rank: { position: number; gameCount: number; leader: Game } | null;
}

/** The sort is stable, so ties stay in the order of gameNumber. */
function sortGames(games: Game[], { metric, direction }: Sort, records: RestrictedRecords): Game[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return games
    .flatMap((game) => {
      const value = getMetricValue(game, metric, records);
      return value === null ? [] : [{ game, value }];
    })
    .sort((a, b) => sign * (a.value - b.value))
    .map(({ game }) => game);
}

/**
 * An answer shows only the first games, so a figure that was asked for puts its best values first,
 * and a date the nearest.
 */
function findDefaultSort(games: Game[], { metrics, selection }: GameQuery): Sort | undefined {
  const requestedMetric = metrics.find(
    ({ id }) =>
      id !== 'price' &&
      METRICS[id].unit !== 'date' &&
      !selection.filters.some(({ metric }) => metric.id === id),
  );
  if (requestedMetric) {
    return {
      metric: requestedMetric,
      direction: isLowerBetter(requestedMetric.id) ? 'ascending' : 'descending',
    };
  }
  const metric = metrics.find(({ id }) => METRICS[id].unit === 'date');
  if (!metric) return undefined;
  const isPast = metric.id === 'startDate' || games.every((game) => game.status === 'closed');
  return {
    metric,
    direction: isPast && metric.id !== 'claimDeadline' ? 'descending' : 'ascending',
  };
}

/** A total lists its largest parts first. */
function orderList(games: Game[], query: GameQuery, records: RestrictedRecords): Game[] {
  const { metrics, aggregate } = query;
  if (aggregate === 'sum' && metrics[0]) {
    return sortGames(games, { metric: metrics[0], direction: 'descending' }, records);
  }
  const sort = findDefaultSort(games, query);
  return sort ? [...new Set([...sortGames(games, sort, records), ...games])] : games;
}

function calculateAggregate(
  games: Game[],
  query: GameQuery,
  records: RestrictedRecords,
): number | null {
  const [metric] = query.metrics;
  const values = games.flatMap((game) => (metric && getMetricValue(game, metric, records)) ?? []);
  if (values.length === 0) return null;
  return sumValues(values) / (query.aggregate === 'average' ? values.length : 1);
}

function findRank(games: Game[], query: GameQuery, context: ExecutionContext): GameResult['rank'] {
  const [game] = games;
  if (!query.sort || !game || games.length > 1) return null;
  const peers = selectGames({ ...query.selection, namedGameIds: [] }, context);
  const ranking = sortGames(peers, query.sort, context.records);
  const { metric } = query.sort;
  const values = ranking.map((peer) => getMetricValue(peer, metric, context.records));
  // Games with equal values share a position.
  const position = values.indexOf(getMetricValue(game, metric, context.records)) + 1;
  return ranking.includes(game)
    ? { position, gameCount: ranking.length, leader: ranking[0] ?? game }
    : null;
}

export function executeGameQuery(query: GameQuery, context: ExecutionContext): GameResult {
  const { records } = context;
  const matches = selectGames(query.selection, context);
  const result = {
    subject: 'games',
    query,
    aggregateValue: calculateAggregate(matches, query, records),
  } as const;
  if (query.selection.namedGameIds.length > 0) {
    return { ...result, games: matches, rank: findRank(matches, query, context) };
  }
  const games = query.sort
    ? sortGames(matches, query.sort, records)
    : orderList(matches, query, records);
  return { ...result, games, rank: null };
}
