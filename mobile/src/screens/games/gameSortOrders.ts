import { hasFeature, type Access } from '@prizetally/domain/access';
import {
  calculatePercentTopPrizesRemaining,
  estimateProfitOdds,
  estimateReturnPerDollar,
} from '@prizetally/domain/figures';
import { formatCents, formatDate } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import { describeCurrentOdds, describeFigure } from '../../translations/describeData';
import { translate } from '../../translations/translate';

export const SORT_ORDER_NAMES = [
  'topPrizeShare',
  'topPrizeCount',
  'topPrizeAmount',
  'overallOdds',
  'profitOdds',
  'returnPerDollar',
  'newest',
  'price',
  'score',
] as const;
export type SortOrderName = (typeof SORT_ORDER_NAMES)[number];

interface SortOrder {
  direction: 'ascending' | 'descending';
  /** A game whose value is null sorts last. */
  getValue: (game: Game, score: number | null) => number | null;
  /** Words the value when a game's card does not already show it. */
  describeValue?: (game: Game) => string;
}

export const SORT_ORDERS: Record<SortOrderName, SortOrder> = {
  topPrizeShare: { direction: 'descending', getValue: calculatePercentTopPrizesRemaining },
  topPrizeCount: { direction: 'descending', getValue: (game) => game.topPrizesRemaining },
  topPrizeAmount: { direction: 'descending', getValue: (game) => game.topPrizeAmount },
  overallOdds: { direction: 'ascending', getValue: (game) => game.overallOdds },
  profitOdds: {
    direction: 'ascending',
    getValue: estimateProfitOdds,
    describeValue: (game) =>
      translate('games.sortValues.profitOdds', {
        value: describeCurrentOdds(game, estimateProfitOdds(game)),
      }),
  },
  returnPerDollar: {
    direction: 'descending',
    getValue: estimateReturnPerDollar,
    describeValue: (game) =>
      translate('games.sortValues.returnPerDollar', {
        value: describeFigure(estimateReturnPerDollar(game), formatCents),
      }),
  },
  newest: {
    direction: 'descending',
    getValue: (game) => (game.startDate === null ? null : Date.parse(game.startDate)),
    describeValue: (game) =>
      translate('games.sortValues.newest', { value: describeFigure(game.startDate, formatDate) }),
  },
  price: { direction: 'ascending', getValue: (game) => game.price },
  score: { direction: 'descending', getValue: (_game, score) => score },
};

export function getAvailableSortOrders(access: Access): SortOrderName[] {
  return SORT_ORDER_NAMES.filter((name) => name !== 'score' || hasFeature(access, 'score'));
}
