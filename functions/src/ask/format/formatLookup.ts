import { CLAIM_PERIOD_DAYS, isOpenGame, type Game } from '@prizetally/domain/game';
import { removeDuplicates } from '../collections';
import type { GameResult } from '../execute/executeGameQuery';
import { getMetricValue } from '../execute/selectGames';
import type { MetricId } from '../metrics/metricTable';
import type { Metric } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { describeMetric, formatCell } from './describeMetric';
import { describeConditions, describePlanLimit } from './describeSelection';
import { markBold, MAX_ROW_COUNT, type Draft, type Row } from './draft';
import { listMetricNotes, removeDuplicateMetrics, STATEWIDE_NOTE } from './metricNotes';
import { suggestForGame } from './suggestions';
import { describeSort, formatGameName, formatNounCount, formatValue } from './wording';

const SUMMARY_METRICS: Metric[] = [
  { id: 'price' },
  { id: 'topPrizesRemaining' },
  { id: 'overallOdds' },
  { id: 'closeDate' },
];

/** The figures that complete another, shown when the answer has room. */
const RELATED_METRICS: Partial<Record<MetricId, MetricId[]>> = {
  overallOdds: ['profitOdds'],
  profitOdds: ['overallOdds'],
  topPrizeOdds: ['printedTopPrizeOdds'],
  printedTopPrizeOdds: ['topPrizeOdds'],
  printedPrizeOdds: ['prizeOdds'],
  largestRemainingPrize: ['topPrizesRemaining'],
  percentTopPrizesRemaining: ['topPrizesRemaining'],
  percentTopPrizesClaimed: ['topPrizesRemaining'],
  ticketsRemaining: ['percentSold'],
  ticketsSold: ['percentSold'],
  percentSold: ['ticketsRemaining'],
  percentRemaining: ['percentSold'],
  packSize: ['packCost', 'packGuarantee'],
  packCost: ['packSize', 'packGuarantee'],
  packGuarantee: ['packCost', 'packSize'],
  closeDate: ['claimDeadline'],
  claimDeadline: ['closeDate'],
};
const MAX_FIGURE_COUNT_WITH_RELATED = 2;

function addRelatedMetrics(metrics: Metric[], games: Game[]): Metric[] {
  if (metrics.length * games.length > MAX_FIGURE_COUNT_WITH_RELATED) return metrics;
  const relatedMetrics = metrics.flatMap(
    (metric) => RELATED_METRICS[metric.id]?.map((id) => ({ ...metric, id })) ?? [],
  );
  return removeDuplicateMetrics([...metrics, ...relatedMetrics]);
}

function describeGame(game: Game, metrics: Metric[], records: RestrictedRecords): Row {
  const statusMetrics: Metric[] = isOpenGame(game) ? [] : [{ id: 'closeDate' }];
  const predicates = removeDuplicates([
    ...[...metrics, ...statusMetrics].map((metric) => describeMetric(game, metric, records)),
    ...(game.isPromotional ? ['is not on the state’s list of games on sale'] : []),
  ]);
  return { text: `${formatGameName(game)} ${predicates.join('. It ')}.`, gameId: game.id };
}

/** Names the game that the question's comparison asks for, unless there is a tie. */
function describeLeader(
  { games, query: { sort } }: GameResult,
  records: RestrictedRecords,
): string {
  if (!sort || games.length < 2) return '';
  const values = games.map((game) => getMetricValue(game, sort.metric, records));
  const findExtreme = sort.direction === 'ascending' ? Math.min : Math.max;
  const leadingValue = findExtreme(...values.filter((value) => value !== null));
  const [leader, ...tiedGames] = games.filter((_, index) => values[index] === leadingValue);
  if (!leader || tiedGames.length > 0) return '';
  return `${formatGameName(leader)} has the ${describeSort(sort).toLowerCase()}.`;
}

function describeRank({ rank, query }: GameResult, records: RestrictedRecords): string {
  if (!rank || !query.sort) return '';
  const peers = `${formatNounCount(rank.gameCount, 'game')} on sale${describeConditions(query.selection, records)}`;
  const position = markBold(`number ${rank.position}`);
  const leaderValue = formatCell(rank.leader, query.sort.metric, records, { hasLabel: false });
  return [
    `For the ${describeSort(query.sort).toLowerCase()}, it is ${position} of ${peers}.`,
    rank.position > 1 && `${formatGameName(rank.leader)} is first: ${leaderValue}.`,
    describePlanLimit(records),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatLookup(result: GameResult, records: RestrictedRecords): Draft {
  const { query, games, aggregateValue } = result;
  const askedMetrics = removeDuplicateMetrics(
    query.metrics.length > 0 ? query.metrics : SUMMARY_METRICS,
  );
  const metrics = addRelatedMetrics(askedMetrics, games);
  const hasSharedName = new Set(games.map(({ name }) => name.toLowerCase())).size < games.length;
  const lacksDeadline =
    askedMetrics.some(({ id }) => id === 'claimDeadline') && games.some((game) => !game.closeDate);
  const total =
    query.aggregate === 'sum' &&
    aggregateValue !== null &&
    metrics[0] &&
    formatValue(aggregateValue, metrics[0]);
  return {
    outcome: 'answer',
    lead:
      games.length > MAX_ROW_COUNT
        ? `You asked about ${games.length} games. Here are the first:`
        : '',
    rows: games.map((game) => describeGame(game, metrics, records)),
    notes: [
      total ? `Together: ${markBold(total)}.` : '',
      describeLeader(result, records),
      hasSharedName && 'Games share that name, so check the number on your ticket.',
      describeRank(result, records),
      lacksDeadline && `Prizes can be claimed for ${CLAIM_PERIOD_DAYS} days after a game closes.`,
      query.hasLocation && STATEWIDE_NOTE,
      ...listMetricNotes(metrics),
    ],
    suggestions: suggestForGame(games[0], metrics),
  };
}
