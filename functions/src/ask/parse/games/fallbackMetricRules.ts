import type { MetricRule } from './metricRules';

/** Tried only when METRIC_RULES find no metric in the whole question. */
export const FALLBACK_METRIC_RULES: MetricRule[] = [
  {
    metricId: 'remainingValue',
    needs: ['total', 'left', ['highest', 'most', 'lowest', 'fewest', 'quantity']],
    unless: ['count'],
  },
  { metricId: 'largestRemainingPrize', needs: [['highest', 'best'], 'size', ['left', 'still']] },
  { metricId: 'topPrizeAmount', needs: [['highest', 'best'], 'size'], unless: ['not', 'claimed'] },
  { metricId: 'ticketsPrinted', needs: ['printed', ['highest', 'lowest']], unless: ['overall'] },
  { metricId: 'ticketsSold', needs: ['tickets', 'sold', ['most', 'fewest']] },
  {
    metricId: 'percentSold',
    needs: [
      ['sold', 'gone'],
      ['howMuch', 'most', 'fewest', 'more', 'less'],
    ],
  },
  { metricId: 'ticketsRemaining', needs: ['left', 'sold', 'howMany', 'lookup'] },
  { metricId: 'ticketsSold', needs: ['sold', 'howMany', 'lookup'] },
  { metricId: 'remainingValue', needs: [['howMuch', 'total'], 'not', 'claimed', 'lookup'] },
  { metricId: 'claimedValue', needs: ['howMuch', 'claimed'] },
  { metricId: 'topPrizesClaimed', needs: [['claimed', 'gone'], 'lookup'] },
  { metricId: 'ticketsRemaining', needs: ['howMany', 'tickets', 'lookup'] },
  { metricId: 'ticketsRemaining', needs: ['tickets', ['onSale', 'still'], ['most', 'fewest']] },
  { metricId: 'ticketsRemaining', needs: ['howMany', 'tickets', 'still', 'total'] },
  { metricId: 'ticketsRemaining', needs: ['tickets', 'exactly', ['lookup', 'fewest']] },
  { metricId: 'remainingValue', needs: ['total', 'left', 'lookup'], unless: ['howMany'] },
  { metricId: 'topPrizesRemaining', needs: ['left', 'lookup'] },
  { metricId: 'overallOdds', needs: [['win', 'breakEven', 'overall']], unless: ['when'] },
  { metricId: 'price', needs: [['howMuch', 'cheapest', 'priciest'], 'lookup'] },
  { metricId: 'startDate', needs: [['newest', 'oldest'], 'lookup'] },
  { metricId: 'closeDate', needs: [['onSale', 'still', 'sold', 'when'], 'lookup'] },
  { metricId: 'closeDate', needs: ['gone'] },
  { metricId: 'score', needs: ['sortBy', 'lookup'] },
];
