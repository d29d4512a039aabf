import {
  calculatePercentTopPrizesRemaining,
  estimatePercentSold,
  estimateProfitOdds,
  estimateRemainingTickets,
  estimateReturnPerDollar,
  estimateTopPrizeOdds,
  sumRemainingValue,
} from '@prizetally/domain/figures';
import {
  formatCents,
  formatCompactDollars,
  formatCount,
  formatDate,
  formatOdds,
  formatPercent,
  formatRoundedDollars,
} from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import { MAX_SCORE } from '@prizetally/domain/score';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { ScoreBar } from '../../components/ScoreBar';
import {
  describeAnnouncedDate,
  describeCurrentOdds,
  describeFigure,
} from '../../translations/describeData';
import { translate, type TranslationKey } from '../../translations/translate';

export interface ComparedFigure {
  labelKey: TranslationKey;
  describeValue: (game: Game, score: number | null) => string;
  renderBar?: (game: Game, score: number | null) => ReactElement;
}

export const COMPARED_FIGURES: readonly ComparedFigure[] = [
  {
    labelKey: 'game.score',
    describeValue: (_game, score) => describeFigure(score, formatCount),
    renderBar: (_game, score) => <ScoreBar points={score ?? 0} maxPoints={MAX_SCORE} />,
  },
  {
    labelKey: 'compare.topPrizeAmount',
    describeValue: (game) => formatCompactDollars(game.topPrizeAmount),
  },
  {
    labelKey: 'compare.topPrizesRemaining',
    describeValue: (game) =>
      translate('common.countOfTotal', {
        part: formatCount(game.topPrizesRemaining),
        total: formatCount(game.topPrizesTotal),
      }),
  },
  {
    labelKey: 'compare.topPrizeShare',
    describeValue: (game) => formatPercent(calculatePercentTopPrizesRemaining(game)),
    renderBar: (game) => <ProgressBar percent={calculatePercentTopPrizesRemaining(game)} />,
  },
  {
    labelKey: 'compare.topPrizeOdds',
    describeValue: (game) => describeCurrentOdds(game, estimateTopPrizeOdds(game)),
  },
  {
    labelKey: 'compare.overallOdds',
    describeValue: (game) => describeFigure(game.overallOdds, formatOdds),
  },
  {
    labelKey: 'compare.profitOdds',
    describeValue: (game) => describeCurrentOdds(game, estimateProfitOdds(game)),
  },
  {
    labelKey: 'compare.returnPerDollar',
    describeValue: (game) => describeFigure(estimateReturnPerDollar(game), formatCents),
  },
  {
    labelKey: 'gameDetail.facts.remainingValue',
    describeValue: (game) => formatRoundedDollars(sumRemainingValue(game)),
  },
  {
    labelKey: 'gameDetail.facts.percentSold',
    describeValue: (game) => describeFigure(estimatePercentSold(game), formatPercent),
  },
  {
    labelKey: 'gameDetail.facts.remainingTickets',
    describeValue: (game) => describeFigure(estimateRemainingTickets(game), formatCount),
  },
  {
    labelKey: 'gameDetail.facts.startDate',
    describeValue: (game) => describeFigure(game.startDate, formatDate),
  },
  {
    labelKey: 'gameDetail.facts.closeDate',
    describeValue: (game) => describeAnnouncedDate(game.closeDate),
  },
  { labelKey: 'compare.asOfDate', describeValue: (game) => formatDate(game.asOfDate) },
];
