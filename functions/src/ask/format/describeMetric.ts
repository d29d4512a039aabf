import { formatCount, formatDollars } from '@prizetally/domain/format';
import { isOpenGame, type Game, type PrizeTier } from '@prizetally/domain/game';
import { getMetricValue } from '../execute/selectGames';
import { toDayNumber } from '../metrics/condition';
import { METRICS, type MetricId } from '../metrics/metricTable';
import { getAmountCondition, mergePrizeTiers, TOP_PRIZE } from '../metrics/prizeSelector';
import type { Metric } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { markBold } from './draft';
import { describePrizes, formatValue, getMetricLabel } from './wording';

interface Figure {
  game: Game;
  /** The formatted value. */
  value: string;
  /** The selected tiers, or the top tier for a top prize metric, and their description. */
  tier: PrizeTier;
  prizes: string;
  isPast: boolean;
}

type Wording = (figure: Figure) => string;

const countRemaining: Wording = ({ tier, prizes }) =>
  `${markBold(`${formatCount(tier.remaining)} of ${formatCount(tier.total)}`)} ${prizes} left`;
const countClaimed: Wording = ({ value, tier, prizes }) =>
  `${value} of ${formatCount(tier.total)} ${prizes} claimed`;
const countPrinted: Wording = ({ value, prizes }) => `${value} ${prizes} printed`;

const hasRemaining: Wording = (figure) =>
  `has ${countRemaining(figure)} (${formatCount(figure.tier.total - figure.tier.remaining)} claimed)`;
const hasClaimed: Wording = (figure) =>
  `has had ${countClaimed(figure)} (${formatCount(figure.tier.remaining)} left)`;
const hasPrinted: Wording = ({ value, prizes, tier }) =>
  `started with ${value} ${prizes} (${formatCount(tier.remaining)} left)`;
const hasCurrentOdds: Wording = ({ value, prizes, tier }) =>
  `has current odds of about ${value} for its ${prizes} (${formatCount(tier.remaining)} left)`;
const hasPrintedOdds: Wording = ({ value, prizes }) =>
  `had printed odds of ${value} for its ${prizes}`;

function listPrizeLevels({ prizeTiers }: Game): string {
  return prizeTiers
    .map(
      ({ amount, remaining, total }) =>
        `${formatDollars(amount)}: ${formatCount(remaining)} of ${formatCount(total)}`,
    )
    .join('\n');
}

/** What follows the game's name in a lookup. A metric with no entry reads "has <label>: <value>". */
const PREDICATES: Partial<Record<MetricId, Wording>> = {
  price: ({ value }) => `costs ${value} a ticket`,
  topPrizeAmount: ({ value, tier }) =>
    `has a top prize of ${value} (${formatCount(tier.remaining)} of ${formatCount(tier.total)} left)`,
  largestRemainingPrize: ({ value }) => `has ${value} as its largest prize left`,
  smallestPrize: ({ value }) => `has ${value} as its smallest prize`,
  topPrizesRemaining: hasRemaining,
  topPrizesClaimed: hasClaimed,
  topPrizesTotal: hasPrinted,
  prizesRemaining: hasRemaining,
  prizesClaimed: hasClaimed,
  prizesTotal: hasPrinted,
  prizeLevels: ({ value, game }) =>
    `has ${value} prize levels. Prizes left:\n${listPrizeLevels(game)}`,
  percentTopPrizesRemaining: ({ value }) => `has ${value} of its top prizes left`,
  percentTopPrizesClaimed: ({ value }) => `has had ${value} of its top prizes claimed`,
  overallOdds: ({ value }) => `has overall odds of ${value}, break-even prizes included`,
  profitOdds: ({ value }) => `pays more than the ticket price on about ${value} tickets`,
  topPrizeOdds: hasCurrentOdds,
  prizeOdds: hasCurrentOdds,
  printedTopPrizeOdds: hasPrintedOdds,
  printedPrizeOdds: hasPrintedOdds,
  returnPerDollar: ({ value }) => `pays back about ${value} per $1 on average`,
  valueRatio: ({ value }) => `has a value ratio of ${value}`,
  remainingValue: ({ value }) => `has ${value} in prize money left`,
  claimedValue: ({ value }) => `has paid out ${value} in prizes`,
  originalValue: ({ value }) => `started with ${value} in prize money`,
  ticketsRemaining: ({ value }) => `has about ${value} tickets left`,
  ticketsSold: ({ value }) => `has sold about ${value} tickets`,
  ticketsPrinted: ({ value }) => `had about ${value} tickets printed`,
  percentSold: ({ value }) => `is about ${value} sold`,
  percentRemaining: ({ value }) => `has about ${value} of its tickets left`,
  packSize: ({ value }) => `has ${value} tickets in a pack`,
  packCost: ({ value }) => `costs ${value} a pack`,
  packGuarantee: ({ value }) => `guarantees ${value} in prizes per pack`,
  startDate: ({ value, isPast }) => `${isPast ? 'started' : 'starts'} on ${value}`,
  closeDate: ({ value, isPast }) => `${isPast ? 'closed' : 'closes'} on ${value}`,
  claimDeadline: ({ value, isPast }) =>
    isPast ? `is past its last day to claim a prize, ${value}` : `pays prizes claimed by ${value}`,
  score: ({ value }) => `has a score of ${value}`,
};

/** What a list shows for a game. A top prize's amount always stands beside its count or odds. */
const CELLS: Partial<Record<MetricId, Wording>> = {
  topPrizeAmount: ({ value, tier }) => `${value} top prize (${formatCount(tier.remaining)} left)`,
  topPrizesRemaining: countRemaining,
  topPrizesClaimed: countClaimed,
  topPrizesTotal: countPrinted,
  topPrizeOdds: ({ value, tier }) => `${value} for ${formatDollars(tier.amount)}`,
  printedTopPrizeOdds: ({ value, tier }) => `${value} for ${formatDollars(tier.amount)}`,
};

/** Returns the figure with an empty `value` when the game lacks the metric. */
function getFigure(game: Game, metric: Metric, records: RestrictedRecords): Figure {
  const value = getMetricValue(game, metric, records);
  const isTopPrize = /topPrize/i.test(metric.id);
  const condition = metric.prizes && getAmountCondition(game, metric.prizes);
  return {
    game,
    value: value === null ? '' : markBold(formatValue(value, metric)),
    tier: mergePrizeTiers(game, isTopPrize ? TOP_PRIZE : metric.prizes),
    prizes: isTopPrize
      ? `${formatDollars(game.topPrizeAmount)} top prizes`
      : describePrizes(condition?.values.length ? { kind: 'amount', condition } : metric.prizes),
    isPast: value !== null && value <= toDayNumber(records.asOfDate),
  };
}

/** Says what the game has in place of the figure; empty when it has the figure. */
function describeAbsence(figure: Figure, metric: Metric): string {
  const { game, value, tier, prizes } = figure;
  if (tier.total === 0) return `${markBold('no')} ${prizes} in its prize table`;
  if (value) return '';
  if (METRICS[metric.id].unit === 'odds' && tier.remaining === 0) {
    return `${countRemaining(figure)}, so no chance of one`;
  }
  if (['closeDate', 'claimDeadline'].includes(metric.id) && isOpenGame(game)) {
    return markBold('no close date yet');
  }
  return metric.id === 'score'
    ? markBold('no score')
    : `${getMetricLabel(metric)} listed as ${markBold('Not published')}`;
}

export function describeMetric(game: Game, metric: Metric, records: RestrictedRecords): string {
  const figure = getFigure(game, metric, records);
  const absence = describeAbsence(figure, metric);
  if (figure.tier.total === 0)
    return `has ${absence}, whose top prize is ${formatDollars(game.topPrizeAmount)}`;
  if (absence) return `has ${absence}`;
  return PREDICATES[metric.id]?.(figure) ?? `has ${getMetricLabel(metric)}: ${figure.value}`;
}

export function formatCell(
  game: Game,
  metric: Metric,
  records: RestrictedRecords,
  { hasLabel }: { hasLabel: boolean },
): string {
  const figure = getFigure(game, metric, records);
  const labeledValue = hasLabel ? `${getMetricLabel(metric)} ${figure.value}` : figure.value;
  return describeAbsence(figure, metric) || (CELLS[metric.id]?.(figure) ?? labeledValue);
}
