import type { MetricId } from '../../metrics/metricTable';
import { CLOSE_TAGS, PRIZE_NOUNS } from '../terms/tagGroups';
import type { Tag } from '../terms/term';

export interface MetricRule {
  metricId: MetricId;
  /** The phrase must have a term of each element; an array lists alternatives. */
  needs: (Tag | Tag[])[];
  unless?: Tag[];
  /** Terms that are part of the metric's wording when present. */
  absorbs?: Tag[];
}

/** Several metrics of one phrase can depend on these, so no rule consumes them unless it absorbs them. */
export const SHARED_TAGS: Tag[] = [
  'howMany',
  'howMuch',
  'what',
  'when',
  'lookup',
  'count',
  'sortBy',
  'highest',
  'lowest',
  'most',
  'fewest',
  'more',
  'less',
  'larger',
  'smaller',
  'best',
  'newest',
  'oldest',
  'cheapest',
  'priciest',
];

const COUNTED: Tag[] = [
  'howMany',
  'count',
  'most',
  'fewest',
  'more',
  'less',
  'sortBy',
  'lookup',
  'each',
  'total',
  'highest',
  'lowest',
];
const LEFT: Tag[] = ['left', 'still'];
const USED: Tag[] = ['claimed', 'gone', 'sold'];
const TICKETS: Tag[] = ['tickets', 'ticket'];
const ODDS_WORDS: Tag[] = [
  'odds',
  'win',
  'claimed',
  'prize',
  'overall',
  'percent',
  'printed',
  'start',
];
const RETURN_WORDS: Tag[] = [
  'return',
  'money',
  'percent',
  'average',
  'prize',
  'price',
  'win',
  'gone',
];
const PROFIT_WORDS: Tag[] = [...ODDS_WORDS, 'profit', 'breakEven', 'price', 'money'];

/** Tried in order, each on the terms that the earlier ones left. */
export const METRIC_RULES: MetricRule[] = [
  { metricId: 'valueRatio', needs: ['valueRatio'], absorbs: ['money'] },
  { metricId: 'packGuarantee', needs: ['guarantee'], absorbs: ['pack', 'lowest', ...RETURN_WORDS] },
  { metricId: 'packGuarantee', needs: ['pack', ['return', 'money', 'win']], unless: ['odds'] },
  { metricId: 'packCost', needs: ['pack', ['price', 'howMuch', 'cheapest', 'priciest']] },
  { metricId: 'packSize', needs: ['pack'], absorbs: ['size', 'tickets'] },
  { metricId: 'profitOdds', needs: ['profit'], absorbs: PROFIT_WORDS },
  { metricId: 'returnPerDollar', needs: ['return'], absorbs: RETURN_WORDS },
  { metricId: 'score', needs: ['score'], absorbs: ['score'] },

  {
    metricId: 'startDate',
    needs: ['start', 'period'],
    unless: ['lookup', ...CLOSE_TAGS],
    absorbs: ['start', 'new'],
  },
  { metricId: 'printedPrizeOdds', needs: ['odds', 'prizeAmount', 'printed'], absorbs: ODDS_WORDS },
  { metricId: 'prizeOdds', needs: ['odds', 'prizeAmount', 'topPrize', 'best'], unless: LEFT },
  { metricId: 'prizeOdds', needs: ['odds', 'prizeAmount'], absorbs: ODDS_WORDS },
  { metricId: 'printedTopPrizeOdds', needs: ['odds', 'topPrize', 'printed'], absorbs: ODDS_WORDS },
  { metricId: 'topPrizeOdds', needs: ['odds', 'topPrize', 'win'], absorbs: ODDS_WORDS },
  { metricId: 'topPrizeOdds', needs: ['odds', 'topPrize', 'tickets', 'lookup'] },
  {
    metricId: 'topPrizeOdds',
    needs: ['odds', 'topPrize'],
    unless: ['left', 'count'],
    absorbs: ODDS_WORDS,
  },
  { metricId: 'overallOdds', needs: ['odds'], absorbs: [...ODDS_WORDS, 'breakEven', 'money'] },

  {
    metricId: 'claimDeadline',
    needs: ['deadline'],
    absorbs: ['deadline', 'redeem', 'lastDay', 'prize'],
  },
  {
    metricId: 'claimDeadline',
    needs: ['redeem', ['lookup', 'lastDay', 'when', 'still', 'period']],
    unless: ['left', 'howMany'],
    absorbs: ['lastDay', 'prize', 'prizeAmount'],
  },
  {
    metricId: 'closeDate',
    needs: [[...CLOSE_TAGS, 'lastDay']],
    absorbs: [...CLOSE_TAGS, 'lastDay'],
  },

  {
    metricId: 'percentTopPrizesClaimed',
    needs: ['percent', 'topPrize', ['claimed', 'gone']],
    unless: ['sold', 'soldOut'],
  },
  {
    metricId: 'percentTopPrizesRemaining',
    needs: ['percent', 'topPrize'],
    unless: ['sold', 'soldOut'],
    absorbs: LEFT,
  },
  {
    metricId: 'percentSold',
    needs: ['howMuch', 'printed', ['sold', 'gone']],
    unless: ['money', ...PRIZE_NOUNS],
  },
  { metricId: 'percentSold', needs: ['soldOut'], absorbs: ['percent'] },
  { metricId: 'percentSold', needs: ['percent', USED], absorbs: ['percent', 'tickets', 'prize'] },
  {
    metricId: 'percentRemaining',
    needs: ['percent', LEFT],
    unless: ['money', 'prizeAmount'],
    absorbs: ['percent', 'tickets', 'prize'],
  },

  { metricId: 'originalValue', needs: ['money', 'printed'], absorbs: ['prize'] },
  { metricId: 'claimedValue', needs: ['money', 'claimed'], unless: ['left'], absorbs: ['prize'] },
  {
    metricId: 'remainingValue',
    needs: ['money'],
    unless: ['topPrize', 'price', 'maxWin'],
    absorbs: ['money', 'prize', 'size', ...LEFT],
  },
  {
    metricId: 'remainingValue',
    needs: [['howMuch', 'size'], 'left'],
    unless: ['topPrize', 'prizeAmount', 'tickets', 'highest', 'best'],
    absorbs: ['prize'],
  },

  { metricId: 'prizesClaimed', needs: ['prizeAmount', USED], unless: LEFT, absorbs: ['prize'] },
  { metricId: 'prizesTotal', needs: ['prizeAmount', 'printed'], unless: LEFT, absorbs: ['prize'] },
  {
    metricId: 'prizeOdds',
    needs: ['prizeAmount', 'win', ['best', 'lookup']],
    unless: ['howMany', ...LEFT],
    absorbs: ['prize'],
  },
  { metricId: 'prizesRemaining', needs: ['prizeAmount'], absorbs: ['prize', 'win', ...LEFT] },

  { metricId: 'largestRemainingPrize', needs: ['highest', PRIZE_NOUNS, LEFT], unless: ['howMany'] },
  { metricId: 'largestRemainingPrize', needs: ['larger', 'prize', LEFT], unless: ['howMany'] },
  { metricId: 'largestRemainingPrize', needs: ['best', 'prize', 'size', LEFT] },
  { metricId: 'largestRemainingPrize', needs: ['maxWin', LEFT] },
  { metricId: 'topPrizeAmount', needs: ['maxWin'], absorbs: [...PRIZE_NOUNS, 'money'] },
  {
    metricId: 'topPrizeAmount',
    needs: ['highest', [...PRIZE_NOUNS, 'win']],
    unless: ['howMany'],
    absorbs: ['win', 'printed'],
  },
  {
    metricId: 'topPrizeAmount',
    needs: ['topPrize', ['size', 'howMuch', 'lowest', 'best', 'larger', 'smaller']],
    unless: ['howMany', 'count', 'left', ...USED],
  },
  { metricId: 'smallestPrize', needs: ['lowest', ['prize', 'win']], unless: ['howMany'] },
  { metricId: 'topPrizesRemaining', needs: ['dead'], absorbs: ['topPrize', 'gone', ...LEFT] },
  { metricId: 'topPrizesClaimed', needs: ['topPrize', 'claimed'], unless: ['left'] },
  { metricId: 'topPrizesClaimed', needs: ['topPrize', 'gone', ['count', 'most', 'fewest']] },
  { metricId: 'topPrizesTotal', needs: ['topPrize', 'printed'], unless: LEFT },
  {
    metricId: 'topPrizesRemaining',
    needs: ['topPrize'],
    absorbs: ['topPrize', 'prize', 'gone', 'printed', ...LEFT],
  },

  { metricId: 'prizeLevels', needs: ['prizeTable'], absorbs: ['prize', ...LEFT] },
  { metricId: 'prizesClaimed', needs: ['prize', 'claimed'], unless: LEFT },
  { metricId: 'prizesTotal', needs: ['prize', 'printed'], unless: LEFT },
  {
    metricId: 'prizeLevels',
    needs: ['prize', 'lookup'],
    unless: ['howMany', 'total', 'more', 'less'],
    absorbs: LEFT,
  },
  { metricId: 'prizesRemaining', needs: ['prize'], absorbs: LEFT },

  { metricId: 'ticketsRemaining', needs: [TICKETS, 'left', COUNTED] },
  { metricId: 'ticketsSold', needs: ['tickets', USED, COUNTED], unless: ['game', 'games'] },
  {
    metricId: 'ticketsPrinted',
    needs: ['printed', COUNTED],
    unless: ['overall', 'highest', 'lowest'],
  },
  { metricId: 'ticketsPrinted', needs: ['printed', TICKETS, ['highest', 'lowest']] },
  { metricId: 'startDate', needs: [['start', 'new']], absorbs: ['start', 'new'] },
  { metricId: 'price', needs: [['price', 'samePrice']], absorbs: ['price'] },
];
