import { calculatePrintedOdds, estimateCurrentOdds } from '@prizetally/domain/figures';
import { formatCount, formatDollars, formatOdds } from '@prizetally/domain/format';
import type { Game, PrizeTier } from '@prizetally/domain/game';
import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { TABULAR_FIGURES, Text } from '../../components/Text';
import { describeCurrentOdds } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { getOddsLabel } from './oddsLabel';

/** A cell grows past its minimum width, and then wraps whole, so that no figure breaks mid-number. */
const ROW_LAYOUT = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  paddingHorizontal: 'm',
  paddingVertical: 's',
} as const;
const COLUMN_LAYOUTS = {
  prize: { flexGrow: 1 },
  remaining: { alignItems: 'flex-end' },
  odds: { alignItems: 'flex-end', minWidth: '48%', paddingLeft: 's' },
} as const;
const COLUMN_NAMES = ['prize', 'remaining', 'odds'] as const;

function CellText({
  variant,
  children,
}: PropsWithChildren<{ variant?: 'label' | 'caption' }>): ReactElement {
  return (
    <Text variant={variant} style={TABULAR_FIGURES}>
      {children}
    </Text>
  );
}

function PrizeRow({ game, tier }: { game: Game; tier: PrizeTier }): ReactElement {
  const printedOdds = calculatePrintedOdds(game, tier);
  return (
    <Box {...ROW_LAYOUT} accessible testID={`prize-tier-${tier.amount}`}>
      <Box {...COLUMN_LAYOUTS.prize}>
        <CellText variant="label">{formatDollars(tier.amount)}</CellText>
      </Box>
      <Box {...COLUMN_LAYOUTS.remaining}>
        <CellText>{formatCount(tier.remaining)}</CellText>
        <CellText variant="caption">
          {translate('gameDetail.ofTotal', { total: formatCount(tier.total) })}
        </CellText>
      </Box>
      <Box {...COLUMN_LAYOUTS.odds}>
        <CellText>{describeCurrentOdds(game, estimateCurrentOdds(game, tier))}</CellText>
        {printedOdds !== null && (
          <CellText variant="caption">
            {translate('gameDetail.prizeTable.printedOdds', { odds: formatOdds(printedOdds) })}
          </CellText>
        )}
      </Box>
    </Box>
  );
}

export function PrizeTable({ game }: { game: Game }): ReactElement {
  return (
    <Card padding="none" gap="none" overflow="hidden">
      <Box {...ROW_LAYOUT} backgroundColor="subtleBackground">
        {COLUMN_NAMES.map((name) => (
          <Box key={name} {...COLUMN_LAYOUTS[name]}>
            <Text variant="captionStrong">
              {name === 'odds' ? getOddsLabel(game) : translate(`gameDetail.prizeTable.${name}`)}
            </Text>
          </Box>
        ))}
      </Box>
      <DividedList>
        {game.prizeTiers.map((tier) => (
          <PrizeRow key={tier.amount} game={game} tier={tier} />
        ))}
      </DividedList>
    </Card>
  );
}
