import {
  estimatePercentSold,
  estimateProfitOdds,
  estimateReturnPerDollar,
} from '@prizetally/domain/figures';
import { formatCents, formatOdds, formatPercent } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { describeCurrentOdds, describeFigure } from '../translations/describeData';
import { translate } from '../translations/translate';
import { StatTiles } from './StatTiles';

const STAT_FORMATTERS = {
  overallOdds: (game) => describeFigure(game.overallOdds, formatOdds),
  profitOdds: (game) => describeCurrentOdds(game, estimateProfitOdds(game)),
  returnPerDollar: (game) =>
    describeFigure(estimateReturnPerDollar(game), (dollars) =>
      translate('game.centsBack', { cents: formatCents(dollars) }),
    ),
  percentSold: (game) => describeFigure(estimatePercentSold(game), formatPercent),
} satisfies Record<string, (game: Game) => string>;

interface GameStatTilesProps {
  game: Game;
  statNames: readonly (keyof typeof STAT_FORMATTERS)[];
}

export function GameStatTiles({ game, statNames }: GameStatTilesProps): ReactElement {
  const stats = statNames.map((name) => ({
    label: translate(`game.stats.${name}`),
    value: STAT_FORMATTERS[name](game),
  }));
  return <StatTiles stats={stats} />;
}
