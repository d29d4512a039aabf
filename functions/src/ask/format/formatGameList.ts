import { formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import type { GameResult } from '../execute/executeGameQuery';
import type { GameQuery, GameSelection, Metric } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { formatCell } from './describeMetric';
import { describeConditions, describePlanLimit } from './describeSelection';
import { markBold, MAX_ROW_COUNT, type Draft, type Row } from './draft';
import { listMetricNotes, removeDuplicateMetrics, STATEWIDE_NOTE } from './metricNotes';
import { suggestForGame } from './suggestions';
import {
  capitalizeText,
  describeSort,
  formatNounCount,
  formatValue,
  getMetricLabel,
} from './wording';

const DEFAULT_METRIC: Metric = { id: 'topPrizesRemaining' };
/** Any figure of a pack is shown with these. */
const PACK_METRICS: Metric[] = [{ id: 'packCost' }, { id: 'packSize' }];
/** Five rows of this length leave room for the lead and the notes. */
const MAX_ROWS_LENGTH = 450;

const STATUS_LABELS: Record<GameSelection['status'], string> = {
  onSale: ' on sale',
  closed: ' that closed',
  any: ', open or closed',
};

function describeLead(
  { query, games, aggregateValue }: GameResult,
  records: RestrictedRecords,
): string {
  const { selection, sort, aggregate, metrics } = query;
  const count = formatNounCount(games.length, selection.isFavoritesOnly ? 'favorite' : 'game');
  const status =
    selection.isFavoritesOnly && selection.status !== 'closed'
      ? ''
      : STATUS_LABELS[selection.status];
  // Every closed game has a close date.
  const filters = selection.filters.filter(
    ({ condition }) => selection.status !== 'closed' || condition.operator !== 'known',
  );
  const scope = `${status}${describeConditions({ ...selection, filters }, records)}`;
  if (games.length === 0) {
    const metric = sort ? ` with a figure for ${getMetricLabel(sort.metric)}` : '';
    return `I found ${markBold(count.replace('0', 'no'))}${scope}${metric}.`;
  }
  if (sort) return `${describeSort(sort)} among ${count}${scope}:`;

  const ending = games.length > MAX_ROW_COUNT ? ', including:' : ':';
  if (aggregate && aggregate !== 'count' && aggregateValue !== null && metrics[0]) {
    const label = capitalizeText(
      `${aggregate === 'sum' ? 'total' : 'average'} ${getMetricLabel(metrics[0])}`,
    );
    return `${label}: ${markBold(formatValue(aggregateValue, metrics[0]))} across ${count}${scope}${ending}`;
  }
  return `I found ${markBold(count)}${scope}${ending}`;
}

function listShownMetrics({ sort, metrics, selection }: GameQuery): Metric[] {
  const shownMetrics = removeDuplicateMetrics([
    ...(sort ? [sort.metric] : []),
    ...metrics,
    ...selection.filters.map(({ metric }) => metric),
    ...(metrics.some(({ id }) => id.startsWith('pack')) ? PACK_METRICS : []),
  ]).filter(({ id }) => id !== 'price');
  return shownMetrics.length > 0 ? shownMetrics : [DEFAULT_METRIC];
}

/** Shows as many of `metrics` as fit. */
export function formatGameRows(
  games: readonly Game[],
  metrics: readonly Metric[],
  records: RestrictedRecords,
  { isSorted }: { isSorted: boolean },
): Row[] {
  const rows = games.slice(0, MAX_ROW_COUNT).map((game) => {
    const cells = metrics.map((metric, index) =>
      formatCell(game, metric, records, { hasLabel: index > 0 || !isSorted }),
    );
    const details = [
      `#${game.gameNumber}`,
      formatDollars(game.price),
      game.status === 'closed' && 'closed',
    ];
    const text = `${game.name} (${details.filter(Boolean).join(', ')}): ${cells.join('; ')}`;
    return { text, gameId: game.id };
  });
  const isTooLong = rows.map((row) => row.text).join('').length > MAX_ROWS_LENGTH;
  return isTooLong && metrics.length > 1
    ? formatGameRows(games, metrics.slice(0, -1), records, { isSorted })
    : rows;
}

/** Of many games, "the cheapest" are those at the lowest price, not the first five by price. */
function listShownGames({ query: { limit, sort, selection }, games }: GameResult): Game[] {
  const showsOnePrice =
    sort?.metric.id === 'price' &&
    limit === null &&
    selection.filters.length === 0 &&
    games.length > MAX_ROW_COUNT;
  return games
    .filter(({ price }) => !showsOnePrice || price === games[0]?.price)
    .slice(0, limit ?? MAX_ROW_COUNT);
}

export function formatGameList(result: GameResult, records: RestrictedRecords): Draft {
  const { query, games } = result;
  const metrics = listShownMetrics(query);
  const shownGames = listShownGames(result);
  return {
    outcome: 'answer',
    lead: describeLead(result, records),
    rows: formatGameRows(shownGames, metrics, records, {
      isSorted: query.sort?.metric === metrics[0],
    }),
    notes: [
      shownGames.length > MAX_ROW_COUNT && 'I can list five at a time.',
      describePlanLimit(records),
      query.hasLocation && STATEWIDE_NOTE,
      ...listMetricNotes(metrics),
    ],
    suggestions: suggestForGame(games[0], metrics),
  };
}
