import type { MetricId } from '../metrics/metricTable';

/** The figure classifier's labels for games, and the metrics that each one stands for. */
export const FIGURE_METRICS = {
  topPrizesRemaining: [
    'topPrizesRemaining',
    'topPrizesClaimed',
    'topPrizesTotal',
    'percentTopPrizesRemaining',
    'percentTopPrizesClaimed',
  ],
  topPrizeAmount: ['topPrizeAmount'],
  largestRemainingPrize: ['largestRemainingPrize'],
  prizesRemaining: [
    'prizesRemaining',
    'prizesClaimed',
    'prizesTotal',
    'prizeLevels',
    'smallestPrize',
  ],
  overallOdds: ['overallOdds'],
  topPrizeOdds: ['topPrizeOdds', 'printedTopPrizeOdds'],
  prizeOdds: ['prizeOdds', 'printedPrizeOdds'],
  profitOdds: ['profitOdds'],
  returnPerDollar: ['returnPerDollar', 'valueRatio'],
  remainingValue: ['remainingValue', 'claimedValue', 'originalValue'],
  ticketsRemaining: ['ticketsRemaining', 'ticketsSold', 'ticketsPrinted'],
  percentSold: ['percentSold', 'percentRemaining', 'ticketsSold'],
  price: ['price'],
  startDate: ['startDate'],
  closeDate: ['closeDate', 'claimDeadline'],
  score: ['score'],
  packSize: ['packSize', 'packCost', 'packGuarantee'],
} satisfies Partial<Record<MetricId, MetricId[]>>;

export type Figure = keyof typeof FIGURE_METRICS | 'claims' | 'changes' | 'tickets';

/**
 * The labels that the classifier often gives a correctly parsed figure. It sees neither the value
 * of a number nor that a word is a city or a date.
 */
export const SIMILAR_FIGURES: Partial<Record<Figure, Figure[]>> = {
  prizeOdds: ['topPrizeOdds', 'profitOdds'],
  topPrizeOdds: ['prizeOdds'],
  prizesRemaining: ['topPrizesRemaining', 'topPrizeAmount', 'largestRemainingPrize'],
  topPrizesRemaining: ['prizesRemaining', 'topPrizeAmount'],
  topPrizeAmount: ['topPrizesRemaining'],
  claims: ['changes', 'topPrizeAmount', 'remainingValue'],
  changes: ['claims', 'topPrizesRemaining'],
};
