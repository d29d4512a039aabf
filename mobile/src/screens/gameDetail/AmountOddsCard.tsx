import { estimateOddsOfAtLeast, sumRemainingPrizesOfAtLeast } from '@prizetally/domain/figures';
import { formatCompactDollars, formatCount, formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StatTiles } from '../../components/StatTiles';
import { describeCurrentOdds } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { getOddsLabel } from './oddsLabel';

const DEFAULT_MINIMUM_AMOUNT = 100;

/** The odds of winning a chosen amount or more. */
export function AmountOddsCard({ game }: { game: Game }): ReactElement {
  const amounts = game.prizeTiers.map((tier) => tier.amount).reverse();
  const [minimumAmount, setMinimumAmount] = useState(
    amounts.find((amount) => amount >= DEFAULT_MINIMUM_AMOUNT) ?? game.topPrizeAmount,
  );
  return (
    <Card
      testID="amount-odds-card"
      title={translate('gameDetail.amountOdds.title', { amount: formatDollars(minimumAmount) })}
    >
      <StatTiles
        stats={[
          {
            label: getOddsLabel(game),
            value: describeCurrentOdds(game, estimateOddsOfAtLeast(game, minimumAmount)),
          },
          {
            label: translate('gameDetail.amountOdds.prizesLeft'),
            value: formatCount(sumRemainingPrizesOfAtLeast(game, minimumAmount)),
          },
        ]}
      />
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {amounts.map((amount) => (
          <Chip
            key={amount}
            label={formatCompactDollars(amount)}
            isSelected={amount === minimumAmount}
            onPress={() => setMinimumAmount(amount)}
          />
        ))}
      </Box>
    </Card>
  );
}
