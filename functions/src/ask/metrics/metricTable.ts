import type { IsoDate } from '@prizetally/domain/dates';
import * as figures from '@prizetally/domain/figures';
import { getClaimDeadline, type Game, type PrizeTier } from '@prizetally/domain/game';
import type { Score } from '@prizetally/domain/score';
import { toDayNumber } from './condition';
import { mergePrizeTiers, TOP_PRIZE } from './prizeSelector';

export type MetricUnit = 'count' | 'dollars' | 'odds' | 'percent' | 'cents' | 'ratio' | 'date';

interface MetricInput {
  game: Game;
  /** The tiers that Metric.prizes selects, merged. */
  tier: PrizeTier;
  score: Score | undefined;
}

interface MetricDefinition {
  label: string;
  unit: MetricUnit;
  /** Returns null when the figure is not published or does not exist. */
  getValue: (input: MetricInput) => number | null;
  isEstimate?: true;
  /** Whether a sum over games means something. */
  isAdditive?: true;
}

function subtractOrNull(minuend: number | null, subtrahend: number | null): number | null {
  return minuend === null || subtrahend === null ? null : minuend - subtrahend;
}

function toDayNumberOrNull(date: IsoDate | null): number | null {
  return date === null ? null : toDayNumber(date);
}

/** Each row works in a lookup, filter, ranking, count and comparison. "{prizes}" names the tiers. */
const METRIC_TABLE = {
  price: { label: 'ticket price', unit: 'dollars', getValue: ({ game }) => game.price },
  topPrizeAmount: {
    label: 'top prize',
    unit: 'dollars',
    getValue: ({ game }) => game.topPrizeAmount,
  },
  largestRemainingPrize: {
    label: 'largest prize left',
    unit: 'dollars',
    getValue: ({ game }) => game.prizeTiers.find((tier) => tier.remaining > 0)?.amount ?? null,
  },
  smallestPrize: {
    label: 'smallest prize',
    unit: 'dollars',
    getValue: ({ game }) => game.prizeTiers.at(-1)?.amount ?? null,
  },
  topPrizesRemaining: {
    label: 'top prizes left',
    unit: 'count',
    isAdditive: true,
    getValue: ({ game }) => game.topPrizesRemaining,
  },
  topPrizesClaimed: {
    label: 'top prizes claimed',
    unit: 'count',
    isAdditive: true,
    getValue: ({ game }) => game.topPrizesTotal - game.topPrizesRemaining,
  },
  topPrizesTotal: {
    label: 'top prizes printed',
    unit: 'count',
    isAdditive: true,
    getValue: ({ game }) => game.topPrizesTotal,
  },
  percentTopPrizesRemaining: {
    label: 'share of top prizes left',
    unit: 'percent',
    getValue: ({ game }) => figures.calculatePercentTopPrizesRemaining(game),
  },
  percentTopPrizesClaimed: {
    label: 'share of top prizes claimed',
    unit: 'percent',
    getValue: ({ game }) => 100 - figures.calculatePercentTopPrizesRemaining(game),
  },
  prizesRemaining: {
    label: '{prizes} left',
    unit: 'count',
    isAdditive: true,
    getValue: ({ tier }) => tier.remaining,
  },
  prizesClaimed: {
    label: '{prizes} claimed',
    unit: 'count',
    isAdditive: true,
    getValue: ({ tier }) => tier.total - tier.remaining,
  },
  prizesTotal: {
    label: '{prizes} printed',
    unit: 'count',
    isAdditive: true,
    getValue: ({ tier }) => tier.total,
  },
  prizeLevels: {
    label: 'prize levels',
    unit: 'count',
    getValue: ({ game }) => game.prizeTiers.length,
  },
  overallOdds: { label: 'overall odds', unit: 'odds', getValue: ({ game }) => game.overallOdds },
  profitOdds: {
    label: 'odds of a profit',
    unit: 'odds',
    isEstimate: true,
    getValue: ({ game }) => figures.estimateProfitOdds(game),
  },
  topPrizeOdds: {
    label: 'current top prize odds',
    unit: 'odds',
    isEstimate: true,
    getValue: ({ game }) => figures.estimateTopPrizeOdds(game),
  },
  printedTopPrizeOdds: {
    label: 'printed top prize odds',
    unit: 'odds',
    getValue: ({ game }) => figures.calculatePrintedOdds(game, mergePrizeTiers(game, TOP_PRIZE)),
  },
  prizeOdds: {
    label: 'current odds for {prizes}',
    unit: 'odds',
    isEstimate: true,
    getValue: ({ game, tier }) => figures.estimateCurrentOdds(game, tier),
  },
  printedPrizeOdds: {
    label: 'printed odds for {prizes}',
    unit: 'odds',
    getValue: ({ game, tier }) => figures.calculatePrintedOdds(game, tier),
  },
  returnPerDollar: {
    label: 'return per $1',
    unit: 'cents',
    isEstimate: true,
    getValue: ({ game }) => figures.estimateReturnPerDollar(game),
  },
  valueRatio: {
    label: 'value ratio',
    unit: 'ratio',
    getValue: ({ game }) => figures.calculateValueRatio(game),
  },
  remainingValue: {
    label: 'prize money left',
    unit: 'dollars',
    isAdditive: true,
    getValue: ({ game }) => figures.sumRemainingValue(game),
  },
  claimedValue: {
    label: 'prize money claimed',
    unit: 'dollars',
    isAdditive: true,
    getValue: ({ game }) => figures.sumOriginalValue(game) - figures.sumRemainingValue(game),
  },
  originalValue: {
    label: 'prize money at the start',
    unit: 'dollars',
    isAdditive: true,
    getValue: ({ game }) => figures.sumOriginalValue(game),
  },
  ticketsRemaining: {
    label: 'tickets left',
    unit: 'count',
    isEstimate: true,
    isAdditive: true,
    getValue: ({ game }) => figures.estimateRemainingTickets(game),
  },
  ticketsSold: {
    label: 'tickets sold',
    unit: 'count',
    isEstimate: true,
    isAdditive: true,
    getValue: ({ game }) =>
      subtractOrNull(figures.estimateOriginalTickets(game), figures.estimateRemainingTickets(game)),
  },
  ticketsPrinted: {
    label: 'tickets printed',
    unit: 'count',
    isEstimate: true,
    isAdditive: true,
    getValue: ({ game }) => game.ticketsPrinted ?? figures.estimateOriginalTickets(game),
  },
  percentSold: {
    label: 'share of tickets sold',
    unit: 'percent',
    isEstimate: true,
    getValue: ({ game }) => figures.estimatePercentSold(game),
  },
  percentRemaining: {
    label: 'share of tickets left',
    unit: 'percent',
    isEstimate: true,
    getValue: ({ game }) => subtractOrNull(100, figures.estimatePercentSold(game)),
  },
  packSize: { label: 'tickets per pack', unit: 'count', getValue: ({ game }) => game.packSize },
  packCost: {
    label: 'pack price',
    unit: 'dollars',
    getValue: ({ game }) => (game.packSize === null ? null : game.packSize * game.price),
  },
  packGuarantee: {
    label: 'guaranteed payout per pack',
    unit: 'dollars',
    getValue: ({ game }) => game.packGuarantee,
  },
  startDate: {
    label: 'start date',
    unit: 'date',
    getValue: ({ game }) => toDayNumberOrNull(game.startDate),
  },
  closeDate: {
    label: 'close date',
    unit: 'date',
    getValue: ({ game }) => toDayNumberOrNull(game.closeDate),
  },
  claimDeadline: {
    label: 'last day to claim',
    unit: 'date',
    getValue: ({ game }) => toDayNumberOrNull(getClaimDeadline(game)),
  },
  score: { label: 'score', unit: 'count', getValue: ({ score }) => score?.total ?? null },
} satisfies Record<string, MetricDefinition>;

export type MetricId = keyof typeof METRIC_TABLE;

export const METRICS: Record<MetricId, MetricDefinition> = METRIC_TABLE;

/** Odds are "1 in X", so the smallest value is the best. */
export function isLowerBetter(metricId: MetricId): boolean {
  return METRICS[metricId].unit === 'odds';
}
