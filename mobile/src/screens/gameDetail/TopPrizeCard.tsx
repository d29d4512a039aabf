import {
  calculatePercentTopPrizesRemaining,
  estimatePercentSold,
} from '@prizetally/domain/figures';
import { formatCount, formatDollars, formatPercent } from '@prizetally/domain/format';
import { isOpenGame, type Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { GameStatTiles } from '../../components/GameStatTiles';
import { Text } from '../../components/Text';
import { TopPrizeBar } from '../../components/TopPrizeBar';
import { translate } from '../../translations/translate';

export function TopPrizeCard({ game }: { game: Game }): ReactElement {
  const percentSold = estimatePercentSold(game);
  const hasTopPrizes = game.topPrizesRemaining > 0;
  return (
    <Card testID="top-prize-card">
      <Box>
        <Text variant="secondary">
          {translate('game.topPrizesLeft', { amount: formatDollars(game.topPrizeAmount) })}
        </Text>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="baseline"
          justifyContent="space-between"
        >
          <Text variant="display" color={hasTopPrizes ? 'text' : 'destructive'}>
            {formatCount(game.topPrizesRemaining)}{' '}
            <Text variant="bodyLarge" color="textSecondary" lineHeight={38}>
              {translate('gameDetail.ofTotal', { total: formatCount(game.topPrizesTotal) })}
            </Text>
          </Text>
          <Text variant="label" color={hasTopPrizes ? 'accent' : 'destructive'}>
            {translate('gameDetail.percentLeft', {
              percent: formatPercent(calculatePercentTopPrizesRemaining(game)),
            })}
          </Text>
        </Box>
      </Box>
      <TopPrizeBar game={game} />
      {percentSold !== null && isOpenGame(game) && (
        <Text variant="caption">
          {translate('gameDetail.ticketsLeft', { percent: formatPercent(100 - percentSold) })}
        </Text>
      )}
      <GameStatTiles game={game} statNames={['overallOdds', 'profitOdds', 'returnPerDollar']} />
    </Card>
  );
}
